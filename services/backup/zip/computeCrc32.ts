// CRC-32 by the slicing-by-4 method. It takes most of a backup's time, and fflate's own takes about four times as
// long on Hermes.
const REVERSED_POLYNOMIAL = 0xedb88320;

/** Returns the CRC state that each byte value leaves when zeroByteCount zero bytes follow it. */
function createTable(zeroByteCount: number): number[] {
  return Array.from({ length: 256 }, (_, byte) => {
    let state = byte;
    for (let bitIndex = 0; bitIndex < 8 * (zeroByteCount + 1); bitIndex++) {
      state = (state >>> 1) ^ (state & 1 ? REVERSED_POLYNOMIAL : 0);
    }
    return state;
  });
}

let tables: number[][] | undefined;

/** Returns a signed 32-bit integer. */
export function computeCrc32(bytes: Uint8Array): number {
  tables ??= [0, 1, 2, 3].map(createTable);
  const [table0, table1, table2, table3] = tables;
  // Int32Array needs an aligned offset. It reads little-endian on every processor that runs the app.
  const alignedBytes = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  const wordCount = bytes.length >>> 2;
  const words = new Int32Array(alignedBytes.buffer, alignedBytes.byteOffset, wordCount);

  let state = -1;
  for (let index = 0; index < wordCount; index++) {
    state ^= words[index];
    state =
      table3[state & 255] ^ table2[(state >>> 8) & 255] ^ table1[(state >>> 16) & 255] ^ table0[state >>> 24];
  }
  for (const byte of bytes.subarray(wordCount * 4)) state = table0[(state ^ byte) & 255] ^ (state >>> 8);
  return ~state;
}
