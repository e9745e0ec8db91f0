import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_SHAPE_MAX_FONT_SCALE, RADIUS, type Tone, TONES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface DiscProps {
  /** Up to three characters. Ignored when icon is set. */
  text?: string;
  icon?: IconName;
  tone?: Tone;
  size?: number;
  /** Without it, a screen reader skips the disc. */
  accessibilityLabel?: string;
}

export function Disc({
  text,
  icon,
  tone = 'primary',
  size = 46,
  accessibilityLabel,
}: DiscProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      role="img"
      aria-label={accessibilityLabel}
      aria-hidden={!accessibilityLabel}
      style={[styles.disc, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.48)} color={foreground} />
      ) : (
        <Text
          variant="rowTitle"
          color={foreground}
          maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
          style={{ fontSize: Math.round(size * 0.34), lineHeight: Math.round(size * 0.46) }}
        >
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
