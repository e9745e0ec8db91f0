import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { FIXED_SHAPE_MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import type { ScanStatus } from '@/types/scan';

/** A status that passes sooner is not spoken, so that a screen reader keeps up. */
const ANNOUNCEMENT_DELAY_MS = 800;

const SEVERITIES = {
  neutral: { foreground: 'text', background: 'background' },
  success: { foreground: 'onPrimary', background: 'primary' },
  warning: { foreground: 'onPrimary', background: 'middle' },
  error: { foreground: 'onDanger', background: 'danger' },
} as const;

const APPEARANCES: Record<ScanStatus, [keyof typeof SEVERITIES, IconName]> = {
  no_form: ['neutral', 'scan-outline'],
  holdStill: ['neutral', 'hand-left-outline'],
  awaitingShutter: ['neutral', 'radio-button-on-outline'],
  alreadyRead: ['neutral', 'checkmark-done-outline'],
  alreadyCorrected: ['neutral', 'checkmark-done-outline'],
  undone: ['neutral', 'arrow-undo-outline'],
  skipped: ['neutral', 'close-circle-outline'],
  paused: ['neutral', 'pause-outline'],
  readOk: ['success', 'checkmark-circle'],
  possiblyRead: ['warning', 'copy-outline'],
  interrupted: ['warning', 'videocam-off-outline'],
  needsReview: ['warning', 'flag'],
  unknownStudent: ['warning', 'help-circle'],
  groupMissing: ['warning', 'help-circle'],
  emptySheet: ['warning', 'document-outline'],
  notRead: ['warning', 'scan-outline'],
  too_far: ['warning', 'expand-outline'],
  too_dark: ['warning', 'moon-outline'],
  blurred: ['warning', 'hand-left-outline'],
  glare: ['warning', 'sunny-outline'],
  covered: ['warning', 'eye-off-outline'],
  unknown_form: ['warning', 'help-circle'],
  formMismatch: ['error', 'warning'],
};

/** Expects the dark theme, whose `middle` is a light amber. */
export function StatusLine({ status }: { status: ScanStatus }): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocale();
  const [severity, icon] = APPEARANCES[status];
  const { foreground, background } = SEVERITIES[severity];
  const message = t(`scan.status.${status}`);

  useEffect(() => {
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <View role="status" style={[styles.pill, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={18} color={foreground} />
      <Text
        variant="label"
        color={foreground}
        maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.dialog,
  },
  message: { flexShrink: 1 },
});
