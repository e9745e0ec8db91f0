import { useAppContext } from './useAppContext';
import { useStackNavigation } from './useStackNavigation';

export type PdfDestination = 'print' | 'share';

type SendPdf = (destination: PdfDestination, pdfBytes: Uint8Array, fileName: string) => Promise<void>;

/** Returns a function that opens the print dialog or the share sheet, unless the user has left the screen. */
export function useSendPdf(): SendPdf {
  const { printer, fileSharer } = useAppContext();
  const navigation = useStackNavigation();
  return async (destination, pdfBytes, fileName) => {
    if (!navigation.isFocused()) return;
    if (destination === 'print') {
      await printer.printPdf(pdfBytes, fileName);
    } else {
      await fileSharer.shareFile({
        fileName,
        mimeType: 'application/pdf',
        writeContent: (append) => append(pdfBytes),
      });
    }
  };
}
