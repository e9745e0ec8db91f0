import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useContext, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { ItemCountContext, ListCell } from './ListCell';
import { ContentBottomPaddingContext } from './Screen';

interface ListContentProps<Item> extends Omit<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'contentContainerStyle'
> {
  /** Scrolls with the list, with a gap between its children. */
  header?: ReactNode;
}

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

/** The virtualised body of a Screen, with gutters and a gap between its items. */
export function ListContent<Item>({ header, ...props }: ListContentProps<Item>): ReactElement {
  const paddingBottom = useContext(ContentBottomPaddingContext);
  const itemCountRef = useRef(0);
  useLayoutEffect(() => {
    itemCountRef.current = props.data?.length ?? 0;
  });
  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // FlashList otherwise scrolls to keep an item in place when a search or a new score reorders the list.
        maintainVisibleContentPosition={{ disabled: true }}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingTop: SPACING.card, paddingBottom }}
        {...props}
      />
    </ItemCountContext>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.medium, paddingBottom: SPACING.medium },
  separator: { height: SPACING.small },
});
