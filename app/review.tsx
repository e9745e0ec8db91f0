import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function ReviewScreen(): ReactElement {
  return <Screen title="Review">{null}</Screen>;
}
