import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function TestEditScreen(): ReactElement {
  return <Screen title="TestEdit">{null}</Screen>;
}
