import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function StudentDetailScreen(): ReactElement {
  return <Screen title="StudentDetail">{null}</Screen>;
}
