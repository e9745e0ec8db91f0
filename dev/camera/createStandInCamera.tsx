import { type ReactElement, useEffect, useSyncExternalStore } from 'react';

import { createStore, type Store } from '@/dev/createStore';
import { SAMPLE_STUDENTS } from '@/dev/sample/sampleData';
import { resolveLanguage } from '@/locales/resolveLanguage';
import type { Camera, CameraStatus, CameraViewProps } from '@/types/camera';
import type { Dependencies } from '@/types/dependencies';

import { absentCamera } from './absentCamera';
import { createSkiaFonts, type SkiaFonts } from './drawShapes';
import { renderDeskScene, renderPhotoScene, renderSheetScene, type Scene } from './renderScene';
import { createStudentSheet, type SampleSheet } from './sampleSheets';
import { SceneView } from './SceneView';

export type CameraFault = Exclude<CameraStatus['availability'], 'ready'> | 'error' | 'interrupted';

export interface StandInCameraState {
  usesDeviceCamera: boolean;
  fault: CameraFault | null;
  /** null until the first scene is rendered. */
  scenes: { scene: Scene; desk: Scene } | null;
}

export interface StandInCamera {
  camera: Camera;
  store: Store<StandInCameraState>;
  hasDeviceCamera: boolean;
  showSheet(sheet: SampleSheet): Promise<void>;
  /** Steps through the sample class, starting at its second student. */
  showNextSheet(): Promise<void>;
  showDesk(): Promise<void>;
  pickPhoto(): Promise<void>;
}

/** Shows the device's camera where there is one, until the panel chooses a scene. */
export function createStandInCamera(platformDependencies: Dependencies): StandInCamera {
  const { camera: deviceCamera, skia, filePicker, deviceLanguageCodes } = platformDependencies;
  const hasDeviceCamera = deviceCamera !== absentCamera;
  const language = resolveLanguage('system', deviceLanguageCodes);
  const store = createStore<StandInCameraState>({
    usesDeviceCamera: hasDeviceCamera,
    fault: null,
    scenes: null,
  });
  let fontsPromise: Promise<SkiaFonts> | undefined;
  let studentIndex = 0;

  async function showScene(render: (fonts: SkiaFonts, desk: Scene) => Scene): Promise<void> {
    fontsPromise ??= platformDependencies.loadFormFonts().then((fonts) => createSkiaFonts(skia, fonts));
    const fonts = await fontsPromise;
    const desk = store.getState().scenes?.desk ?? renderDeskScene(skia, fonts);
    store.update({ usesDeviceCamera: false, scenes: { scene: render(fonts, desk), desk } });
  }

  function showSheet(sheet: SampleSheet): Promise<void> {
    return showScene((fonts) => renderSheetScene(skia, fonts, sheet, language));
  }

  function subscribe(listener: (status: CameraStatus) => void): () => void {
    let deviceStatus: CameraStatus | null = null;
    const notify = (): void => {
      const { fault, usesDeviceCamera } = store.getState();
      if (fault && fault !== 'error' && fault !== 'interrupted')
        listener({ availability: fault, hasTorch: false });
      else if (!usesDeviceCamera) listener({ availability: 'ready', hasTorch: true });
      else if (deviceStatus) listener(deviceStatus);
    };
    const unsubscribeFromStore = store.subscribe(notify);
    const unsubscribeFromDevice = deviceCamera.subscribe((status) => {
      deviceStatus = status;
      notify();
    });
    return () => {
      unsubscribeFromStore();
      unsubscribeFromDevice();
    };
  }

  async function requestPermission(): Promise<void> {
    if (store.getState().fault === 'notAsked') store.update({ fault: null });
    else await deviceCamera.requestPermission();
  }

  function StandInCameraView(props: CameraViewProps): ReactElement | null {
    const { usesDeviceCamera, fault, scenes } = useSyncExternalStore(store.subscribe, store.getState);
    const { onError, onInterruption } = props;
    useEffect(() => {
      if (fault === 'error') onError(new Error('The stand-in camera has fault "error"'));
      if (fault === 'interrupted') onInterruption();
    }, [fault, onError, onInterruption]);
    useEffect(() => {
      // A sheet that the panel chose meanwhile stays.
      if (!usesDeviceCamera && !scenes) void showScene((_, desk) => store.getState().scenes?.scene ?? desk);
    }, [usesDeviceCamera, scenes]);

    const isActive = props.isActive && fault !== 'interrupted';
    if (usesDeviceCamera) return <deviceCamera.View {...props} isActive={isActive} />;
    return scenes && <SceneView {...props} {...scenes} isActive={isActive} />;
  }

  return {
    camera: { subscribe, requestPermission, View: StandInCameraView },
    store,
    hasDeviceCamera,
    showSheet,
    showNextSheet() {
      studentIndex = (studentIndex + 1) % SAMPLE_STUDENTS.length;
      return showSheet(createStudentSheet(studentIndex));
    },
    showDesk: () => showScene((_, desk) => desk),
    async pickPhoto() {
      const file = await filePicker.pickFile();
      if (!file) return;
      const bytes = await file.readBytes(0, file.byteCount).finally(() => file.release());
      await showScene(() => renderPhotoScene(skia, bytes));
    },
  };
}
