import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

export function IconLabel({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <Row style={styles.row}>
      <Icon name={icon} size={15} color="textSecondary" />
      <Text variant="metadata" color="textSecondary" style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', gap: 5 },
  label: { flexShrink: 1 },
});
