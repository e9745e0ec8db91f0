const upstreamTransformer = require('@expo/metro-config/babel-transformer');

const PDF_JS_FILE_PATTERN = /pdfjs-dist[\\/]legacy[\\/]build[\\/]pdf(\.worker)?\.min\.mjs$/;

/** Hermes stores a string at two bytes per character unless all of it is ASCII. */
function escapeNonAscii(source) {
  return source.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** pdf.js runs in a WebView, not on Hermes, so each of its two files becomes a module that exports its text. */
function transform(input) {
  if (!PDF_JS_FILE_PATTERN.test(input.filename)) return upstreamTransformer.transform(input);
  const src = `export default ${JSON.stringify(escapeNonAscii(input.src))};`;
  return upstreamTransformer.transform({ ...input, src });
}

module.exports = { ...upstreamTransformer, transform };
