import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Disc } from './Disc';
import type { IconName } from './Icon';
import { Text } from './Text';

export interface RowContentProps {
  title: string;
  detail?: string;
  icon?: IconName;
  isDestructive?: boolean;
  trailing?: ReactNode;
}

/** The layout of a row in a RowGroup. On its own, it is a row that cannot be tapped. */
export function RowContent({ title, detail, icon, isDestructive, trailing }: RowContentProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <Disc icon={icon} size={36} tone={isDestructive ? 'danger' : 'primary'} />}
      <View style={styles.texts}>
        <Text variant="label" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="metadata" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
