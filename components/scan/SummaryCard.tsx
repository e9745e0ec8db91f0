import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { getScoreTone } from '@/components/ui/ScoreDisc';
import { Text } from '@/components/ui/Text';
import { FIXED_SHAPE_MAX_FONT_SCALE, RADIUS, SPACING, TONES } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import type { SheetSummary } from '@/types/scan';

import { AnswerStrip } from './AnswerStrip';

const ENTRANCE_DURATION_MS = 160;
const ENTRANCE_DISTANCE = 8;

interface SummaryCardProps {
  summary: SheetSummary;
  /** Above the student: why the sheet is not saved. */
  notice?: ReactNode;
  /** Added to the grade's own badges. */
  badge?: ReactNode;
  actions: ReactNode;
}

/** The result card's layout: student, score, answers and two actions. */
export function SummaryCard({ summary, notice, badge, actions }: SummaryCardProps): ReactElement {
  const { colors } = useTheme();
  const { t, formatScore, formatNet } = useLocale();
  const { student, rawNumber, grade, answers } = summary;
  const { group, score, suggestedGroup } = grade;
  const name = student?.name ?? t('common.unknownStudent');
  const scoreText = score ? formatScore(score.scoreHundredths) : '–';
  const scoreLabel = score ? t('common.score', { score: scoreText }) : t('common.noScore');
  const scoreTone = TONES[score ? getScoreTone(score.scoreHundredths) : 'neutral'];
  const uncertainCount = answers.filter(({ outcome }) => outcome === 'uncertain').length;

  // The entrance and the announcement repeat for each sheet, so that two equal results in a row count as two.
  const entrance = useSharedValue(0);
  useEffect(() => {
    entrance.set(0);
    entrance.set(withTiming(1, { duration: ENTRANCE_DURATION_MS }));
  }, [entrance, summary]);
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${name}. ${scoreLabel}`),
    [name, scoreLabel, summary],
  );
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: 0.4 + 0.6 * entrance.get(),
    transform: [{ translateY: ENTRANCE_DISTANCE * (1 - entrance.get()) }],
  }));

  return (
    <Animated.View
      role="region"
      aria-label={t('scan.card.label')}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, entranceStyle]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        {notice}
        <Row>
          <View style={styles.identity}>
            <Text variant="section" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="metadata" color="textSecondary">
              {rawNumber} · {group ? t('common.group', { group }) : t('common.groupMissing')}
              {score && ` · ${t('scan.card.net', { net: formatNet(score.netThousandths) })}`}
            </Text>
          </View>
          <View
            accessible
            role="img"
            aria-label={scoreLabel}
            style={[styles.score, { backgroundColor: colors[scoreTone.background] }]}
          >
            <Text
              variant="figure"
              color={scoreTone.foreground}
              isCentered
              maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
            >
              {scoreText}
            </Text>
          </View>
        </Row>
        <AnswerStrip answers={answers} />
        <Row isWrapping style={styles.details}>
          {score && (
            <Text variant="metadata" color="textSecondary" style={styles.counts}>
              {t('scan.card.counts', {
                correct: score.correctCount,
                wrong: score.wrongCount,
                blank: score.blankCount,
              })}
            </Text>
          )}
          {uncertainCount > 0 && (
            <Badge tone="warning" icon="flag" label={t('scan.card.uncertain', { count: uncertainCount })} />
          )}
          {suggestedGroup && (
            <Badge
              tone="warning"
              icon="flag"
              label={t('scan.card.suggestedGroup', { group: suggestedGroup })}
            />
          )}
          {badge}
        </Row>
      </ScrollView>
      <Row isStretched style={styles.actions}>
        {actions}
      </Row>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    boxShadow: '0 4px 24px rgba(0, 0, 0, 0.35)',
  },
  content: { gap: SPACING.small, padding: SPACING.medium, paddingBottom: SPACING.small },
  identity: { flex: 1 },
  score: {
    minWidth: 64,
    paddingHorizontal: SPACING.medium,
    paddingVertical: 7,
    borderRadius: RADIUS.control,
  },
  details: { rowGap: 4 },
  counts: { flexGrow: 1 },
  actions: { padding: SPACING.medium, paddingTop: 0 },
});
