import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface ListCardProps {
  title: string;
  metadata?: string;
  /** Usually a Disc. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown under metadata. */
  children?: ReactNode;
  onPress?(): void;
}

export function ListCard({
  title,
  metadata,
  leading,
  trailing,
  children,
  onPress,
}: ListCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      {leading}
      <View style={styles.content}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        {!!metadata && (
          <Text variant="metadata" color="textSecondary">
            {metadata}
          </Text>
        )}
        {children}
      </View>
      {trailing}
      {onPress && <Icon name="chevron-forward" size={18} color="outline" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 14, paddingRight: SPACING.medium },
  content: { flex: 1, gap: 2 },
});
