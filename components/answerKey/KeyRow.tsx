import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { OptionBubble } from '@/components/ui/OptionBubble';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CANCELLED_KEY, OPTION_LETTERS } from '@/constants/answers';
import { FIXED_SHAPE_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import type { Group } from '@/types/tests';

export const KEY_ROW_HEIGHT = 56;

interface KeyRowProps {
  group: Group;
  questionNumber: number;
  optionCount: number;
  entry: string;
  isMissing: boolean;
  isHighlighted: boolean;
  onSelect(group: Group, questionNumber: number, letter: string): void;
  onOpen(questionNumber: number): void;
}

function CancelledLabel({ onPress }: { onPress(): void }): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocale();
  return (
    <Touchable onPress={onPress} style={[styles.cancelled, { backgroundColor: colors.middleTint }]}>
      <Icon name="ban-outline" size={16} color="middle" />
      <Text
        variant="metadataStrong"
        color="middle"
        numberOfLines={2}
        maxFontSizeMultiplier={1.15}
        style={styles.cancelledText}
      >
        {t('answerKey.cancelled')}
      </Text>
    </Touchable>
  );
}

export const KeyRow = memo(function KeyRow({
  group,
  questionNumber,
  optionCount,
  entry,
  isMissing,
  isHighlighted,
  onSelect,
  onOpen,
}: KeyRowProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocale();
  const question = t('common.question', { number: questionNumber });
  const highlightColor = isMissing ? colors.lowTint : colors.primaryTint;
  const unselectedAppearance = isMissing ? 'missing' : 'empty';

  return (
    <View
      style={[
        styles.row,
        { backgroundColor: isHighlighted ? highlightColor : colors.surface, borderColor: colors.border },
      ]}
    >
      <View
        accessible
        role="img"
        aria-label={isMissing ? t('answerKey.missing', { number: questionNumber }) : question}
        style={styles.number}
      >
        <Text
          variant="rowTitle"
          color={isMissing ? 'low' : 'textSecondary'}
          isTabular
          maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
        >
          {questionNumber}
        </Text>
        {isMissing && <Icon name="alert-circle" size={14} color="low" />}
      </View>
      {entry === CANCELLED_KEY ? (
        <CancelledLabel onPress={() => onOpen(questionNumber)} />
      ) : (
        Array.from(OPTION_LETTERS.slice(0, optionCount), (letter) => (
          <OptionBubble
            key={letter}
            letter={letter}
            appearance={entry.includes(letter) ? 'selected' : unselectedAppearance}
            isSelected={entry.includes(letter)}
            accessibilityLabel={`${question}, ${letter}`}
            onPress={() => onSelect(group, questionNumber, letter)}
          />
        ))
      )}
      <IconButton
        icon="ellipsis-horizontal"
        color="outline"
        label={t('answerKey.questionOptions', { number: questionNumber })}
        onPress={() => onOpen(questionNumber)}
      />
    </View>
  );
});

// The padding, the number, five options and the button add up to 320.
const styles = StyleSheet.create({
  row: {
    height: KEY_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    borderBottomWidth: 1,
  },
  number: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  cancelled: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.medium,
    borderRadius: RADIUS.pill,
  },
  cancelledText: { flexShrink: 1 },
});
