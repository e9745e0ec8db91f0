import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function FormViewerScreen(): ReactElement {
  return <Screen title="FormViewer">{null}</Screen>;
}
