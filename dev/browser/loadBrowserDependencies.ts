import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import canvasKitBinary from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

import { createReadCues } from '@/adapters/createReadCues';
import { unconnectedBilling } from '@/adapters/unconnectedBilling';
import appManifest from '@/app.json';
import { readAppConfig } from '@/config/readAppConfig';
import { absentCamera } from '@/dev/camera/absentCamera';
import type { Dependencies } from '@/types/dependencies';
import type { SkiaApi } from '@/types/reader';

import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFilePicker, browserFileSharer, browserPrinter } from './browserFiles';
import { BrowserPdfView } from './BrowserPdfView';
import { createBrowserMediaStore } from './createBrowserMediaStore';
import { loadBrowserDatabaseFile } from './loadBrowserDatabaseFile';
import { DATABASE_PATH, readPersistentFiles } from './persistentFiles';

async function fetchAsset(moduleId: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(moduleId).uri);
  return new Uint8Array(await response.arrayBuffer());
}

export async function loadBrowserDependencies(): Promise<Dependencies> {
  const persistentFiles = await readPersistentFiles();
  const [databaseFile, canvasKit] = await Promise.all([
    loadBrowserDatabaseFile(persistentFiles.get(DATABASE_PATH)),
    initializeCanvasKit({ locateFile: () => Asset.fromModule(canvasKitBinary).uri }),
  ]);
  return {
    appVersion: appManifest.expo.version,
    billing: unconnectedBilling,
    camera: absentCamera,
    clock: { now: () => Date.now() },
    config: readAppConfig(),
    createId: () => crypto.randomUUID(),
    databaseFile,
    DatePicker: BrowserDatePicker,
    deviceLanguageCodes: navigator.languages.map((tag) => new Intl.Locale(tag).language),
    filePicker: browserFilePicker,
    fileSharer: browserFileSharer,
    links: {
      openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
      openAppSettings: async () => window.alert('On a phone, this opens the system settings for Fourmark.'),
    },
    loadFormFonts: async () => ({
      regular: await fetchAsset(Inter_400Regular),
      bold: await fetchAsset(Inter_700Bold),
    }),
    mediaStore: createBrowserMediaStore(persistentFiles),
    network: {
      fetch: (input, init) => fetch(input, init),
      subscribe(listener) {
        listener(true);
        return () => undefined;
      },
    },
    PdfView: BrowserPdfView,
    printer: browserPrinter,
    readCues: createReadCues(),
    skia: JsiSkApi(canvasKit) as unknown as SkiaApi,
  };
}
