import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Tone, TONES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="caption" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: SPACING.small,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
