import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useMemo, useSyncExternalStore } from 'react';

import type { Database } from '@/types/database';

import { useAppContext } from './useAppContext';

type QueryArgument = string | number | boolean | null;

/** A screen that is not focused catches up when it regains focus, so that it never slows down a scan. */
function useDatabaseRevision(database: Database): number {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', notify);
      const unsubscribeFromCommits = database.subscribe(() => {
        if (navigation?.isFocused() ?? true) notify();
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromCommits();
      };
    },
    [database, navigation],
  );
  return useSyncExternalStore(subscribe, database.getRevision);
}

/** Returns query(database, ...queryArguments), and runs it again after each commit. query is a module-level function. */
export function useQuery<Arguments extends QueryArgument[], Value>(
  query: (database: Database, ...queryArguments: Arguments) => Value,
  ...queryArguments: Arguments
): Value {
  const { database } = useAppContext();
  const revision = useDatabaseRevision(database);
  const cacheKey = JSON.stringify({ revision, queryArguments });
  return useMemo(() => query(database, ...JSON.parse(cacheKey).queryArguments), [query, database, cacheKey]);
}
