import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { pruneMissingForms } from '@/services/forms/storedForms';

import { useAppContext } from './useAppContext';

/** Keeps the screen from showing a form as stored after its file has gone. */
export function useMissingFormCleanup(): void {
  const appContext = useAppContext();
  useFocusEffect(
    useCallback(() => {
      // A failure needs no message: readStoredForm repeats the check when the form is used.
      pruneMissingForms(appContext).catch(() => undefined);
    }, [appContext]),
  );
}
