import type { ReactElement } from 'react';

import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export function TextField({ label, hint, error, ...inputProps }: FieldProps & InputProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input aria-label={label} isInvalid={!!error} {...inputProps} />
    </Field>
  );
}
