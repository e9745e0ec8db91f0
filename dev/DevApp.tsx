import { type ReactElement, Suspense, use, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { App } from '@/app/App';

import { loadDevEnvironment } from './loadDevEnvironment';
import { DevPanel } from './panel/DevPanel';

const MIN_DOCKED_WINDOW_WIDTH = 780;

const environmentPromise = loadDevEnvironment();

function Workspace(): ReactElement {
  const environment = use(environmentPromise);
  const [launchCount, setLaunchCount] = useState(0);
  const isDocked = useWindowDimensions().width >= MIN_DOCKED_WINDOW_WIDTH;
  return (
    <View style={styles.workspace}>
      <View style={isDocked ? styles.phoneFrame : styles.fullWindow}>
        <App key={launchCount} dependencies={environment.dependencies} />
      </View>
      <DevPanel
        environment={environment}
        isDocked={isDocked}
        onRelaunch={() => setLaunchCount(launchCount + 1)}
      />
    </View>
  );
}

/** The app with stand-ins, beside the panel that controls them. */
export function DevApp(): ReactElement {
  return (
    <Suspense>
      <Workspace />
    </Suspense>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1, flexDirection: 'row', justifyContent: 'center', backgroundColor: '#1B1F27' },
  fullWindow: { flex: 1 },
  phoneFrame: { width: 390, maxHeight: 844, overflow: 'hidden' },
});
