import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function SchoolEditScreen(): ReactElement {
  return <Screen title="SchoolEdit">{null}</Screen>;
}
