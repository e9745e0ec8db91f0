import { createFaultStore, injectFaults } from '@/dev/fakes/faults';
import { loadSampleClass, SAMPLE_READING } from '@/dev/sample/sampleData';
import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { openDatabase } from '@/services/database/openDatabase';
import { listTestResults } from '@/services/results/resultQueries';
import { getTest } from '@/services/tests/getTest';
import {
  createLockFrames,
  createManualClock,
  FRAME_INTERVAL_MS,
  LEAVING_FRAMES,
  scriptedReader,
} from '@/test/support/scriptedFrames';

import { createScanSession } from '../scanSession';

export function flushEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function createScanFrames(changes = {}) {
  return [...LEAVING_FRAMES, ...createLockFrames({ ...SAMPLE_READING, ...changes })];
}

export function listStatuses({ listResults }) {
  return listResults().map(({ status }) => status);
}

/** A session on real SQLite with the sample class. play delivers scripted frames, ten a second. */
export async function setUpSession({ skia = null } = {}) {
  const storage = await createNodeStorage();
  const clock = createManualClock();
  const faultStore = createFaultStore();
  const { databaseFile, mediaStore } = injectFaults(
    { ...storage, databaseFile: { open: () => storage.connection } },
    faultStore,
  );
  const database = openDatabase(databaseFile.open());
  const readCues = { playSound: jest.fn(), vibrate: jest.fn() };
  const context = { createId: storage.createId, clock, database, mediaStore, readCues, skia };
  const { testId } = loadSampleClass(context);
  const sampleTest = getTest(database, testId);
  const session = createScanSession(context, scriptedReader);

  async function play(frames, options = {}) {
    for (const frame of frames) {
      clock.advance(FRAME_INTERVAL_MS);
      session.processFrame(frame, { test: sampleTest, isAutoRead: true, isPaused: false, ...options });
      await flushEventLoop();
    }
    return session.getState();
  }

  const listResults = () => listTestResults(database, testId);
  return {
    ...context,
    context,
    mediaFiles: storage.mediaFiles,
    faultStore,
    sampleTest,
    session,
    play,
    listResults,
  };
}
