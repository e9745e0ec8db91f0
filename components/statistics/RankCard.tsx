import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Disc } from '@/components/ui/Disc';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

const MAX_HIGHLIGHTED_RANK = 3;

interface RankCardProps {
  rank: number | null;
  name: string;
  metadata: string;
  isProvisional?: boolean;
  trailing?: ReactNode;
  /** A full-width line under the name. */
  children?: ReactNode;
  onPress(): void;
}

/** One row of a test's or a class's ranking. */
export function RankCard({
  rank,
  name,
  metadata,
  isProvisional,
  trailing,
  children,
  onPress,
}: RankCardProps): ReactElement {
  const { t } = useLocale();
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row style={styles.identity}>
        <Disc
          size={40}
          text={String(rank ?? '–')}
          tone={rank !== null && rank <= MAX_HIGHLIGHTED_RANK ? 'primary' : 'neutral'}
          accessibilityLabel={rank === null ? undefined : t('statistics.ranking.rank', { rank })}
        />
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="metadata" color="textSecondary" numberOfLines={2}>
            {metadata}
          </Text>
          {isProvisional && (
            <View style={styles.badge}>
              <Badge label={t('common.provisional')} tone="warning" icon="flag" />
            </View>
          )}
        </View>
        <View>{trailing}</View>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small, padding: SPACING.medium },
  identity: { gap: 10 },
  texts: { flex: 1 },
  badge: { marginTop: 4 },
});
