import { CommonActions, type NavigationAction, type NavigationState } from '@react-navigation/native';

import type { EditedTest } from '@/services/tests/getEditedTest';
import { createTest, updateTest } from '@/services/tests/saveTest';
import { hasCompleteKeys } from '@/services/tests/testRules';
import type { TestDefinition } from '@/types/tests';

import { type Action, useAction } from './useAction';
import { useAppContext } from './useAppContext';
import type { DiscardGuard } from './useDiscardGuard';
import { useLocale } from './useLocale';
import { useStackNavigation } from './useStackNavigation';
import { showToast } from './useToast';

const EDIT_ROUTE_NAMES = ['TestEdit', 'AnswerKey'];

/** Takes the edit screens off the stack. A test that has just become ready opens, and a draft has no statistics. */
function createExitAction(
  state: NavigationState,
  testId: string,
  wasReady: boolean,
  isReady: boolean,
): NavigationAction {
  const keptRoutes = state.routes.filter(({ name, params }) => {
    const isOwnStatistics =
      name === 'TestStatistics' && params && 'testId' in params && params.testId === testId;
    return isOwnStatistics ? wasReady && isReady : !EDIT_ROUTE_NAMES.includes(name);
  });
  const routes =
    isReady && !wasReady ? [...keptRoutes, { name: 'TestStatistics', params: { testId } }] : keptRoutes;
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

/** Stores the test, as a draft when a key is incomplete, reports the outcome and leaves the edit screens. */
export function useSaveTest(
  { storedTest, locks }: EditedTest,
  guard: DiscardGuard,
): Action<[TestDefinition]> {
  const context = useAppContext();
  const navigation = useStackNavigation();
  const { t } = useLocale();

  function storeTest(definition: TestDefinition): { testId: string; changedScoreCount: number } {
    if (!storedTest) return { testId: createTest(context, definition), changedScoreCount: 0 };
    return { testId: storedTest.id, ...updateTest(context, storedTest.id, definition) };
  }

  return useAction((definition: TestDefinition) => {
    // An open dialog would cover the toast of a failure.
    guard.keepEditing();
    const { testId, changedScoreCount } = storeTest(definition);
    const isReady = hasCompleteKeys(definition);
    const rescoreSummary =
      changedScoreCount > 0
        ? t('tests.changedScoreCount', { count: changedScoreCount })
        : t('tests.noScoreChanged');
    showToast({
      title: t(isReady ? 'tests.saved' : 'tests.draftSaved'),
      detail: locks.hasResults ? rescoreSummary : undefined,
    });
    guard.allowLeaving();
    navigation.dispatch((state) => createExitAction(state, testId, storedTest?.state === 'ready', isReady));
  });
}
