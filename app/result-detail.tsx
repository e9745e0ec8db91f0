import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function ResultDetailScreen(): ReactElement {
  return <Screen title="ResultDetail">{null}</Screen>;
}
