import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';

import { BILLING_OUTCOMES } from '@/dev/fakes/createFakeBilling';
import type { DevEnvironment } from '@/dev/loadDevEnvironment';
import { clearData } from '@/dev/sample/clearData';
import { addSampleResults, loadSampleClass } from '@/dev/sample/sampleData';
import type { StorageContext } from '@/types/dependencies';

import { CameraSection } from './CameraSection';
import { PanelButton, PanelSection } from './PanelControls';

interface DevPanelProps {
  environment: DevEnvironment;
  /** Beside the app in a wide window. Otherwise the panel opens over it, from a handle at the edge. */
  isDocked: boolean;
  onRelaunch(): void;
}

export function DevPanel({ environment, isDocked, onRelaunch }: DevPanelProps): ReactElement {
  const { billingStore, faultStore } = environment;
  const [isOpen, setIsOpen] = useState(false);
  const { isOffline, isDiskFull } = useSyncExternalStore(faultStore.subscribe, faultStore.getState);
  const billing = useSyncExternalStore(billingStore.subscribe, billingStore.getState);

  function changeData(write: (storage: StorageContext) => void): void {
    const storage = environment.openStorage();
    storage.database.runTransaction(() => write(storage));
    onRelaunch();
  }

  if (!isDocked && !isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open dev panel"
        testID="dev-panel-handle"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Text style={styles.handleLabel}>{'D\nE\nV'}</Text>
      </Pressable>
    );
  }

  return (
    <ScrollView
      testID="dev-panel"
      style={isDocked ? styles.docked : styles.floating}
      contentContainerStyle={styles.content}
    >
      {!isDocked && <PanelButton label="Close dev panel" onPress={() => setIsOpen(false)} />}
      <PanelSection title="Data (relaunches the app)">
        <PanelButton label="Load sample class and test" onPress={() => changeData(loadSampleClass)} />
        <PanelButton
          label="Load sample with results"
          onPress={() => changeData((storage) => addSampleResults(storage, loadSampleClass(storage).testId))}
        />
        <PanelButton label="Clear all data" onPress={() => changeData(clearData)} />
        <PanelButton label="Relaunch" onPress={onRelaunch} />
      </PanelSection>
      <CameraSection environment={environment} />
      <PanelSection title="Faults">
        <PanelButton
          label="Offline"
          isOn={isOffline}
          onPress={() => faultStore.update({ isOffline: !isOffline })}
        />
        <PanelButton
          label="Disk full"
          isOn={isDiskFull}
          onPress={() => faultStore.update({ isDiskFull: !isDiskFull })}
        />
      </PanelSection>
      <PanelSection title="Billing">
        {BILLING_OUTCOMES.map((outcome) => (
          <PanelButton
            key={outcome}
            label={`Billing: ${outcome}`}
            isOn={billing.outcome === outcome}
            onPress={() => billingStore.update({ outcome })}
          />
        ))}
        <PanelButton label="Refund purchases" onPress={() => billingStore.update({ ownedProductIds: [] })} />
      </PanelSection>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  docked: { flexGrow: 0, width: 380 },
  floating: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: 300,
    paddingTop: 48,
    backgroundColor: '#1B1F27',
  },
  content: { gap: 16, padding: 16, paddingBottom: 64 },
  handle: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: 16,
    paddingVertical: 10,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#4F46E5',
  },
  handleLabel: { color: '#FFFFFF', fontSize: 10, fontWeight: '700', textAlign: 'center' },
});
