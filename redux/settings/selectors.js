export function selectLanguage(state) {
  return state.settings.chosenLanguage ?? state.settings.deviceLanguage;
}
