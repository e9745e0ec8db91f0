import type { validation } from '@/locales/en/validation';

/** Each code is a key of the `validation` translations. */
export type ValidationCode = keyof typeof validation;

/** A write that was refused because of its input. Nothing was stored. */
export class ValidationError extends Error {
  name = 'ValidationError';

  constructor(
    readonly code: ValidationCode,
    detail: string,
  ) {
    super(`${code}: ${detail}`);
  }
}
