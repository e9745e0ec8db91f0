import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function ClassEditScreen(): ReactElement {
  return <Screen title="ClassEdit">{null}</Screen>;
}
