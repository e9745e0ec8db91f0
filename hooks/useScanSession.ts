import { useState, useSyncExternalStore } from 'react';

import { createFrameReader } from '@/services/scan/createFrameReader';
import { createScanSession, type ScanSession, type ScanState } from '@/services/scan/scanSession';

import { useAppContext } from './useAppContext';

/** The session lasts as long as the component, across a switch of test. */
export function useScanSession(): [ScanState, ScanSession] {
  const context = useAppContext();
  const [session] = useState(() => createScanSession(context, createFrameReader(context.skia)));
  return [useSyncExternalStore(session.subscribe, session.getState), session];
}
