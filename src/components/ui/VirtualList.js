import { FlashList } from '@shopify/flash-list';

const DRAW_DISTANCE = 200;

// FlashList would otherwise follow the first visible row when the data changes, and leave new rows above the viewport.
const VISIBLE_CONTENT_POSITION = { disabled: true };

export function VirtualList(listProps) {
  return (
    <FlashList drawDistance={DRAW_DISTANCE} maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION} {...listProps} />
  );
}
