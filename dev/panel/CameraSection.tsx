import { type ReactElement, useSyncExternalStore } from 'react';

import type { CameraFault } from '@/dev/camera/createStandInCamera';
import { SAMPLE_SHEETS } from '@/dev/camera/sampleSheets';
import type { DevEnvironment } from '@/dev/loadDevEnvironment';
import { showToast } from '@/hooks/useToast';

import { PanelButton, PanelSection } from './PanelControls';

const FAULTS: { fault: CameraFault; label: string }[] = [
  { fault: 'denied', label: 'Camera denied' },
  { fault: 'notAsked', label: 'Camera not yet asked' },
  { fault: 'noCamera', label: 'No camera' },
  { fault: 'interrupted', label: 'Camera interrupted' },
  { fault: 'error', label: 'Camera error' },
];

export function CameraSection({ environment }: { environment: DevEnvironment }): ReactElement {
  const { standInCamera } = environment;
  const { store } = standInCamera;
  const state = useSyncExternalStore(store.subscribe, store.getState);

  function pickPhoto(): void {
    standInCamera.pickPhoto().catch(() => showToast({ type: 'error', title: 'Pick a JPEG or PNG image' }));
  }

  return (
    <>
      <PanelSection title="Show the camera">
        {Object.entries(SAMPLE_SHEETS).map(([label, sheet]) => (
          <PanelButton key={label} label={label} onPress={() => standInCamera.showSheet(sheet)} />
        ))}
        <PanelButton label="Next student's sheet" onPress={standInCamera.showNextSheet} />
        <PanelButton label="No sheet" onPress={standInCamera.showDesk} />
        <PanelButton label="Pick a photo" onPress={pickPhoto} />
        {standInCamera.hasDeviceCamera && (
          <PanelButton
            label="Real camera"
            isOn={state.usesDeviceCamera}
            onPress={() => store.update({ usesDeviceCamera: !state.usesDeviceCamera })}
          />
        )}
      </PanelSection>
      <PanelSection title="Camera faults">
        {FAULTS.map(({ fault, label }) => (
          <PanelButton
            key={fault}
            label={label}
            isOn={state.fault === fault}
            onPress={() => store.update({ fault: state.fault === fault ? null : fault })}
          />
        ))}
      </PanelSection>
    </>
  );
}
