import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { FIXED_SHAPE_MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import { listTemplateRows } from '@/services/rosterImport/rosterTemplate';

const NAME_COLUMN_INDEX = 1;

/** The template's rows, as a spreadsheet shows them. */
export function ExampleTable(): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocale();
  return (
    <View style={[styles.table, { borderColor: colors.border }]}>
      {listTemplateRows(t).map((cells, rowIndex) => (
        <Row
          key={rowIndex}
          style={[
            styles.row,
            rowIndex === 0
              ? { backgroundColor: colors.primaryTint }
              : { borderTopWidth: 1, borderColor: colors.border },
          ]}
        >
          {cells.map((cell, columnIndex) => (
            <Text
              key={columnIndex}
              variant={rowIndex === 0 ? 'metadataStrong' : 'metadata'}
              color={rowIndex === 0 ? 'primary' : 'textSecondary'}
              maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
              style={columnIndex === NAME_COLUMN_INDEX ? styles.wideCell : styles.cell}
            >
              {cell}
            </Text>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderWidth: 1, borderRadius: 12, overflow: 'hidden' },
  row: { paddingHorizontal: SPACING.medium, paddingVertical: SPACING.small },
  cell: { flex: 2 },
  wideCell: { flex: 3 },
});
