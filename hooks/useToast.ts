import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { StorageFullError } from '@/services/database/errors';
import { ValidationError } from '@/services/validation';

import { useLocale } from './useLocale';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

export interface ToastMessage {
  type?: 'success' | 'error' | 'info';
  title: string;
  detail?: string;
  action?: { label: string; onPress(): void };
}

export function showToast(message: ToastMessage): void {
  const { type = 'success', title, detail, action } = message;
  const visibilityTime = detail || action || type === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type, visibilityTime, props: message });
  AccessibilityInfo.announceForAccessibility([title, detail].filter(Boolean).join('. '));
}

/** Returns a function that tells the user why an action failed. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useLocale();
  return useCallback(
    (error) => {
      if (error instanceof ValidationError) {
        showToast({ type: 'error', title: t(`validation.${error.code}`) });
      } else if (error instanceof StorageFullError) {
        showToast({ type: 'error', title: t('common.storageFull'), detail: t('common.storageFullDetail') });
      } else {
        showToast({ type: 'error', title: t('common.actionFailed'), detail: t('common.actionFailedDetail') });
      }
    },
    [t],
  );
}
