import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Disc } from '@/components/ui/Disc';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { FIXED_SHAPE_MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import { type ContentCounts, COUNTED_TABLE_NAMES } from '@/services/backup/countContents';
import type { Manifest } from '@/services/backup/manifest';

const CELL_PROPS = { isTabular: true, maxFontSizeMultiplier: FIXED_SHAPE_MAX_FONT_SCALE };

interface RestorePreviewProps {
  manifest: Manifest;
  currentCounts: ContentCounts;
}

/** Shows what the backup holds beside what it will replace. */
export function RestorePreview({ manifest, currentCounts }: RestorePreviewProps): ReactElement {
  const { t, formatDateTime } = useLocale();
  const { colors } = useTheme();
  return (
    <>
      {currentCounts.schools > 0 && (
        <Notice
          tone="warning"
          title={t('backup.preview.warningTitle')}
          message={t('backup.preview.warning')}
        />
      )}
      <Card>
        <Row style={styles.header}>
          <Disc icon="archive-outline" />
          <View style={styles.label}>
            <Text role="heading" variant="rowTitle">
              {t('backup.preview.title', { date: formatDateTime(manifest.createdAt) })}
            </Text>
            <Text variant="metadata" color="textSecondary">
              {t('backup.preview.verified')}
            </Text>
          </View>
        </Row>
        <View>
          <Row aria-hidden style={styles.columnTitles}>
            {(['current', 'restored'] as const).map((column) => (
              <Text
                key={column}
                variant="metadataStrong"
                color="textSecondary"
                style={styles.cell}
                {...CELL_PROPS}
              >
                {t(`backup.preview.${column}`)}
              </Text>
            ))}
          </Row>
          {COUNTED_TABLE_NAMES.map((tableName) => {
            const label = t(`backup.counts.${tableName}`);
            const current = currentCounts[tableName];
            const restored = manifest.rowCounts[tableName];
            return (
              <Row
                key={tableName}
                accessible
                role="group"
                aria-label={t('backup.preview.comparison', { label, current, restored })}
                style={[styles.countRow, { borderColor: colors.border }]}
              >
                <Text style={styles.label}>{label}</Text>
                <Text color="textSecondary" style={styles.cell} {...CELL_PROPS}>
                  {current}
                </Text>
                <Text variant="rowTitle" style={styles.cell} {...CELL_PROPS}>
                  {restored}
                </Text>
              </Row>
            );
          })}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.medium },
  columnTitles: { justifyContent: 'flex-end', paddingBottom: SPACING.small },
  countRow: { minHeight: 44, borderTopWidth: 1 },
  label: { flex: 1 },
  cell: { minWidth: 68, textAlign: 'right' },
});
