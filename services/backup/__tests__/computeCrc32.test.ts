import fc from 'fast-check';
import { gzipSync } from 'node:zlib';

import { computeCrc32 } from '../zip/computeCrc32';

test('computeCrc32 equals the checksum in the gzip trailer of zlib, for any length and offset', () => {
  const property = fc.property(
    fc.uint8Array({ maxLength: 200, size: 'max' }),
    fc.nat(5),
    (buffer, offset) => {
      const bytes = buffer.subarray(offset);
      const gzipFile = gzipSync(bytes);

      expect(computeCrc32(bytes)).toBe(gzipFile.readInt32LE(gzipFile.length - 8));
    },
  );
  fc.assert(property, { seed: 8 });
});
