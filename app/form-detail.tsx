import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function FormDetailScreen(): ReactElement {
  return <Screen title="FormDetail">{null}</Screen>;
}
