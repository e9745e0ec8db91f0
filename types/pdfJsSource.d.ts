// metro.transformer.js turns each of these into its source text.
declare module 'pdfjs-dist/legacy/build/pdf.min.mjs' {
  const source: string;
  export default source;
}

declare module 'pdfjs-dist/legacy/build/pdf.worker.min.mjs' {
  const source: string;
  export default source;
}
