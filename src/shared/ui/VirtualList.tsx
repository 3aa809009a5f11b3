import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { ListCell } from './ListCell';

export type VirtualListRef<Item> = FlashListRef<Item>;

type VirtualListProps<Item> = Omit<FlashListProps<Item>, 'CellRendererComponent'> & { ref?: Ref<VirtualListRef<Item>> };

/** A list that recycles its cells. Its data may shrink, and an item inserted at the top is visible without scrolling. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  return (
    <FlashList
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      {...props}
      CellRendererComponent={ListCell}
    />
  );
}
