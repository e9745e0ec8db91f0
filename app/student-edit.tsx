import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function StudentEditScreen(): ReactElement {
  return <Screen title="StudentEdit">{null}</Screen>;
}
