import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { EmptyList } from './EmptyList';
import { VirtualList } from '../../../../components/ui/VirtualList';

function getPartId(part) {
  return part.id;
}

// A recycled row keeps its illustration's elements if its next part is of the same category.
function getPartCategory(part) {
  return part.category;
}

export function PartList({ listing, renderItem, header, emptyAction, renderHiddenReason, bottomInset = 0 }) {
  const listRef = useRef(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [listing.options]);

  return (
    <VirtualList
      ref={listRef}
      data={listing.parts}
      renderItem={renderItem}
      keyExtractor={getPartId}
      getItemType={getPartCategory}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomInset }}
      ListHeaderComponent={listing.parts.length > 0 ? header : undefined}
      ListEmptyComponent={
        <EmptyList listing={listing} renderItem={renderItem} renderReason={renderHiddenReason} action={emptyAction} />
      }
    />
  );
}
