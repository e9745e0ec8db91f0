import { type ReactElement, useEffect, useState } from 'react';

import { ScanGuidance } from '@/components/scan/ScanGuidance';
import { Scanner } from '@/components/scan/Scanner';
import { useAppContext } from '@/hooks/useAppContext';
import { useQuery } from '@/hooks/useQuery';
import { findDefaultTestId, rememberScannedTest } from '@/services/scan/scanQueries';
import { getTest } from '@/services/tests/getTest';
import type { ScreenProps } from '@/types/navigation';

export function ScanScreen({ navigation, route }: ScreenProps<'Scan'>): ReactElement {
  const { database } = useAppContext();
  // Chosen once: if the test is deleted meanwhile, sheets must not go to another test unasked.
  const [defaultTestId] = useState(() => findDefaultTestId(database));
  const test = useQuery(getTest, route.params.testId ?? defaultTestId ?? '');
  const readyTestId = test?.state === 'ready' ? test.id : null;
  const selectTest = (testId: string): void => navigation.setParams({ testId });

  useEffect(() => {
    if (readyTestId) rememberScannedTest(database, readyTestId);
  }, [database, readyTestId]);

  if (test?.state !== 'ready') return <ScanGuidance draft={test} onSelectTest={selectTest} />;
  return <Scanner test={test} onSelectTest={selectTest} />;
}
