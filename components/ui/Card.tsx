import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.medium, padding: SPACING.card, borderWidth: 1, borderRadius: RADIUS.card },
});
