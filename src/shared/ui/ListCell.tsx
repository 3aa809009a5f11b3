import { useLayoutEffect, useRef, type ComponentProps, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';

type ListCellProps = ComponentProps<typeof View> & { index: number; ref?: Ref<View> };

/**
 * A `CellRendererComponent` for a FlashList whose data can shrink. Layout events are asynchronous, and FlashList throws
 * when one reaches the handler of an index that no longer exists (https://github.com/Shopify/flash-list/issues/2291).
 * This cell sends each event to its current handler, and drops it after unmounting.
 */
export function ListCell({ onLayout, index: _index, ...viewProps }: ListCellProps): ReactElement {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => currentHandler.current?.(event)} />;
}
