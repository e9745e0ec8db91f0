import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function ManualEntryScreen(): ReactElement {
  return <Screen title="ManualEntry">{null}</Screen>;
}
