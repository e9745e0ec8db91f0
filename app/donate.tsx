import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function DonateScreen(): ReactElement {
  return <Screen title="Donate">{null}</Screen>;
}
