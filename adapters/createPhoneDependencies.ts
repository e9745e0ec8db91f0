import { Skia } from '@shopify/react-native-skia';
import { randomUUID } from 'expo-crypto';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';

import appManifest from '@/app.json';
import { readAppConfig } from '@/config/readAppConfig';
import type { Dependencies } from '@/types/dependencies';

import { phoneCamera } from './camera/phoneCamera';
import { createReadCues } from './createReadCues';
import { databaseFile } from './databaseFile';
import { createFileSharer } from './files/createFileSharer';
import { documentMediaStore } from './files/documentMediaStore';
import { filePicker } from './files/filePicker';
import { loadFormFonts } from './loadFormFonts';
import { createNetwork } from './createNetwork';
import { PhoneDatePicker } from './PhoneDatePicker';
import { createPrinter } from './printing/createPrinter';
import { PhonePdfView } from './printing/PhonePdfView';
import { unconnectedBilling } from './unconnectedBilling';

export function createPhoneDependencies(): Dependencies {
  return {
    appVersion: appManifest.expo.version,
    billing: unconnectedBilling,
    camera: phoneCamera,
    clock: { now: Date.now },
    config: readAppConfig(),
    createId: randomUUID,
    databaseFile,
    DatePicker: PhoneDatePicker,
    deviceLanguageCodes: getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    filePicker,
    fileSharer: createFileSharer(),
    links: {
      async openUrl(url) {
        await openURL(url);
      },
      openAppSettings: openSettings,
    },
    loadFormFonts,
    mediaStore: documentMediaStore,
    network: createNetwork(),
    PdfView: PhonePdfView,
    printer: createPrinter(),
    readCues: createReadCues(),
    skia: Skia,
  };
}
