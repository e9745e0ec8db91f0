// Windows-1254 equals Latin-1 except for the bytes 0x80 to 0x9F and six Turkish letters.
const CHARACTERS_FROM_0X80 = '€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8d\x8e\x8f\x90‘’“”•–—˜™š›œ\x9d\x9eŸ';
const TURKISH_LETTERS: Record<number, string> = {
  0xd0: 'Ğ',
  0xdd: 'İ',
  0xde: 'Ş',
  0xf0: 'ğ',
  0xfd: 'ı',
  0xfe: 'ş',
};
const WINDOWS_1254_CHARACTERS = Array.from(
  { length: 256 },
  (_, byte) => TURKISH_LETTERS[byte] ?? CHARACTERS_FROM_0X80[byte - 0x80] ?? String.fromCharCode(byte),
);

function decodeWindows1254(bytes: Uint8Array): string {
  let text = '';
  for (let index = 0, byteCount = bytes.length; index < byteCount; index++) {
    text += WINDOWS_1254_CHARACTERS[bytes[index]];
  }
  return text;
}

/** Decodes strict UTF-8 without its byte order mark, or else Windows-1254. */
export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return decodeWindows1254(bytes);
  }
}
