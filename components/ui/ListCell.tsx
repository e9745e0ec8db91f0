import { createContext, type ReactElement, type Ref, useContext } from 'react';
import { View, type ViewProps } from 'react-native';

/** A ref, because a late layout event reaches the handler of an earlier render. */
export const ItemCountContext = createContext({ current: 0 });

interface ListCellProps extends ViewProps {
  ref?: Ref<View>;
  index: number;
}

/** Drops a layout event that arrives after its item has left the list, on which FlashList throws (its issue 2291). */
export function ListCell({ ref, index, style, onLayout, children }: ListCellProps): ReactElement {
  const itemCountRef = useContext(ItemCountContext);
  return (
    <View ref={ref} style={style} onLayout={(event) => index < itemCountRef.current && onLayout?.(event)}>
      {children}
    </View>
  );
}
