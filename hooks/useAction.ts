import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, useState } from 'react';

import { useErrorToast } from './useToast';

// Most writes finish within the first tap, so the action stays busy long enough to absorb a second one.
const DOUBLE_TAP_INTERVAL_MS = 300;

export interface Action<Arguments extends unknown[]> {
  run(...actionArguments: Arguments): Promise<void>;
  isBusy: boolean;
}

/**
 * Wraps a write or other action that a tap starts. A second tap is ignored, also while the screen is closing.
 * Whatever callback throws is shown in a toast.
 */
export function useAction<Arguments extends unknown[]>(
  callback: (...actionArguments: Arguments) => unknown,
): Action<Arguments> {
  const navigation = useContext(NavigationContext);
  const showError = useErrorToast();
  const [phase, setPhase] = useState<'idle' | 'running' | 'finished'>('idle');
  const isLockedRef = useRef(false);

  useEffect(() => {
    if (phase !== 'finished') return undefined;
    const timer = setTimeout(() => {
      isLockedRef.current = false;
      setPhase('idle');
    }, DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isLockedRef.current || navigation?.isFocused() === false) return;
    isLockedRef.current = true;
    setPhase('running');
    try {
      const pending = callback(...actionArguments);
      if (pending instanceof Promise) await pending;
    } catch (error) {
      showError(error);
    }
    setPhase('finished');
  }

  return { run, isBusy: phase !== 'idle' };
}
