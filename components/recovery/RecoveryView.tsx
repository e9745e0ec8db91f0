import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { SPACING, type Tone } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import type { FailureKind } from '@/services/database/classifyFailure';

const APPEARANCES: Record<FailureKind, { icon: IconName; tone: Tone }> = {
  damaged: { icon: 'warning-outline', tone: 'danger' },
  newer: { icon: 'arrow-up-circle-outline', tone: 'warning' },
  storageFull: { icon: 'server-outline', tone: 'warning' },
  unexpected: { icon: 'construct-outline', tone: 'warning' },
};

interface RecoveryViewProps {
  kind: FailureKind;
  /** True when Retry led straight back here. */
  hasRetryFailed: boolean;
  onRetry(): void;
  shareDatabaseFile(): Promise<void>;
}

/** Fills the window when the app cannot run. It needs neither the database nor a navigator. */
export function RecoveryView({
  kind,
  hasRetryFailed,
  onRetry,
  shareDatabaseFile,
}: RecoveryViewProps): ReactElement {
  const { t } = useLocale();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const share = useAction(shareDatabaseFile);
  const isFileAtFault = kind === 'damaged' || kind === 'newer';
  const shareProps = {
    label: t('recovery.shareFile'),
    icon: 'share-outline',
    onPress: share.run,
    isBusy: share.isBusy,
  } as const;
  const retryProps = { label: t('common.retry'), icon: 'refresh-outline', onPress: onRetry } as const;

  return (
    <View style={[styles.window, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: SPACING.gutter + insets.bottom }]}>
        <EmptyState
          {...APPEARANCES[kind]}
          title={t(`recovery.${kind}.title`)}
          message={t(`recovery.${kind}.message`)}
          action={isFileAtFault ? shareProps : retryProps}
        >
          {kind !== 'storageFull' && (
            <Button variant="secondary" {...(isFileAtFault ? retryProps : shareProps)} />
          )}
        </EmptyState>
        <Notice
          tone={hasRetryFailed ? 'warning' : 'neutral'}
          title={hasRetryFailed ? t('recovery.retryFailed') : undefined}
          message={t(`recovery.${kind}.advice`)}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter },
});
