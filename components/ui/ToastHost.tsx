import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { RADIUS, SPACING, TONES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ToastMessage } from '@/hooks/useToast';

import { Button } from './Button';
import { Disc } from './Disc';
import { Text } from './Text';

// Below the header, so that a toast never covers the back button.
const TOP_OFFSET = 62;
// A toast cannot scroll, and at 200% it would cover most of the screen.
const MAX_FONT_SCALE = 1.4;

const APPEARANCES = {
  success: { tone: 'success', icon: 'checkmark' },
  error: { tone: 'danger', icon: 'alert' },
  info: { tone: 'primary', icon: 'information' },
} as const;

function ToastCard({ message, isVisible }: { message: ToastMessage; isVisible: boolean }): ReactElement {
  const { colors, isDark } = useTheme();
  const { type = 'success', title, detail, action } = message;
  const { tone, icon } = APPEARANCES[type];
  // The shadow does not show on a dark screen.
  const borderColor = isDark ? colors.outline : colors.border;
  return (
    <View aria-hidden={!isVisible} style={[styles.toast, { backgroundColor: colors.surface, borderColor }]}>
      <View style={[styles.stripe, { backgroundColor: colors[TONES[tone].foreground] }]} />
      <Disc icon={icon} tone={tone} size={32} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={3} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="metadata" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <Button
          label={action.label}
          variant="plain"
          isCompact
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

// The library renders once, without props, before the first toast is shown.
function renderToast({ props, isVisible }: ToastConfigParams<ToastMessage | undefined>): ReactElement | null {
  return props?.title ? <ToastCard message={props} isVisible={isVisible} /> : null;
}

const TOAST_CONFIG = { success: renderToast, error: renderToast, info: renderToast };

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + TOP_OFFSET} />;
}

const styles = StyleSheet.create({
  toast: {
    width: '90%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingRight: SPACING.small,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.16)',
  },
  stripe: { width: 5, alignSelf: 'stretch' },
  texts: { flex: 1, minHeight: 56, justifyContent: 'center', paddingVertical: 10 },
});
