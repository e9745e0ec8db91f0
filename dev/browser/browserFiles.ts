import { collectContent } from '@/dev/fakes/collectContent';
import type { FilePicker, FileSharer, PickedFile } from '@/types/files';
import type { Printer } from '@/types/printing';

export function downloadFile(fileName: string, mimeType: string, bytes: Uint8Array): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  link.download = fileName;
  link.click();
}

function wrapFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async (offset, byteCount) =>
      new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
    release: () => undefined,
  };
}

export const browserFilePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () => resolve(input.files?.[0] ? wrapFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
};

/** A download stands in for the share sheet. */
export const browserFileSharer: FileSharer = {
  shareFile: async (file) => downloadFile(file.fileName, file.mimeType, await collectContent(file)),
};

/** A download stands in for the print dialog. */
export const browserPrinter: Printer = {
  printPdf: async (pdfBytes) => downloadFile('print.pdf', 'application/pdf', pdfBytes),
};
