import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function TestsScreen(): ReactElement {
  return <Screen title="Tests">{null}</Screen>;
}
