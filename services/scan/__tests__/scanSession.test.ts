import { createSampleReading, SAMPLE_KEY, SAMPLE_READING } from '@/dev/sample/sampleData';
import { updateSettings } from '@/services/settings/settings';
import { getTest } from '@/services/tests/getTest';
import { createTest } from '@/services/tests/saveTest';
import { createLockFrames, createSheetFrame, DESK_FRAME } from '@/test/support/scriptedFrames';

import { createScanFrames, listStatuses, setUpSession } from './setUpSession';

const SHEET = createSheetFrame(SAMPLE_READING);
const LOCK = createLockFrames(SAMPLE_READING);

describe('auto mode', () => {
  test('the card shows the student and the stored score', async () => {
    const { play, listResults } = await setUpSession();

    const { card } = await play(LOCK);

    expect(card).toMatchObject({
      student: { name: 'Işıl Deneme' },
      grade: { score: { scoreHundredths: 5500 } },
    });
    expect(listResults()).toMatchObject([{ id: card.resultId, score: card.grade.score }]);
  });

  test.each([
    ['readOk', 'clean', {}],
    ['unknownStudent', 'flagged', { studentNumber: '0012?' }],
    ['groupMissing', 'flagged', { group: '?' }],
    ['needsReview', 'flagged', { uncertainQuestions: [7] }],
  ])('status %s has the %s cues', async (expectedStatus, expectedCue, changes) => {
    const { play, readCues } = await setUpSession();

    const { status } = await play(createScanFrames(changes));

    expect(status).toBe(expectedStatus);
    expect(readCues.playSound.mock.calls).toEqual([[expectedCue]]);
    expect(readCues.vibrate.mock.calls).toEqual([[expectedCue]]);
  });

  test('plays no cue that is switched off', async () => {
    const { play, readCues, database } = await setUpSession();
    updateSettings(database, { soundOnRead: false, vibrateOnRead: false });

    await play(LOCK);

    expect(readCues.playSound).not.toHaveBeenCalled();
    expect(readCues.vibrate).not.toHaveBeenCalled();
  });

  test('the card stays for 2 s', async () => {
    const { play } = await setUpSession();
    await play(LOCK);

    expect((await play(Array(19).fill(DESK_FRAME))).card).not.toBeNull();
    expect((await play([DESK_FRAME])).card).toBeNull();
  });

  test('the card does not hold up the next sheet', async () => {
    const { play } = await setUpSession();

    const { card } = await play([...LOCK, ...createScanFrames(createSampleReading(1))]);

    expect(card.student.number).toBe('00124');
  });

  test('a rescan of the same sheet supersedes the earlier result', async () => {
    const fixture = await setUpSession();

    await fixture.play([...LOCK, ...createScanFrames()]);

    expect(listStatuses(fixture)).toEqual(['superseded', 'active']);
  });

  test('another sheet with the same number is flagged', async () => {
    const { play } = await setUpSession();

    const state = await play([...LOCK, ...createScanFrames({ answers: SAMPLE_KEY })]);

    expect(state).toMatchObject({ status: 'needsReview', card: { isDisputed: true } });
  });

  test('each sheet of an unknown student is a new result', async () => {
    const fixture = await setUpSession();
    const frames = createScanFrames({ studentNumber: '00999' });

    await fixture.play([...frames, ...frames]);

    expect(listStatuses(fixture)).toEqual(['active', 'active']);
  });

  test('reads nothing under a menu', async () => {
    const { play, listResults } = await setUpSession();

    await play(LOCK, { isPaused: true });

    expect(listResults()).toEqual([]);
  });

  test('does not save the sheet in view to the test that the teacher switches to', async () => {
    const { play, context, database, sampleTest } = await setUpSession();
    const otherTest = getTest(database, createTest(context, sampleTest));
    await play(LOCK);

    await play([...LOCK, ...LOCK], { test: otherTest });

    expect(database.getAll('SELECT test_id FROM results')).toEqual([{ test_id: sampleTest.id }]);
  });

  test('does not call the sheet in view already read after a switch of test', async () => {
    const { play, context, database, sampleTest } = await setUpSession();
    const otherTest = getTest(database, createTest(context, sampleTest));
    await play(LOCK);

    const { status } = await play(Array(30).fill(SHEET), { test: otherTest });

    expect(status).toBe('skipped');
  });

  test('keeps the corrections when the camera returns to the edited sheet', async () => {
    const { play, session, database, listResults } = await setUpSession();
    await play(LOCK);
    database.run('UPDATE results SET is_edited = 1');

    session.restart();
    const { status } = await play([...Array(30).fill(DESK_FRAME), ...LOCK]);

    expect(status).toBe('alreadyCorrected');
    expect(listResults()).toHaveLength(1);
  });

  test("saves a classmate's sheet with the same answers as an edited sheet without a number", async () => {
    const { play, database, listResults } = await setUpSession();
    await play(createScanFrames({ studentNumber: '?????' }));
    database.run('UPDATE results SET is_edited = 1');

    await play(createScanFrames({ studentNumber: '00124' }));

    expect(listResults()).toMatchObject([{ rawNumber: '?????' }, { rawNumber: '00124' }]);
  });

  test('offers the shutter once the card of a sheet without a number has gone', async () => {
    const { play } = await setUpSession();

    const { status } = await play(
      Array(30).fill(createSheetFrame({ ...SAMPLE_READING, studentNumber: '?????' })),
    );

    expect(status).toBe('possiblyRead');
  });

  test('reports a failed save when the test was deleted', async () => {
    const { play, database } = await setUpSession();
    database.run('DELETE FROM tests');

    expect((await play(LOCK)).pending.stage).toBe('saveFailed');
  });
});

describe('Undo', () => {
  test('restores the replaced result', async () => {
    const { play, session, listResults } = await setUpSession();
    const { card } = await play([...LOCK, ...createScanFrames({ answers: SAMPLE_KEY })]);

    session.undo(card.resultId);

    expect(listResults()).toMatchObject([{ status: 'active', answers: SAMPLE_READING.answers }]);
  });

  test('is not reversed by the sheet that is still in view', async () => {
    const { play, session, listResults } = await setUpSession();
    session.undo((await play(LOCK)).card.resultId);

    const { status } = await play(Array(30).fill(SHEET));

    expect(status).toBe('undone');
    expect(listResults()).toEqual([]);
  });

  test('of the previous result leaves the current card', async () => {
    const { play, session } = await setUpSession();
    const { card: previousCard } = await play(LOCK);
    const { card: currentCard } = await play(createScanFrames(createSampleReading(1)));

    session.undo(previousCard.resultId);

    expect(session.getState().card).toBe(currentCard);
  });
});
