import { createSampleReading, SAMPLE_READING } from '@/dev/sample/sampleData';
import { createLockFrames, DESK_FRAME, LEAVING_FRAMES } from '@/test/support/scriptedFrames';

import { createScanFrames, flushEventLoop, listStatuses, setUpSession } from './setUpSession';

const LOCK = createLockFrames(SAMPLE_READING);
const MANUAL = { isAutoRead: false };

async function pressShutter({ session, play }, changes = {}) {
  await play(LEAVING_FRAMES, MANUAL);
  session.pressShutter();
  return play(createLockFrames({ ...SAMPLE_READING, ...changes }), MANUAL);
}

async function acceptPending({ session }) {
  session.acceptPending();
  await flushEventLoop();
  return session.getState();
}

describe('the shutter', () => {
  test('saves a first result without a question', async () => {
    const fixture = await setUpSession();

    await pressShutter(fixture);

    expect(listStatuses(fixture)).toEqual(['active']);
  });

  test('asks before it replaces a result', async () => {
    const fixture = await setUpSession();
    await pressShutter(fixture);

    const { pending } = await pressShutter(fixture);

    expect(pending.stage).toBe('askingReplace');
    expect(listStatuses(fixture)).toEqual(['active']);
  });

  test('replaces the result when the teacher accepts, once for a double tap', async () => {
    const fixture = await setUpSession();
    await pressShutter(fixture);
    await pressShutter(fixture);

    fixture.session.acceptPending();
    await acceptPending(fixture);

    expect(listStatuses(fixture)).toEqual(['superseded', 'active']);
  });

  test('a declined sheet is not saved by auto-read while it stays in view', async () => {
    const fixture = await setUpSession();
    await pressShutter(fixture);
    await pressShutter(fixture);

    fixture.session.discardPending();

    expect((await fixture.play([...LOCK, ...LOCK])).status).toBe('skipped');
    expect(listStatuses(fixture)).toEqual(['active']);
  });

  test('asks about an empty sheet, and then about replacing', async () => {
    const fixture = await setUpSession();
    await pressShutter(fixture);

    expect((await pressShutter(fixture, { answers: '-'.repeat(20) })).pending.stage).toBe('askingEmpty');
    expect((await acceptPending(fixture)).pending.stage).toBe('askingReplace');
  });
});

describe('with a full disk', () => {
  async function setUpFailedSave() {
    const fixture = await setUpSession();
    fixture.faultStore.update({ isDiskFull: true });
    await fixture.play(LOCK);
    return fixture;
  }

  test('the unsaved card stays', async () => {
    const { play } = await setUpFailedSave();

    const { pending } = await play(Array(50).fill(DESK_FRAME));

    expect(pending).toMatchObject({ stage: 'storageFull', summary: { student: { number: '00123' } } });
  });

  test('auto-read pauses', async () => {
    const { play, faultStore, listResults } = await setUpFailedSave();
    faultStore.update({ isDiskFull: false });

    const { status } = await play(createScanFrames(createSampleReading(1)));

    expect(status).toBe('paused');
    expect(listResults()).toEqual([]);
  });

  test('Retry saves the sheet after it has left the frame and the app was in the background', async () => {
    const fixture = await setUpFailedSave();
    await fixture.play(LEAVING_FRAMES);
    fixture.session.restart();
    fixture.faultStore.update({ isDiskFull: false });

    await acceptPending(fixture);

    expect(fixture.listResults()).toMatchObject([{ rawNumber: '00123' }]);
  });
});
