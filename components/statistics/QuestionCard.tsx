import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { CANCELLED_KEY } from '@/constants/answers';
import { SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import { needsKeyCheck } from '@/services/statistics/itemAnalysis';
import { describeDiscrimination, getAnswerLabel } from '@/services/statistics/labels';
import type { QuestionStatistics } from '@/types/statistics';

import { DistributionBar } from './DistributionBar';
import { Figure } from './Figure';
import { formatCoefficient } from './formatCoefficient';

interface QuestionCardProps {
  question: QuestionStatistics;
  onOpenKey(): void;
}

export function QuestionCard({ question, onOpenKey }: QuestionCardProps): ReactElement {
  const { colors } = useTheme();
  const locale = useLocale();
  const { t } = locale;
  const { questionNumber, keyEntry, frequencies, difficulty, discrimination } = question;
  const verdictText = describeDiscrimination(t, discrimination.verdict);

  return (
    <Card>
      <Row isWrapping style={styles.spread}>
        <Text role="heading" variant="rowTitle">
          {t('common.question', { number: questionNumber })}
        </Text>
        {keyEntry === CANCELLED_KEY && <Badge label={t('statistics.frequency.cancelled')} icon="ban" />}
      </Row>
      <View style={styles.lines}>
        {frequencies.map(({ answer, count, ratio, isAccepted }) => (
          <DistributionBar
            key={answer}
            label={getAnswerLabel(t, answer)}
            count={count}
            ratio={ratio ?? 0}
            color={isAccepted ? 'accent' : 'outline'}
            isAccepted={isAccepted}
          />
        ))}
      </View>
      <View style={[styles.lines, styles.analysis, { borderColor: colors.border }]}>
        <Row isWrapping style={styles.spread}>
          <Figure
            label={t('statistics.frequency.difficulty')}
            value={formatCoefficient(locale, difficulty)}
          />
          <Figure
            label={t('statistics.frequency.discrimination')}
            value={formatCoefficient(locale, discrimination.value)}
          />
        </Row>
        {!needsKeyCheck(discrimination) && <Text variant="metadata">{verdictText}</Text>}
      </View>
      {needsKeyCheck(discrimination) && (
        <Notice
          tone="warning"
          message={verdictText}
          action={{ label: t('statistics.frequency.openKey'), onPress: onOpenKey }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between', rowGap: 4 },
  lines: { gap: 4 },
  analysis: { paddingTop: SPACING.medium, borderTopWidth: 1 },
});
