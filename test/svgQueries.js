import { screen } from '@testing-library/react-native';
import { processColor } from 'react-native';

/** Returns the native views that react-native-svg has rendered. */
export function getSvgElements() {
  return screen.container.queryAll(({ type }) => type.startsWith('RNSVG'));
}

/** @param {'fill' | 'stroke'} propName */
export function getSvgElementsByColor(propName, color) {
  return getSvgElements().filter(({ props }) => props[propName]?.payload === processColor(color));
}

export function getSvgTexts() {
  return getSvgElements()
    .map(({ props }) => props.content)
    .filter(Boolean);
}
