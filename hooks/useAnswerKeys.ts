import { useCallback, useState } from 'react';

import { fitKeys } from '@/services/tests/fitKeys';
import type { AnswerKey, AnswerKeys, Group, TestDefinition } from '@/types/tests';

export interface AnswerKeysState {
  keys: AnswerKeys;
  hasChanges: boolean;
  /** Keeps its identity, so that a tap renders only its own row again. */
  setEntry(group: Group, questionNumber: number, entry: string): void;
  setKey(group: Group, key: AnswerKey): void;
}

export function useAnswerKeys(initialDefinition: TestDefinition): AnswerKeysState {
  // The key of a group that was switched off stays until the test is saved, in case it is switched on again.
  const [initialKeys] = useState(() => ({
    ...initialDefinition.keys,
    ...fitKeys(initialDefinition.keys, initialDefinition),
  }));
  const [keys, setKeys] = useState(initialKeys);
  const setEntry = useCallback((group: Group, questionNumber: number, entry: string) => {
    setKeys((previous) => ({
      ...previous,
      [group]: previous[group]?.map((oldEntry, index) => (index === questionNumber - 1 ? entry : oldEntry)),
    }));
  }, []);

  return {
    keys,
    hasChanges: JSON.stringify(keys) !== JSON.stringify(initialKeys),
    setEntry,
    setKey: (group, key) => setKeys((previous) => ({ ...previous, [group]: key })),
  };
}
