import { LANGUAGES } from '../../../redux/settings/settingsSlice';

export const SLOT_ICONS = {
  cpu: 'cpu-64-bit',
  motherboard: 'developer-board',
  memory: 'memory',
  gpu: 'expansion-card',
  storage: 'harddisk',
  psu: 'power-plug',
  case: 'desktop-tower',
  cooler: 'fan',
};

/** The other items that one tap adds. Each is named by `editor.otherItems.presets.<key>`. */
export const PRESET_ICONS = {
  windows: 'microsoft-windows',
  caseFan: 'fan',
  thermalPaste: 'needle',
  monitor: 'monitor',
  keyboard: 'keyboard-outline',
  mouse: 'mouse',
  shipping: 'truck-outline',
};

/** Returns the key of the preset whose name in any language `name` contains, or undefined. */
export function findPresetKey(t, name) {
  const lowerCaseName = name.toLowerCase();
  return Object.keys(PRESET_ICONS).find((key) =>
    LANGUAGES.some((lng) => lowerCaseName.includes(t(`editor.otherItems.presets.${key}`, { lng }).toLowerCase())),
  );
}
