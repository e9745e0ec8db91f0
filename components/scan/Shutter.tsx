import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';

interface ShutterProps {
  /** In auto mode the shutter stays, muted, for a sheet that auto-read skips. */
  isAutoRead: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function Shutter({ isAutoRead, isDisabled, onPress }: ShutterProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocale();
  return (
    <Touchable
      aria-label={t('scan.shutter')}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.ring,
        { borderColor: isAutoRead ? colors.accent : colors.text },
        isDisabled && styles.disabled,
      ]}
    >
      <View style={[styles.button, { backgroundColor: isAutoRead ? colors.border : colors.text }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { width: 66, height: 66, marginHorizontal: 4, padding: 4, borderWidth: 3, borderRadius: RADIUS.pill },
  button: { flex: 1, borderRadius: RADIUS.pill },
  disabled: { opacity: 0.45 },
});
