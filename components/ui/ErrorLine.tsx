import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function ErrorLine({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Row role="alert" style={styles.line}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="metadataStrong" color="danger" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { gap: 6 },
  message: { flex: 1 },
});
