import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, for figures in columns. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
