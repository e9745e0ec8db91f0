import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IdentityPicture } from '@/components/results/IdentityPicture';
import { describeCounts } from '@/components/results/resultText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { ScoreDisc } from '@/components/ui/ScoreDisc';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { ResultDetails } from '@/services/results/resultDetails';

interface DisputedSheetCardProps {
  details: ResultDetails;
  differingMarks: string[];
  onKeep(): void;
  onGive(): void;
}

/** One of the two sheets of a dispute. */
export function DisputedSheetCard({
  details: { result, pictures },
  differingMarks,
  onKeep,
  onGive,
}: DisputedSheetCardProps): ReactElement {
  const navigation = useStackNavigation();
  const locale = useLocale();
  const { t, formatDateTime } = locale;
  const title = t(result.status === 'active' ? 'results.counted' : 'results.notCounted');
  const actions = [
    { label: t('review.dispute.keep'), variant: 'secondary', onPress: onKeep },
    { label: t('review.dispute.give'), variant: 'neutral', onPress: onGive },
  ] as const;

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.push('ResultDetail', { resultId: result.id })}
        style={styles.summary}
      >
        <ScoreDisc scoreHundredths={result.score?.scoreHundredths ?? null} />
        <View style={styles.texts}>
          <Row isWrapping>
            <Text variant="rowTitle">{title}</Text>
            {result.isEdited && <Badge label={t('results.edited')} icon="pencil" />}
          </Row>
          <Text variant="metadata" color="textSecondary">
            {result.score ? describeCounts(locale, result.score) : t('common.groupMissing')}
          </Text>
          <Text variant="metadata" color="textSecondary">
            {formatDateTime(result.scannedAt)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="outline" />
      </Touchable>
      {differingMarks.length > 0 && (
        <Row isWrapping>
          {differingMarks.map((mark) => (
            <Badge key={mark} label={mark} tone="warning" />
          ))}
        </Row>
      )}
      <IdentityPicture pictures={pictures} />
      <Row isWrapping isStretched>
        {actions.map((action) => (
          <Button
            key={action.label}
            {...action}
            accessibilityLabel={t('review.dispute.sheetAction', { action: action.label, sheet: title })}
            isCompact
            style={styles.action}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.medium },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  texts: { flex: 1 },
  action: { flexGrow: 1 },
});
