import type { ReactNode } from 'react';

import type { TestStatistics } from '@/types/statistics';
import type { Test } from '@/types/tests';

/** The props of each tab of the Test statistics screen. */
export interface PanelProps {
  test: Test;
  statistics: TestStatistics;
  /** Comes first, and scrolls with the content. */
  header: ReactNode;
}
