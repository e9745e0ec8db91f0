import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function TestStatisticsScreen(): ReactElement {
  return <Screen title="TestStatistics">{null}</Screen>;
}
