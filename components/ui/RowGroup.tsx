import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Card } from './Card';
import { Text } from './Text';

/** ActionRows and SwitchRows on one card, with a line between them. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.group}>
      {!!title && (
        <Text role="heading" variant="metadataStrong" color="textSecondary" style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <View
            key={(child as ReactElement).key}
            style={index > 0 && { borderTopWidth: 1, borderColor: colors.border }}
          >
            {child}
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.small },
  title: { marginTop: SPACING.small, marginLeft: 4 },
  card: { gap: 0, padding: 0, overflow: 'hidden' },
});
