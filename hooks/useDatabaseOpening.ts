import { useState } from 'react';

import { openDatabase } from '@/services/database/openDatabase';
import type { AppContext, Dependencies } from '@/types/dependencies';

export type DatabaseOpening =
  { status: 'open'; context: AppContext } | { status: 'unopened' | 'damaged'; error: unknown };

/** Opens the database once. The status turns from `open` to `damaged` when any later statement meets damage. */
export function useDatabaseOpening(dependencies: Dependencies): DatabaseOpening {
  const [damage, setDamage] = useState<Error | null>(null);
  const [opening] = useState((): DatabaseOpening => {
    let isOpen = false;
    // Queries run during render, where no state may be set.
    const reportDamage = (error: Error): void => {
      if (isOpen) queueMicrotask(() => setDamage(error));
    };
    try {
      const database = openDatabase(dependencies.databaseFile.open(), reportDamage);
      isOpen = true;
      return { status: 'open', context: { ...dependencies, database } };
    } catch (error) {
      return { status: 'unopened', error };
    }
  });
  return damage ? { status: 'damaged', error: damage } : opening;
}
