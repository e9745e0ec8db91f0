import { ValidationError } from '@/services/validation';
import type { Database } from '@/types/database';
import type { ScanResult } from '@/types/results';

import { getResult } from './resultQueries';

/** For writes: throws ValidationError when the result was deleted. */
export function requireResult(database: Database, resultId: string): ScanResult {
  const result = getResult(database, resultId);
  if (!result) throw new ValidationError('recordMissing', `resultId ${resultId} does not exist`);
  return result;
}
