import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeIdentity, describeScore } from '@/components/results/resultText';
import { Disc } from '@/components/ui/Disc';
import { Icon } from '@/components/ui/Icon';
import { InitialsDisc } from '@/components/ui/InitialsDisc';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useTheme } from '@/hooks/useTheme';
import type { ResultDetails } from '@/services/results/resultDetails';

const DISC_SIZE = 38;

/** Names the sheet under review, and opens its result. */
export function SheetLink({ details }: { details: ResultDetails }): ReactElement {
  const navigation = useStackNavigation();
  const { colors } = useTheme();
  const locale = useLocale();
  const { result, student } = details;
  return (
    <Touchable
      onPress={() => navigation.push('ResultDetail', { resultId: result.id })}
      style={[styles.link, { borderColor: colors.border }]}
    >
      {student ? (
        <InitialsDisc name={student.name} size={DISC_SIZE} />
      ) : (
        <Disc icon="help" tone="warning" size={DISC_SIZE} />
      )}
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={1}>
          {student?.name ?? locale.t('common.unknownStudent')}
        </Text>
        <Text variant="metadata" color="textSecondary">
          {describeIdentity(locale, details)} · {describeScore(locale, result.score?.scoreHundredths)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="outline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    marginTop: -4,
    paddingBottom: SPACING.medium,
    borderBottomWidth: 1,
  },
  texts: { flex: 1 },
});
