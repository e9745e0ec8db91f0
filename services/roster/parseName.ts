import { MAX_NAME_LENGTH } from '@/constants/limits';
import { ValidationError } from '@/services/validation';

import { isValidName, normalizeName } from './names';

/** Returns the name to store for typed text, or throws ValidationError. */
export function parseName(text: string): string {
  const name = normalizeName(text);
  if (!isValidName(name)) {
    throw new ValidationError(
      'nameInvalid',
      `name.length is ${name.length}, expected 1 to ${MAX_NAME_LENGTH}`,
    );
  }
  return name;
}
