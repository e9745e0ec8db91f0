import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Disc } from '@/components/ui/Disc';
import { IconButton } from '@/components/ui/IconButton';
import { InitialsDisc } from '@/components/ui/InitialsDisc';
import { Row } from '@/components/ui/Row';
import { getScoreTone } from '@/components/ui/ScoreDisc';
import { Text } from '@/components/ui/Text';
import { type ColorName, FIXED_SHAPE_MAX_FONT_SCALE, SPACING, TONES } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import type { ResultDetails } from '@/services/results/resultDetails';
import { computePointsThousandths, isWeighted } from '@/services/statistics/computePoints';
import type { ScanResult, Score } from '@/types/results';

import { describeIdentity } from './resultText';

interface ScoreCardProps {
  details: ResultDetails;
  onChangeStudent(): void;
  onChangeGroup(): void;
}

function Figure({ label, value, color }: { label: string; value: string; color?: ColorName }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={styles.figure}>
      <Text variant="section" color={color} isTabular maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
        {value}
      </Text>
      <Text variant="metadata" color="textSecondary" maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

function Figures({ score }: { score: Score }): ReactElement {
  const { colors } = useTheme();
  const { t, formatNet } = useLocale();
  return (
    <Row style={[styles.figures, { backgroundColor: colors.surfaceMuted }]}>
      <Figure label={t('common.net')} value={formatNet(score.netThousandths)} />
      <Figure label={t('common.correct')} value={String(score.correctCount)} color="high" />
      <Figure label={t('common.wrong')} value={String(score.wrongCount)} color="low" />
      <Figure label={t('common.blank')} value={String(score.blankCount)} color="textSecondary" />
    </Row>
  );
}

function LargeScore({ details: { result, test } }: { details: ResultDetails }): ReactElement {
  const { t, formatScore, formatNet, formatNumber } = useLocale();
  const { score } = result;
  if (!score) {
    return (
      <Text variant="figure" color="textSecondary" style={styles.score}>
        {t('common.noScore')}
      </Text>
    );
  }
  const tone = result.status === 'active' ? getScoreTone(score.scoreHundredths) : 'neutral';
  const points =
    isWeighted(test) &&
    t('results.points', {
      points: formatNet(computePointsThousandths(test, score)),
      maxPoints: formatNumber(test.usedQuestionCount * test.pointPerQuestion),
    });
  return (
    <View accessible style={styles.score}>
      <Text
        variant="title"
        color={TONES[tone].foreground}
        maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
        style={styles.scoreValue}
      >
        {formatScore(score.scoreHundredths)}
      </Text>
      <Text variant="metadata" color="textSecondary">
        {t('results.outOf')}
      </Text>
      {!!points && <Text variant="metadataStrong">{points}</Text>}
    </View>
  );
}

function StatusBadges({ result }: { result: ScanResult }): ReactElement {
  const { t } = useLocale();
  return (
    <View style={styles.badges}>
      {result.status !== 'active' && <Badge label={t('results.notCounted')} tone="danger" icon="close" />}
      {result.isProvisional && <Badge label={t('common.provisional')} tone="warning" icon="flag" />}
      {result.isEdited && <Badge label={t('results.edited')} icon="pencil" />}
    </View>
  );
}

export function ScoreCard({ details, onChangeStudent, onChangeGroup }: ScoreCardProps): ReactElement {
  const { result, student, test } = details;
  const locale = useLocale();
  const { t, formatDateTime } = locale;
  const groupLabel = result.group && t('common.group', { group: result.group });
  return (
    <Card>
      <Row style={styles.identity}>
        {student ? <InitialsDisc name={student.name} /> : <Disc icon="help" tone="warning" />}
        <View style={styles.names}>
          <Text role="heading" variant="rowTitle" numberOfLines={3}>
            {student?.name ?? t('common.unknownStudent')}
          </Text>
          <Text variant="metadata" color="textSecondary">
            {describeIdentity(locale, details)}
          </Text>
        </View>
        <IconButton
          icon="create-outline"
          color="primary"
          label={t('results.changeStudent')}
          onPress={onChangeStudent}
        />
      </Row>
      <Row isWrapping style={styles.scoreRow}>
        <LargeScore details={details} />
        <StatusBadges result={result} />
      </Row>
      {result.score && <Figures score={result.score} />}
      <Row isWrapping style={styles.footer}>
        <Text variant="metadata" color="textSecondary">
          {formatDateTime(result.scannedAt)}
        </Text>
        {!!groupLabel && test.groups.length === 1 && (
          <Text variant="metadata" color="textSecondary">
            {groupLabel}
          </Text>
        )}
        {!!groupLabel && test.groups.length > 1 && (
          <Button
            label={groupLabel}
            accessibilityLabel={`${groupLabel}, ${t('results.changeGroup')}`}
            icon="swap-horizontal"
            variant="plain"
            isCompact
            onPress={onChangeGroup}
            style={styles.groupButton}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { gap: SPACING.medium, marginRight: -SPACING.small },
  names: { flex: 1 },
  scoreRow: { justifyContent: 'space-between' },
  score: { flexShrink: 1 },
  scoreValue: { fontSize: 44, lineHeight: 50, letterSpacing: -1.2 },
  badges: { gap: 4 },
  footer: { justifyContent: 'space-between' },
  groupButton: { marginVertical: -SPACING.medium, marginRight: -SPACING.medium },
  figures: { gap: 0, paddingVertical: 10, borderRadius: 12 },
  figure: { flex: 1, alignItems: 'center' },
});
