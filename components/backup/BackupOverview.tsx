import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Disc } from '@/components/ui/Disc';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useSettings } from '@/hooks/useSettings';
import { type ContentCounts, COUNTED_TABLE_NAMES } from '@/services/backup/countContents';
import { BACKUP_LIMITS } from '@/services/backup/limits';

const TILE_ROWS = [COUNTED_TABLE_NAMES.slice(0, 3), COUNTED_TABLE_NAMES.slice(3)];

interface BackupOverviewProps {
  counts: ContentCounts;
  isBusy: boolean;
  onBackUp(): void;
  onChooseFile(): void;
}

export function BackupOverview({
  counts,
  isBusy,
  onBackUp,
  onChooseFile,
}: BackupOverviewProps): ReactElement {
  const { t, formatDateTime } = useLocale();
  const [{ lastBackupAt }] = useSettings();
  const hasBackup = lastBackupAt !== null;
  return (
    <>
      <Card>
        <Row style={styles.status}>
          <Disc
            icon={hasBackup ? 'shield-checkmark-outline' : 'shield-outline'}
            tone={hasBackup ? 'success' : 'warning'}
          />
          <View style={styles.statusTexts}>
            <Text variant="metadata" color="textSecondary">
              {t('backup.lastBackup')}
            </Text>
            <Text variant="section">{hasBackup ? formatDateTime(lastBackupAt) : t('backup.noBackup')}</Text>
          </View>
        </Row>
        <Text color="textSecondary">{t('backup.explanation')}</Text>
        <Button label={t('backup.backUp')} icon="share-outline" isBusy={isBusy} onPress={onBackUp} />
      </Card>
      <RowGroup>
        <ActionRow
          icon="download-outline"
          title={t('backup.restoreTitle')}
          detail={t('backup.restoreDetail')}
          onPress={onChooseFile}
        />
      </RowGroup>
      <SectionHeader title={t('backup.contents')} />
      <View style={styles.tiles}>
        {TILE_ROWS.map((tableNames) => (
          <Row key={tableNames[0]} isStretched>
            {tableNames.map((tableName) => (
              <StatTile
                key={tableName}
                value={String(counts[tableName])}
                label={t(`backup.counts.${tableName}`)}
              />
            ))}
          </Row>
        ))}
      </View>
      <Text variant="metadata" color="textSecondary" style={styles.footnote}>
        {t('backup.privacy')}{' '}
        {t('backup.limits', {
          gigabyteCount: BACKUP_LIMITS.fileByteCount / 1e9,
          thousandCount: BACKUP_LIMITS.pictureCount / 1000,
        })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.medium },
  statusTexts: { flex: 1 },
  tiles: { gap: SPACING.small },
  footnote: { paddingHorizontal: 4 },
});
