import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function ClassDetailScreen(): ReactElement {
  return <Screen title="ClassDetail">{null}</Screen>;
}
