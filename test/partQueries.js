import { screen } from '@testing-library/react-native';
import escapeRegExp from 'lodash/escapeRegExp';

// FlashList recycles rows, so their order on screen is that of their `top`, not that of the tree.
function getRowTop(element) {
  return element.props.style?.top ?? getRowTop(element.parent);
}

/** Returns the names of those `parts` that the visible list shows, from top to bottom. */
export function getListedNames(parts) {
  const namePattern = new RegExp(`^(${parts.map((part) => escapeRegExp(part.name)).join('|')})$`);
  return screen
    .queryAllByText(namePattern)
    .sort((first, second) => getRowTop(first) - getRowTop(second))
    .map((element) => element.props.children);
}
