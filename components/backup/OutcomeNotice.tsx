import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import type { Tone } from '@/constants/theme';
import type { BackupOutcome } from '@/hooks/useBackupTasks';
import { useLocale } from '@/hooks/useLocale';

const TONES: Partial<Record<BackupOutcome, Tone>> = {
  shared: 'success',
  restored: 'success',
  cancelled: 'primary',
};

interface OutcomeNoticeProps {
  outcome: BackupOutcome;
  onBackUpWithoutPictures(): void;
}

export function OutcomeNotice({ outcome, onBackUpWithoutPictures }: OutcomeNoticeProps): ReactElement {
  const { t } = useLocale();
  const title = t(`backup.outcomes.${outcome}.title`);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <Notice
      tone={TONES[outcome] ?? 'danger'}
      title={title}
      message={t(`backup.outcomes.${outcome}.message`)}
      action={
        outcome === 'tooManyPictures'
          ? { label: t('backup.backUpWithoutPictures'), onPress: onBackUpWithoutPictures }
          : undefined
      }
    />
  );
}
