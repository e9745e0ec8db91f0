import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

interface HeroProps {
  picture: ReactNode;
  title: string;
  message: string;
}

/** The centred opening of About and Donate. */
export function Hero({ picture, title, message }: HeroProps): ReactElement {
  return (
    <View style={styles.hero}>
      {picture}
      <Text role="heading" variant="figure" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.small, padding: SPACING.small },
});
