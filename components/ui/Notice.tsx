import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING, type Tone, TONES } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  primary: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'alert-circle-outline',
  danger: 'warning-outline',
};

interface NoticeProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** For the outcome of an action, which a screen reader speaks when it appears. */
  isAnnounced?: boolean;
  /** Makes the whole notice one button, with label as its last line or, without one, a chevron. */
  action?: { label?: string; onPress(): void };
}

/** An inline message that stays on the screen. */
export function Notice({
  title,
  message,
  tone = 'primary',
  icon,
  isAnnounced,
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join('. ') : null);
  const { foreground, background } = TONES[tone];
  const noticeStyle = [styles.notice, { backgroundColor: colors[background] }];
  const content = (
    <>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={foreground} />
      <View style={styles.texts}>
        {!!title && (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        )}
        {!!message && <Text variant="metadata">{message}</Text>}
        {!!action?.label && (
          <Text variant="label" color={foreground} style={styles.actionLabel}>
            {action.label}
          </Text>
        )}
      </View>
      {action && !action.label && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={20} color={foreground} />
        </View>
      )}
    </>
  );
  if (!action) return <View style={noticeStyle}>{content}</View>;
  return (
    <Touchable onPress={() => action.onPress()} style={noticeStyle}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.medium,
    borderRadius: RADIUS.control,
  },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
  chevron: { alignSelf: 'center' },
  actionLabel: { marginTop: 4, textDecorationLine: 'underline' },
});
