import { createStore, type Store } from '@/dev/createStore';
import { StorageFullError } from '@/services/database/errors';
import type { DatabaseFile } from '@/types/database';
import type { Dependencies } from '@/types/dependencies';
import type { Network } from '@/types/network';

export interface Faults {
  isOffline: boolean;
  isDiskFull: boolean;
}

export function createFaultStore(): Store<Faults> {
  return createStore<Faults>({ isOffline: false, isDiskFull: false });
}

function wrapDatabaseFile(databaseFile: DatabaseFile, faults: Store<Faults>): DatabaseFile {
  return {
    ...databaseFile,
    open() {
      const connection = databaseFile.open();
      return {
        ...connection,
        run(sql, parameters) {
          if (faults.getState().isDiskFull) throw new Error('database or disk is full');
          connection.run(sql, parameters);
        },
      };
    },
  };
}

function wrapNetwork(network: Network, faults: Store<Faults>): Network {
  return {
    fetch: (input, init) =>
      faults.getState().isOffline
        ? Promise.reject(new TypeError('faults.isOffline is true'))
        : network.fetch(input, init),
    subscribe(listener) {
      let isDeviceConnected = true;
      const notify = (): void => listener(isDeviceConnected && !faults.getState().isOffline);
      const unsubscribeFromFaults = faults.subscribe(notify);
      const unsubscribeFromNetwork = network.subscribe((isConnected) => {
        isDeviceConnected = isConnected;
        notify();
      });
      return () => {
        unsubscribeFromFaults();
        unsubscribeFromNetwork();
      };
    },
  };
}

/** Returns dependencies whose storage and network fail while faults says so. */
export function injectFaults(dependencies: Dependencies, faults: Store<Faults>): Dependencies {
  const { databaseFile, fileSharer, mediaStore, network } = dependencies;
  const assertFreeSpace = (): void => {
    if (faults.getState().isDiskFull) throw new StorageFullError('faults.isDiskFull is true');
  };
  return {
    ...dependencies,
    databaseFile: wrapDatabaseFile(databaseFile, faults),
    network: wrapNetwork(network, faults),
    mediaStore: {
      ...mediaStore,
      async put(key, bytes) {
        assertFreeSpace();
        await mediaStore.put(key, bytes);
      },
    },
    fileSharer: {
      async shareFile(file) {
        assertFreeSpace();
        await fileSharer.shareFile(file);
      },
    },
  };
}
