export const colors = {
  background: '#0B0E13',
  bar: '#10141B',
  card: '#151921',
  input: '#1D232D',
  control: '#262D39',
  controlSelected: '#39424F',
  border: '#222935',
  borderStrong: '#333C4B',
  outline: '#566274',
  summaryHighlight: '#18263A',
  backdrop: '#000000A6',

  text: '#F2F5F9',
  textSecondary: '#B4BECC',
  textMuted: '#97A3B4',
  accent: '#6CB8FF',
  onAccent: '#06121F',

  pass: '#56DFA0',
  warn: '#FFC857',
  fail: '#FF8585',
  notChecked: '#97A3B4',
};

export const categoryColors = {
  cpu: '#6CB8FF',
  motherboard: '#5FD4C4',
  memory: '#B79CFF',
  gpu: '#9BDB6A',
  storage: '#FF9FCB',
  psu: '#FFB26B',
  case: '#A9B8D0',
  cooler: '#7FE0FF',
};

export const compareSeriesColors = ['#6CB8FF', '#B79CFF', '#FF9FCB', '#5FD4C4'];

/** Returns a #RRGGBB `color` at 12% opacity, the background of badges and tinted buttons. */
export function getTint(color) {
  return `${color}1F`;
}
