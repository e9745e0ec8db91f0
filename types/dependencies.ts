import type { Billing } from './billing';
import type { Camera, ReadCues } from './camera';
import type { AppConfig } from './config';
import type { Database, DatabaseFile } from './database';
import type { DatePicker } from './datePicker';
import type { FilePicker, FileSharer } from './files';
import type { FormFonts } from './forms';
import type { MediaStore } from './mediaStore';
import type { Network } from './network';
import type { PdfView, Printer } from './printing';
import type { SkiaApi } from './reader';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export interface Links {
  /** Opens url outside the app. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

/** Everything that needs a phone. An entry hands it to `App`. */
export interface Dependencies {
  appVersion: string;
  billing: Billing;
  camera: Camera;
  clock: Clock;
  config: AppConfig;
  createId(): string;
  databaseFile: DatabaseFile;
  DatePicker: DatePicker;
  /** The phone's preferred languages as ISO 639 codes, most preferred first. */
  deviceLanguageCodes: string[];
  filePicker: FilePicker;
  fileSharer: FileSharer;
  links: Links;
  loadFormFonts(): Promise<FormFonts>;
  mediaStore: MediaStore;
  network: Network;
  PdfView: PdfView;
  printer: Printer;
  readCues: ReadCues;
  skia: SkiaApi;
}

/** What a service needs to create or delete records. */
export interface StorageContext extends Pick<Dependencies, 'clock' | 'createId' | 'mediaStore'> {
  database: Database;
}

export interface AppContext extends Dependencies, StorageContext {}
