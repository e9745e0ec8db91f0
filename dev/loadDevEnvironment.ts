import { Platform } from 'react-native';

import { openDatabase } from '@/services/database/openDatabase';
import type { Dependencies, StorageContext } from '@/types/dependencies';

import { createStandInCamera, type StandInCamera } from './camera/createStandInCamera';
import type { Store } from './createStore';
import { DEV_CONFIG } from './devConfig';
import { type BillingState, createBillingStore, createFakeBilling } from './fakes/createFakeBilling';
import { createFaultStore, type Faults, injectFaults } from './fakes/faults';

export interface DevEnvironment {
  /** What App receives. */
  dependencies: Dependencies;
  billingStore: Store<BillingState>;
  faultStore: Store<Faults>;
  standInCamera: StandInCamera;
  /** Opens the app's data for the panel, without injected faults. App does not see its commits until it remounts. */
  openStorage(): StorageContext;
}

// Dynamic imports keep WebAssembly off the phone, and native modules out of the browser.
async function loadPlatformDependencies(): Promise<Dependencies> {
  if (Platform.OS === 'web') {
    const { loadBrowserDependencies } = await import('./browser/loadBrowserDependencies');
    return loadBrowserDependencies();
  } else {
    const { createPhoneDependencies } = await import('@/adapters/createPhoneDependencies');
    return createPhoneDependencies();
  }
}

/** The fake store remembers purchases across launches by starting from the app's last known answer. */
function readOwnedProductIds(openStorage: () => StorageContext): string[] {
  try {
    const rows = openStorage().database.getAll<{ id: string }>('SELECT id FROM owned_products');
    return rows.map(({ id }) => id);
  } catch {
    // App reports a database that cannot be opened.
    return [];
  }
}

export async function loadDevEnvironment(): Promise<DevEnvironment> {
  const platformDependencies = await loadPlatformDependencies();
  const openStorage = (): StorageContext => ({
    ...platformDependencies,
    database: openDatabase(platformDependencies.databaseFile.open()),
  });
  const billingStore = createBillingStore(readOwnedProductIds(openStorage));
  const faultStore = createFaultStore();
  const standInCamera = createStandInCamera(platformDependencies);
  const dependencies = injectFaults(
    {
      ...platformDependencies,
      billing: createFakeBilling(billingStore),
      camera: standInCamera.camera,
      config: DEV_CONFIG,
    },
    faultStore,
  );
  return { dependencies, billingStore, faultStore, standInCamera, openStorage };
}
