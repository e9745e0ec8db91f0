import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { InitialsDisc } from '@/components/ui/InitialsDisc';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import type { RankedCandidate } from '@/services/review/rankCandidates';

interface CandidateRowProps {
  candidate: RankedCandidate;
  onSelect(candidate: RankedCandidate): void;
}

/** A row of a RowGroup. */
export function CandidateRow({ candidate, onSelect }: CandidateRowProps): ReactElement {
  const { t } = useLocale();
  return (
    <Touchable onPress={() => onSelect(candidate)} style={styles.row}>
      <InitialsDisc name={candidate.name} size={36} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {candidate.name}
        </Text>
        <Row isWrapping style={styles.metadata}>
          <Text variant="metadata" color="textSecondary" isTabular style={styles.identity}>
            {candidate.number} · {candidate.className}
          </Text>
          {candidate.hasSimilarNumber && <Badge label={t('results.picker.similarNumber')} tone="primary" />}
          {candidate.resultId !== null && <Badge label={t('results.picker.hasResult')} />}
        </Row>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: 14,
    paddingVertical: SPACING.small,
  },
  texts: { flex: 1 },
  metadata: { rowGap: 2 },
  identity: { flexShrink: 1 },
});
