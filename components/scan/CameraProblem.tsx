import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useLocale } from '@/hooks/useLocale';

const APPEARANCES = {
  notAsked: { icon: 'camera-outline', tone: 'primary' },
  denied: { icon: 'lock-closed-outline', tone: 'warning' },
  noCamera: { icon: 'videocam-off-outline', tone: 'neutral' },
  error: { icon: 'warning-outline', tone: 'danger' },
} as const;

interface CameraProblemProps {
  problem: keyof typeof APPEARANCES;
  /** A way to continue without the camera. */
  alternative?: ButtonProps;
  onRetry(): void;
}

/** Takes the place of the camera's picture, and says what to do. */
export function CameraProblem({
  problem: reportedProblem,
  alternative,
  onRetry,
}: CameraProblemProps): ReactElement {
  const { t } = useLocale();
  const { camera, links } = useAppContext();
  // After a first refusal Android still reports notAsked, because it would show its prompt once more.
  const [hasAsked, setHasAsked] = useState(false);
  const problem = reportedProblem === 'notAsked' && hasAsked ? 'denied' : reportedProblem;
  const requestPermission = useAction(async () => {
    await camera.requestPermission();
    setHasAsked(true);
  });
  const openSettings = useAction(async () => {
    await links.openAppSettings();
    setHasAsked(false);
  });
  const actions = {
    notAsked: {
      label: t('scan.camera.notAsked.action'),
      onPress: requestPermission.run,
      isBusy: requestPermission.isBusy,
    },
    denied: { label: t('scan.camera.denied.action'), onPress: openSettings.run },
    noCamera: alternative,
    error: { label: t('common.retry'), onPress: onRetry },
  };
  const hasSecondAction = problem === 'denied' || problem === 'error';
  return (
    <ScrollView style={styles.scroller} contentContainerStyle={styles.content}>
      <EmptyState
        {...APPEARANCES[problem]}
        title={t(`scan.camera.${problem}.title`)}
        message={t(`scan.camera.${problem}.message`)}
        action={actions[problem]}
      >
        {hasSecondAction && alternative && <Button {...alternative} variant="plain" />}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter },
});
