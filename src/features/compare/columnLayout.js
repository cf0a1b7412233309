import { spacing } from '../../infrastructure/theme';

const REGULAR_SPACING = { screenMargin: spacing.lg, rowPadding: spacing.sm, cellPadding: spacing.sm };
const DENSE_SPACING = { screenMargin: spacing.sm, rowPadding: spacing.xs, cellPadding: spacing.xs };
const CARD_BORDER_WIDTH = 1;
const MIN_REGULAR_CONTENT_WIDTH = 84;

function createLayout({ screenMargin, rowPadding, cellPadding }, windowWidth, columnCount) {
  const rowInset = CARD_BORDER_WIDTH + rowPadding;
  const columnWidth = (windowWidth - 2 * (screenMargin + rowInset)) / columnCount;
  // Text outside the cards keeps the regular screen margin in the dense layout too.
  const textMargin = spacing.lg - screenMargin;
  return {
    screenMargin,
    textMargin,
    rowPadding,
    rowInset,
    cellPadding,
    columnWidth,
    contentWidth: columnWidth - 2 * cellPadding,
  };
}

/** Returns the horizontal dimensions at which `columnCount` columns fit in `windowWidth` without scrolling. */
export function getColumnLayout(windowWidth, columnCount) {
  const isDense = createLayout(REGULAR_SPACING, windowWidth, columnCount).contentWidth < MIN_REGULAR_CONTENT_WIDTH;
  return { ...createLayout(isDense ? DENSE_SPACING : REGULAR_SPACING, windowWidth, columnCount), isDense };
}
