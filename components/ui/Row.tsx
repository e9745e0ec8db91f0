import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

interface RowProps extends ViewProps {
  isWrapping?: boolean;
  /** Gives the children the same height, as for tiles. They are otherwise centred. */
  isStretched?: boolean;
}

export function Row({ isWrapping, isStretched, style, ...props }: RowProps): ReactElement {
  return (
    <View
      style={[styles.row, isWrapping && styles.wrapping, isStretched && styles.stretched, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  wrapping: { flexWrap: 'wrap' },
  stretched: { alignItems: 'stretch' },
});
