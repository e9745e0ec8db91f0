import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createSampleReading, loadSampleClass, SAMPLE_READING } from '@/dev/sample/sampleData';
import { listTestResults } from '@/services/results/resultQueries';
import { getSettings } from '@/services/settings/settings';
import { createFakeCamera } from '@/test/support/createFakeCamera';
import { renderApp } from '@/test/support/renderApp';
import {
  createLockFrames,
  createManualClock,
  DESK_FRAME,
  FRAME_INTERVAL_MS,
  LEAVING_FRAMES,
} from '@/test/support/scriptedFrames';
import { changeTest } from '@/test/support/testDefinitions';

jest.mock('@/services/scan/createFrameReader', () => ({
  createFrameReader: () => jest.requireActual('@/test/support/scriptedFrames').scriptedReader,
}));

const LOCK = createLockFrames(SAMPLE_READING);

function getButton(name) {
  return screen.getByRole('button', { name });
}

async function tap(name, role = 'button') {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

async function renderWithCamera({ availability = 'ready', seed = loadSampleClass } = {}) {
  const camera = createFakeCamera(availability);
  const clock = createManualClock();
  const app = await renderApp({ seed, overrides: { camera, clock } });

  async function play(frames) {
    for (const frame of frames) {
      clock.advance(FRAME_INTERVAL_MS);
      await act(async () => camera.viewProps.onFrame(frame));
    }
  }
  const listNumbers = () =>
    listTestResults(app.storage.database, app.seeded.testId).map(({ rawNumber }) => rawNumber);
  return { ...app, camera, play, listNumbers };
}

async function openScan(options) {
  const app = await renderWithCamera(options);
  await tap('Scan', 'tab');
  return app;
}

test('a steady sheet shows its card, "Read OK" and the new count', async () => {
  const { play } = await openScan();

  await play(LOCK);

  expect(screen.getByText('55.00')).toBeOnTheScreen();
  expect(screen.getByText('Read OK')).toBeOnTheScreen();
  expect(screen.getByText('1 of 24')).toBeOnTheScreen();
});

test('Undo acts on the result that was showing when the finger went down', async () => {
  const { play, listNumbers } = await openScan();
  await play(LOCK);

  fireEvent(getButton('Undo'), 'pressIn');
  await play([...LEAVING_FRAMES, ...createLockFrames(createSampleReading(1))]);
  const undoButton = getButton('Undo');
  fireEvent(undoButton, 'pressOut');
  fireEvent.press(undoButton);

  await screen.findByText('Mert Akarsu');
  expect(listNumbers()).toEqual(['00124']);
});

test('a recent scan stays one tap away after its card', async () => {
  const { play } = await openScan();

  await play([...LOCK, ...Array(20).fill(DESK_FRAME)]);

  expect(getButton('Open result: Işıl Deneme')).toBeOnTheScreen();
});

test('Edit releases the camera', async () => {
  const { play, camera } = await openScan();
  await play(LOCK);

  await tap('Edit');

  expect(camera.viewProps.isActive).toBe(false);
});

test('the background releases the camera', async () => {
  AppState.addEventListener.mockClear();
  const { camera } = await openScan();
  AppState.currentState = 'background';

  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));

  expect(camera.viewProps.isActive).toBe(false);
  AppState.currentState = 'active';
});

test('closing with an unsaved sheet asks first', async () => {
  const { play, faultStore } = await openScan();
  faultStore.update({ isDiskFull: true });
  await play(LOCK);

  await tap('Close');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test("a screen reader's increment reaches the setting and the camera", async () => {
  const { camera, storage } = await openScan();
  await tap('Auto-light', 'switch');

  fireEvent(screen.getByLabelText('Exposure'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(getSettings(storage.database).exposureEv).toBe(0.5);
  expect(camera.viewProps.exposureEv).toBe(0.5);
});

test('the slider is disabled while auto-light is on', async () => {
  await openScan();

  await tap('Settings');

  expect(screen.getByLabelText('Exposure')).toBeDisabled();
});

test('the torch control reaches the camera', async () => {
  const { camera } = await openScan();

  await tap('Torch', 'switch');

  expect(camera.viewProps.isTorchOn).toBe(true);
});

test('the camera starts once the teacher grants the permission', async () => {
  const { camera } = await openScan({ availability: 'notAsked' });
  expect(camera.viewProps).toBeNull();

  await tap('Continue');

  expect(camera.viewProps.isActive).toBe(true);
});

test('a refusal that leaves the permission askable offers "Open settings"', async () => {
  const { camera } = await openScan({ availability: 'notAsked' });
  camera.requestPermission = async () => {};

  await tap('Continue');

  expect(getButton('Open settings')).toBeOnTheScreen();
});

test('an interrupted camera says so', async () => {
  const { camera } = await openScan();

  act(() => camera.viewProps.onInterruption());

  expect(screen.getByText('Camera busy – close other camera apps')).toBeOnTheScreen();
});

test('the first frame ends an interruption', async () => {
  const { camera, play } = await openScan();
  act(() => camera.viewProps.onInterruption());

  await play([DESK_FRAME]);

  expect(screen.getByText('Align form')).toBeOnTheScreen();
});

test('the dark frames after an interruption do not rescan the sheet in view', async () => {
  const { camera, play, listNumbers } = await openScan();
  await play(LOCK);
  act(() => camera.viewProps.onInterruption());

  await play([...LEAVING_FRAMES, ...LOCK]);

  expect(listNumbers()).toEqual(['00123']);
});

test('"Open settings" opens the system settings', async () => {
  const { dependencies } = await openScan({ availability: 'denied' });

  await tap('Open settings');

  expect(dependencies.links.openAppSettings).toHaveBeenCalled();
});

test('Retry mounts the camera again after an error', async () => {
  const { camera } = await openScan();
  act(() => camera.viewProps.onError(new Error('The camera is in use')));
  expect(camera.viewProps).toBeNull();

  await tap('Retry');

  expect(camera.viewProps.isActive).toBe(true);
});

test('without a class, Scan names the next step', async () => {
  await openScan({ seed: () => {} });

  expect(screen.getByText('Set up a class first')).toBeOnTheScreen();
});

describe('capturing a key sheet', () => {
  function seedDraft(storage) {
    const sample = loadSampleClass(storage);
    changeTest(storage, sample.testId, { keys: {} });
    return sample;
  }

  async function openSheetCapture() {
    const app = await renderWithCamera({ seed: seedDraft });
    await tap('Scan', 'tab');
    await tap('Open answer key');
    await tap('Scan a filled key sheet');
    return app;
  }

  test('hands over a steady sheet, and saves no result', async () => {
    const { play, listNumbers } = await openSheetCapture();

    await play(LOCK);

    expect(screen.getByText('Check the scanned key')).toBeOnTheScreen();
    expect(listNumbers()).toEqual([]);
  });

  test('refuses another form type', async () => {
    const { play } = await openSheetCapture();

    await play(createLockFrames({ ...SAMPLE_READING, templateId: 'q20-o4' }));

    expect(screen.getByText('Form type differs from the test')).toBeOnTheScreen();
  });
});
