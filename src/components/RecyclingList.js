import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

const ItemCountContext = createContext(null);

// FlashList 2.3 throws "not enough layouts" if a cell's layout event arrives after `data` shrank.
function Cell({ index, onLayout, ...viewProps }) {
  const itemCountRef = useContext(ItemCountContext);
  return (
    <View {...viewProps} onLayout={event => index < itemCountRef.current && onLayout(event)} />
  );
}

/** A FlashList whose `data` may shrink at any time. It mounts only the items near the viewport. */
export function RecyclingList({ data, ...listProps }) {
  const itemCountRef = useRef(data.length);
  useLayoutEffect(() => {
    itemCountRef.current = data.length;
  });

  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList data={data} CellRendererComponent={Cell} {...listProps} />
    </ItemCountContext>
  );
}
