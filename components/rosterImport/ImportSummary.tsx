import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Disc } from '@/components/ui/Disc';
import type { IconName } from '@/components/ui/Icon';
import { ListContent } from '@/components/ui/ListContent';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { FIXED_SHAPE_MAX_FONT_SCALE, SPACING, type Tone } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { RosterImportPlan } from '@/types/rosterImport';

import { PlannedRowCard } from './PlannedRowCard';

function CountTile({ label, tone, icon }: { label: string; tone: Tone; icon: IconName }): ReactElement {
  return (
    <Card style={styles.tile}>
      <Disc icon={icon} tone={tone} size={36} />
      <Text variant="metadataStrong" isCentered maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
        {label}
      </Text>
    </Card>
  );
}

/** plan is the one that was written. */
export function ImportSummary({ plan }: { plan: RosterImportPlan }): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useLocale();
  const { rowCounts, newClassNames } = plan;
  const close = useAction(() => navigation.goBack());
  const remarks = [
    newClassNames.length > 0 && t('rosterImport.summary.newClasses', { count: newClassNames.length }),
    rowCounts.unchanged > 0 && t('rosterImport.summary.unchanged', { count: rowCounts.unchanged }),
  ].filter(Boolean);

  return (
    <Screen title={t('roster.importCsv')} footer={<Button label={t('common.done')} onPress={close.run} />}>
      <ListContent
        data={plan.rows.filter(({ status }) => status === 'error')}
        keyExtractor={({ line }) => String(line)}
        renderItem={({ item }) => <PlannedRowCard row={item} />}
        header={
          <>
            <View style={styles.heading}>
              <Disc icon="checkmark" tone="success" size={72} />
              <Text role="heading" variant="figure" isCentered>
                {t('rosterImport.summary.title')}
              </Text>
              {remarks.length > 0 && (
                <Text color="textSecondary" isCentered>
                  {remarks.join('\n')}
                </Text>
              )}
            </View>
            <Row isStretched>
              <CountTile
                icon="add"
                tone="success"
                label={t('rosterImport.summary.added', { count: rowCounts.new })}
              />
              <CountTile
                icon="swap-horizontal"
                tone={rowCounts.update > 0 ? 'warning' : 'neutral'}
                label={t('rosterImport.summary.updated', { count: rowCounts.update })}
              />
              <CountTile
                icon="alert"
                tone={rowCounts.error > 0 ? 'danger' : 'neutral'}
                label={t('rosterImport.summary.skipped', { count: rowCounts.error })}
              />
            </Row>
            {rowCounts.error > 0 && (
              <View>
                <SectionHeader title={t('rosterImport.summary.skippedRows')} />
                <Text variant="metadata" color="textSecondary">
                  {t('rosterImport.summary.skippedMessage')}
                </Text>
              </View>
            )}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.small, paddingVertical: SPACING.medium },
  tile: { flex: 1, alignItems: 'center', gap: SPACING.small, paddingHorizontal: 4 },
});
