import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionRow } from '@/components/ui/ActionRow';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScoreDisc } from '@/components/ui/ScoreDisc';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { findPictureKey, type ResultDetails } from '@/services/results/resultDetails';
import { isSupporter } from '@/services/supporter/isSupporter';

const STATUS_LABEL_KEYS = {
  active: 'results.counted',
  disputed: 'results.notCounted',
  superseded: 'results.duplicate',
} as const;

/** The student's other sheets, and the pointer to the supporters' sheet images. */
export function ResultFooter({
  details: { otherResults, pictures },
}: {
  details: ResultDetails;
}): ReactElement {
  const navigation = useStackNavigation();
  const { t, formatDateTime } = useLocale();
  const hasPointer = !useQuery(isSupporter) && findPictureKey(pictures, 'sheet') === null;
  return (
    <View style={styles.footer}>
      {otherResults.length > 0 && (
        <RowGroup title={t('results.otherSheets')}>
          {otherResults.map(({ id, status, scannedAt, score }) => (
            <ActionRow
              key={id}
              title={t(STATUS_LABEL_KEYS[status])}
              detail={formatDateTime(scannedAt)}
              trailing={<ScoreDisc scoreHundredths={score?.scoreHundredths ?? null} size={38} />}
              onPress={() => navigation.push('ResultDetail', { resultId: id })}
            />
          ))}
        </RowGroup>
      )}
      {hasPointer && (
        <Touchable onPress={() => navigation.navigate('Donate')} style={styles.pointer}>
          <Icon name="image-outline" size={18} color="textSecondary" />
          <Text variant="metadata" color="textSecondary" style={styles.pointerText}>
            {t('results.sheet.supporterPointer')}
          </Text>
          <Icon name="chevron-forward" size={16} color="outline" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.medium, paddingTop: SPACING.medium },
  pointer: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: 4,
  },
  pointerText: { flex: 1 },
});
