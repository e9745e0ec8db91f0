import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function ItemHeading({ title, message }: { title: string; message?: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {!!message && <Text color="textSecondary">{message}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
});
