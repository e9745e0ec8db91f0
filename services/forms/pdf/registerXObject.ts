import { PDFContentStream, type PDFContext, type PDFOperator, type PDFRef } from 'pdf-lib';

/** Starting pdf-lib's compressor takes milliseconds without a JIT, and saves a short stream few bytes. */
const MIN_COMPRESSED_OPERATOR_COUNT = 1000;

interface XObjectEntries {
  BBox: [left: number, top: number, right: number, bottom: number];
  Resources?: PDFRef;
}

/** Stores operators as a form XObject. */
export function registerXObject(
  context: PDFContext,
  operators: PDFOperator[],
  entries: XObjectEntries,
): PDFRef {
  const dictionary = context.obj({ Type: 'XObject', Subtype: 'Form', ...entries });
  const isCompressed = operators.length >= MIN_COMPRESSED_OPERATOR_COUNT;
  return context.register(PDFContentStream.of(dictionary, operators, isCompressed));
}
