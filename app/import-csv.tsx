import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function ImportCsvScreen(): ReactElement {
  return <Screen title="ImportCsv">{null}</Screen>;
}
