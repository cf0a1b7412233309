export function selectLanguage(state) {
  return state.settings.chosenLanguage ?? state.settings.deviceLanguage;
}

export function selectBuildSortOrder(state) {
  return state.settings.chosenBuildSortOrder ?? 'date';
}
