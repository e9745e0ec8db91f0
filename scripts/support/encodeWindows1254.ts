const CHARACTERS = new TextDecoder('windows-1254').decode(
  Uint8Array.from({ length: 256 }, (_, byte) => byte),
);

/** Encodes text as Turkish Excel does, for tests and the benchmark. */
export function encodeWindows1254(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => {
    const byte = CHARACTERS.indexOf(character);
    if (byte === -1) throw new Error(`text contains "${character}", which Windows-1254 lacks`);
    return byte;
  });
}
