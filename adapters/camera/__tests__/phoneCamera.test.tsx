import { act, render, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';

import { phoneCamera } from '../phoneCamera';

const mockLibrary = {};

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
  getDefaultCameraDevice: jest.fn(),
  useCameraDevice: () => mockLibrary.device,
  useFrameOutput(options) {
    mockLibrary.outputOptions = options;
    return mockLibrary.output;
  },
  Camera: function MockCamera({ ref, ...props }) {
    jest.requireActual('react').useImperativeHandle(ref, () => mockLibrary.cameraRef);
    Object.assign(mockLibrary, { cameraProps: props });
    return null;
  },
}));

// The library's own mock has no Synchronizable, and schedules asynchronously.
Object.assign(jest.requireMock('react-native-worklets'), {
  createSynchronizable: (value) => ({ getBlocking: () => value, setBlocking: (next) => (value = next) }),
  scheduleOnRN: (callback, argument) => callback(argument),
});

// iOS reports EV, and Android indexes of an unknown step.
const EXPOSURE_LIMIT = Platform.select({ ios: 8, android: 12 });

beforeEach(() => {
  mockLibrary.output = {};
  mockLibrary.device = {
    hasTorch: true,
    supportsExposureBias: true,
    minExposureBias: -EXPOSURE_LIMIT,
    maxExposureBias: EXPOSURE_LIMIT,
  };
  mockLibrary.cameraRef = {
    controller: { setExposureBias: jest.fn(async () => {}), setTorchMode: jest.fn(async () => {}) },
    convertCameraPointToViewPoint: jest.fn(({ x, y }) => ({ x: x * 100, y: y * 100 })),
  };
  VisionCamera.cameraPermissionStatus = 'authorized';
  getDefaultCameraDevice.mockImplementation(async () => mockLibrary.device);
});

describe('the status', () => {
  let unsubscribe;
  afterEach(() => unsubscribe());

  function subscribe() {
    const listener = jest.fn();
    unsubscribe = phoneCamera.subscribe(listener);
    return (availability) =>
      waitFor(() => expect(listener).toHaveBeenLastCalledWith(expect.objectContaining({ availability })));
  }

  test.each([
    ['authorized', 'ready'],
    ['not-determined', 'notAsked'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ])('for permission %s is %s', async (permission, expected) => {
    VisionCamera.cameraPermissionStatus = permission;

    await subscribe()(expected);
  });

  test('is noCamera without a back camera', async () => {
    mockLibrary.device = undefined;

    await subscribe()('noCamera');
  });

  test('follows the answer to the prompt', async () => {
    VisionCamera.cameraPermissionStatus = 'not-determined';
    VisionCamera.requestCameraPermission.mockImplementation(async () => {
      VisionCamera.cameraPermissionStatus = 'denied';
    });
    const expectAvailability = subscribe();
    await expectAvailability('notAsked');

    await phoneCamera.requestPermission();

    await expectAvailability('denied');
  });

  test('is read again on return from the system settings', async () => {
    VisionCamera.cameraPermissionStatus = 'denied';
    const expectAvailability = subscribe();
    await expectAvailability('denied');

    VisionCamera.cameraPermissionStatus = 'authorized';
    AppState.addEventListener.mock.lastCall[1]('active');

    await expectAvailability('ready');
  });
});

describe('the view', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function renderView(overrides = {}) {
    const props = {
      isActive: true,
      exposureEv: 0,
      isTorchOn: false,
      onFrame: jest.fn(),
      onInterruption: jest.fn(),
      onError: jest.fn(),
      ...overrides,
    };
    render(<phoneCamera.View {...props} />);
    return { ...props, ...mockLibrary.cameraRef.controller };
  }

  function emitEvent(callbackName) {
    return act(async () => mockLibrary.cameraProps[callbackName]());
  }

  /** Its sensor is twice the buffer's size, and cropped by 10 at the top. */
  function emitFrame(overrides = {}) {
    const frame = {
      width: 4,
      height: 2,
      getPlanes: () => [{ bytesPerRow: 8, getPixelBuffer: () => new Uint8Array(16).fill(7).buffer }],
      convertFramePointToCameraPoint: ({ x, y }) => ({ x: x * 2, y: y * 2 + 10 }),
      dispose: jest.fn(),
      ...overrides,
    };
    mockLibrary.outputOptions.onFrame(frame);
    return frame;
  }

  test('asks for YUV frames', () => {
    renderView();

    expect(mockLibrary.outputOptions.pixelFormat).toBe('yuv');
  });

  test('keeps the output configuration and the worklet across renders', async () => {
    renderView();
    const { targetResolution, onFrame } = mockLibrary.outputOptions;

    await emitEvent('onStarted');

    expect(mockLibrary.outputOptions.targetResolution).toBe(targetResolution);
    expect(mockLibrary.outputOptions.onFrame).toBe(onFrame);
  });

  test("hands over plane 0 with the plane's bytesPerRow", () => {
    const { onFrame } = renderView();

    emitFrame();

    expect(onFrame.mock.calls).toMatchObject([
      [{ width: 4, height: 2, bytesPerRow: 8, pixels: new Uint8Array(16).fill(7) }],
    ]);
  });

  test('drops frames while one is in flight, and disposes of each', () => {
    const { onFrame } = renderView();

    const frames = [emitFrame(), emitFrame()];
    jest.advanceTimersByTime(100);
    frames.push(emitFrame());

    expect(onFrame).toHaveBeenCalledTimes(2);
    frames.forEach(({ dispose }) => expect(dispose).toHaveBeenCalledTimes(1));
  });

  test('keeps delivering after a frame without planes', () => {
    const { onFrame } = renderView();
    expect(() => emitFrame({ getPlanes: () => [] })).toThrow();

    emitFrame();

    expect(onFrame).toHaveBeenCalledTimes(1);
  });

  test('delivers no frame while inactive', () => {
    const { onFrame } = renderView({ isActive: false });

    emitFrame();

    expect(onFrame).not.toHaveBeenCalled();
  });

  test('maps a frame point through normalized coordinates on iOS, and the sensor on Android', () => {
    const { onFrame } = renderView();
    emitFrame();

    const viewPoints = onFrame.mock.lastCall[0].mapToView([{ x: 1, y: 1 }]);

    expect(viewPoints).toEqual([Platform.select({ ios: { x: 25, y: 50 }, android: { x: 200, y: 1200 } })]);
  });

  test('maps no point before the preview has started', () => {
    const { onFrame } = renderView();
    mockLibrary.cameraRef.convertCameraPointToViewPoint.mockImplementation(() => {
      throw new Error("PreviewView isn't ready yet!");
    });
    emitFrame();

    expect(onFrame.mock.lastCall[0].mapToView([{ x: 1, y: 1 }])).toBeNull();
  });

  test('sets neither exposure nor torch before the camera has started', () => {
    const { setExposureBias, setTorchMode } = renderView({ exposureEv: 1, isTorchOn: true });

    expect(setExposureBias).not.toHaveBeenCalled();
    expect(setTorchMode).not.toHaveBeenCalled();
  });

  test.each([
    [1, { ios: 1, android: 6 }],
    [-2, { ios: -2, android: -12 }],
    [0.3, { ios: 0.3, android: 2 }],
  ])('converts %d EV for the platform', async (exposureEv, expected) => {
    const { setExposureBias } = renderView({ exposureEv });

    await emitEvent('onStarted');

    expect(setExposureBias.mock.calls).toEqual([[expected[Platform.OS]]]);
  });

  test.each([
    ['a restart', ['onStarted', 'onStopped', 'onStarted']],
    ['an interruption', ['onStarted', 'onInterruptionEnded']],
  ])('turns the torch on again after %s', async (_description, callbackNames) => {
    const { setTorchMode } = renderView({ isTorchOn: true });

    for (const callbackName of callbackNames) await emitEvent(callbackName);

    expect(setTorchMode.mock.calls).toEqual([['on'], ['on']]);
  });

  test.each([
    ['video-device-in-use-by-another-client', 1],
    ['unknown', 1],
    ['video-device-not-available-in-background', 0],
  ])('reports an interruption with reason %s %d times', (reason, expectedCallCount) => {
    const { onInterruption } = renderView();

    mockLibrary.cameraProps.onInterruptionStarted(reason);

    expect(onInterruption).toHaveBeenCalledTimes(expectedCallCount);
  });

  test('allows vibration while the camera runs', () => {
    renderView();

    expect(mockLibrary.cameraProps.allowHapticsAndSystemSoundsPlayback).toBe(true);
  });

  test('leaves alone the controls that the device lacks', async () => {
    Object.assign(mockLibrary.device, { hasTorch: false, supportsExposureBias: false });
    const { setExposureBias, setTorchMode } = renderView({ exposureEv: 1, isTorchOn: true });

    await emitEvent('onStarted');

    expect(setExposureBias).not.toHaveBeenCalled();
    expect(setTorchMode).not.toHaveBeenCalled();
  });

  test('does not report a cancelled exposure request as a camera error', async () => {
    const { onError, setExposureBias } = renderView();
    setExposureBias.mockRejectedValue(new Error('Cancelled by another setExposureCompensationIndex()'));

    await emitEvent('onStarted');

    expect(onError).not.toHaveBeenCalled();
  });
});
