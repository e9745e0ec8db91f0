import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** Announces message, because iOS has no live regions. */
export function ErrorLine({ message }: { message: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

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
