import { useCallback } from 'react';

import { getSettings, updateSettings } from '@/services/settings/settings';
import type { Settings } from '@/types/settings';

import { useAppContext } from './useAppContext';
import { useQuery } from './useQuery';
import { useErrorToast } from './useToast';

/** A change that cannot be stored is shown in a toast. */
export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const { database } = useAppContext();
  const showError = useErrorToast();
  const changeSettings = useCallback(
    (changes: Partial<Settings>) => {
      try {
        updateSettings(database, changes);
      } catch (error) {
        showError(error);
      }
    },
    [database, showError],
  );
  return [useQuery(getSettings), changeSettings];
}
