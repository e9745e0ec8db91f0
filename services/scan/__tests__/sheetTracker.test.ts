import { SAMPLE_READING } from '@/dev/sample/sampleData';
import {
  createLockFrames,
  createManualClock,
  createRefusedFrame,
  createSheetFrame,
  DESK_FRAME,
  FRAME_INTERVAL_MS,
  LEAVING_FRAMES,
  scriptedReader,
} from '@/test/support/scriptedFrames';

import { createSheetTracker } from '../sheetTracker';

const SHEET = createSheetFrame(SAMPLE_READING);
const LOCK = createLockFrames(SAMPLE_READING);
const EMPTY_ANSWERS = '-'.repeat(20);
const ONE_ANSWER_CHANGED = `C${SAMPLE_READING.answers.slice(1)}`;

function createVariant(changes) {
  return createSheetFrame({ ...SAMPLE_READING, ...changes });
}

function repeatFrame(frame, count) {
  return Array(count).fill(frame);
}

function setUp(reader = scriptedReader) {
  const clock = createManualClock();
  const tracker = createSheetTracker(reader, clock);
  function play(frames, mode = 'auto') {
    const trackedFrames = frames.map((frame) => {
      clock.advance(FRAME_INTERVAL_MS);
      return tracker.processFrame(frame, { templateId: SAMPLE_READING.templateId, mode });
    });
    const readings = trackedFrames.flatMap(({ confirmed }) => confirmed?.capture.reading ?? []);
    return { ...trackedFrames.at(-1), readings };
  }
  return { tracker, play };
}

describe('the lock', () => {
  test('is half complete after 300 ms', () => {
    expect(setUp().play(LOCK.slice(0, 4))).toMatchObject({ status: 'holdStill', lockProgress: 0.5 });
  });

  test('confirms nothing before 600 ms', () => {
    expect(setUp().play(LOCK.slice(1)).readings).toEqual([]);
  });

  test('confirms the sheet at 600 ms', () => {
    expect(setUp().play(LOCK).readings).toEqual([SAMPLE_READING]);
  });

  test('tolerates hand tremor', () => {
    const frames = LOCK.map((_, index) =>
      createSheetFrame(SAMPLE_READING, { x: index % 2 ? 15 : -15, y: 0 }),
    );

    expect(setUp().play(frames).readings).toHaveLength(1);
  });

  test('never completes on a moving sheet', () => {
    const frames = Array.from({ length: 20 }, (_, index) =>
      createSheetFrame(SAMPLE_READING, { x: index * 25, y: 0 }),
    );

    expect(setUp().play(frames).readings).toEqual([]);
  });

  test('outlasts one dropped frame', () => {
    expect(setUp().play(LOCK.with(3, DESK_FRAME)).readings).toHaveLength(1);
  });

  test('starts again when another sheet replaces the first in the same position', () => {
    const { play } = setUp();
    play(LOCK.slice(1));

    expect(play(repeatFrame(createVariant({ studentNumber: '00124' }), 6)).readings).toEqual([]);
  });

  test('needs two successful reads', () => {
    const frames = [...repeatFrame(createRefusedFrame('glare'), 6), SHEET];

    expect(setUp().play(frames).readings).toEqual([]);
  });

  test('confirms nothing while each read has another group', () => {
    const frames = ['A', 'A', 'B', 'B', 'C', 'C', 'D'].map((group) => createVariant({ group }));

    expect(setUp().play(frames).readings).toEqual([]);
  });

  test('marks a question uncertain when the two reads differ on it', () => {
    const lastFrame = createVariant({ answers: ONE_ANSWER_CHANGED });

    expect(setUp().play(LOCK.with(6, lastFrame)).readings[0].uncertainQuestions).toEqual([1]);
  });

  test('waits for a second read of a digit that one read saw clearly', () => {
    const frames = [SHEET, SHEET, ...repeatFrame(createVariant({ studentNumber: '001?3' }), 6), SHEET];

    expect(setUp().play(frames).readings).toEqual([SAMPLE_READING]);
  });

  test('confirms an unreadable digit when the clear read does not recur', () => {
    const frames = [SHEET, SHEET, ...repeatFrame(createVariant({ studentNumber: '001?3' }), 12)];

    expect(setUp().play(frames).readings).toMatchObject([{ studentNumber: '001?3' }]);
  });
});

test.each([
  ['too_far', createRefusedFrame('too_far')],
  ['glare', createRefusedFrame('glare')],
  ['covered', createRefusedFrame('covered')],
  ['no_form', DESK_FRAME],
  ['emptySheet', createVariant({ answers: EMPTY_ANSWERS })],
  ['formMismatch', createVariant({ templateId: 'q20-o4' })],
])('reports %s and confirms nothing', (status, frame) => {
  expect(setUp().play(repeatFrame(frame, 20))).toMatchObject({ status, readings: [] });
});

describe('after a confirmed sheet', () => {
  function setUpConfirmed() {
    const fixture = setUp();
    fixture.play(LOCK);
    return fixture;
  }

  test.each([
    ['it stays in view', repeatFrame(SHEET, 50)],
    ['one frame is dropped', [DESK_FRAME, ...LOCK, ...LOCK]],
    ['it is moved within the frame', repeatFrame(createSheetFrame(SAMPLE_READING, { x: 90, y: 90 }), 20)],
    ['a hand covers its bubbles', [...repeatFrame(createRefusedFrame('covered'), 10), ...LOCK]],
    [
      'three uncertain answers differ',
      repeatFrame(createVariant({ answers: 'BDACEBADCEACAAAA-AAA', uncertainQuestions: [18, 19, 20] }), 20),
    ],
  ])('does not read it again when %s', (_description, frames) => {
    expect(setUpConfirmed().play(frames)).toMatchObject({ status: 'alreadyRead', readings: [] });
  });

  test.each([
    ['a digit is unreadable', { studentNumber: '0012?' }],
    ['two answers differ', { answers: 'BDACEBADCEACAAAA--AA' }],
  ])('reports possiblyRead, and reads nothing, when %s', (_description, changes) => {
    expect(setUpConfirmed().play(repeatFrame(createVariant(changes), 20))).toMatchObject({
      status: 'possiblyRead',
      readings: [],
    });
  });

  test('reads it again once its markers have left the frame', () => {
    expect(setUpConfirmed().play([...LEAVING_FRAMES, ...LOCK]).readings).toHaveLength(1);
  });

  test.each([
    ['a digit', { studentNumber: '00124' }],
    ['its group', { group: 'B' }],
    ['one answer and an unreadable digit', { studentNumber: '0012?', answers: ONE_ANSWER_CHANGED }],
    ['three answers', { answers: 'BDACEBADCEACAAAA-AAA' }],
  ])('reads a sheet laid on top that differs in %s', (_description, changes) => {
    expect(setUpConfirmed().play(repeatFrame(createVariant(changes), 10)).readings).toMatchObject([changes]);
  });

  test('does not take the dark first frames of a restarted camera for leaving', () => {
    const { tracker, play } = setUpConfirmed();

    tracker.restart();

    expect(play([...repeatFrame(DESK_FRAME, 8), ...LOCK]).readings).toEqual([]);
  });

  test('notices that it left during a pause', () => {
    const { play } = setUpConfirmed();

    play(LEAVING_FRAMES, 'paused');

    expect(play(LOCK).readings).toHaveLength(1);
  });
});

describe('after a confirmed sheet without a number', () => {
  const UNNUMBERED_SHEET = createVariant({ studentNumber: '?????' });

  function setUpConfirmed() {
    const fixture = setUp();
    fixture.play(repeatFrame(UNNUMBERED_SHEET, 7));
    return fixture;
  }

  test.each(['?????', '00124'])('reads a sheet numbered %s that differs in one answer', (studentNumber) => {
    const changes = { studentNumber, answers: ONE_ANSWER_CHANGED, uncertainQuestions: [] };

    expect(setUpConfirmed().play(repeatFrame(createVariant(changes), 20)).readings).toMatchObject([changes]);
  });

  test('does not take one differing read for another sheet', () => {
    const misreadFrame = createVariant({ studentNumber: '?????', answers: ONE_ANSWER_CHANGED });
    const frames = [...repeatFrame(misreadFrame, 2), ...repeatFrame(UNNUMBERED_SHEET, 10)];

    expect(setUpConfirmed().play(frames).readings).toEqual([]);
  });

  test('reports possiblyRead for a sheet with the same answers', () => {
    expect(setUpConfirmed().play(repeatFrame(UNNUMBERED_SHEET, 10)).status).toBe('possiblyRead');
  });
});

test('reads a sheet that has been idle for 5 s only on every fourth frame', () => {
  const readSheet = jest.fn(scriptedReader.readSheet);
  const { play } = setUp({ ...scriptedReader, readSheet });
  play(repeatFrame(SHEET, 60));
  readSheet.mockClear();

  play(repeatFrame(SHEET, 40));

  expect(readSheet).toHaveBeenCalledTimes(10);
});

describe('manual mode', () => {
  test('waits for the shutter', () => {
    expect(setUp().play(repeatFrame(SHEET, 20), 'manual')).toMatchObject({
      status: 'awaitingShutter',
      readings: [],
    });
  });

  test('confirms a locked sheet on the first frame after the shutter', () => {
    const { tracker, play } = setUp();
    play(LOCK, 'manual');

    tracker.pressShutter();

    expect(play([SHEET], 'manual').confirmed.trigger).toBe('shutter');
  });

  test('the shutter refuses another form type', () => {
    const { tracker, play } = setUp();

    tracker.pressShutter();

    expect(play(repeatFrame(createVariant({ templateId: 'q20-o4' }), 10), 'manual').readings).toEqual([]);
  });

  test('reports a shutter press that finds no sheet', () => {
    const { tracker, play } = setUp();

    tracker.pressShutter();

    expect(play(repeatFrame(DESK_FRAME, 16), 'manual').status).toBe('notRead');
  });

  test('a shutter press that timed out does not capture a later sheet', () => {
    const { tracker, play } = setUp();

    tracker.pressShutter();

    expect(play([...repeatFrame(DESK_FRAME, 16), ...LOCK], 'manual').readings).toEqual([]);
  });
});
