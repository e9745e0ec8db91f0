import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function FormsScreen(): ReactElement {
  return <Screen title="Forms">{null}</Screen>;
}
