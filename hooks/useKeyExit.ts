import { usePreventRemove } from '@react-navigation/native';

import type { StackParamList } from '@/types/navigation';
import type { AnswerKeys } from '@/types/tests';

import { type DiscardGuard, useDiscardGuard } from './useDiscardGuard';
import { useStackNavigation } from './useStackNavigation';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

export interface KeyExit {
  guard: DiscardGuard;
  /** Returns to Test edit, or replaces this screen with it, and hands it the unsaved keys. */
  openDetails(): void;
}

/** Going back from Answer key loses nothing: Test edit takes the unsaved keys, and any other screen asks first. */
export function useKeyExit(
  params: StackParamList['AnswerKey'],
  keys: AnswerKeys,
  hasChanges: boolean,
): KeyExit {
  const navigation = useStackNavigation();
  const isAboveTestEdit = params.details !== undefined;
  const guard = useDiscardGuard(hasChanges && !isAboveTestEdit);

  function openDetails(): void {
    guard.allowLeaving();
    navigation.popTo('TestEdit', { testId: params.testId, ...(hasChanges && { keys }) }, { merge: true });
  }

  usePreventRemove(hasChanges && isAboveTestEdit, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) openDetails();
    else navigation.dispatch(action);
  });

  return { guard, openDetails };
}
