import { useEffect } from 'react';

import { restoreSupporterStatus } from '@/services/supporter/supporterStatus';

import { useAppContext } from './useAppContext';

/** Asks the store for the supporter status at launch. */
export function useSupporterRestore(): void {
  const context = useAppContext();
  useEffect(() => {
    // When the store cannot be reached, the last known status stands.
    restoreSupporterStatus(context).catch(() => undefined);
  }, [context]);
}
