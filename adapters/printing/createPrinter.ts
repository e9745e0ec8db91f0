import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';

import { writeFile } from '@/adapters/files/writeFile';
import type { Printer } from '@/types/printing';

const DIRECTORY_NAME = 'print-job';
/** iOS rejects with this code when the user closes the dialog. Android resolves as soon as the dialog opens. */
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === CANCELLATION_CODE;
}

function removePrintedFile(): void {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/** A printed file is removed at the next job or launch: Android reads it after printAsync resolves. */
export function createPrinter(): Printer {
  removePrintedFile();
  return {
    async printPdf(pdfBytes, fileName) {
      removePrintedFile();
      const file = new File(Paths.cache, DIRECTORY_NAME, fileName);
      await writeFile(file, (append) => append(pdfBytes));
      try {
        await printAsync({ uri: file.uri });
      } catch (error) {
        if (!isCancellation(error)) throw error;
      }
    },
  };
}
