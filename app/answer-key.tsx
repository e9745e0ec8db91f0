import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function AnswerKeyScreen(): ReactElement {
  return <Screen title="AnswerKey">{null}</Screen>;
}
