import { crc32 } from 'node:zlib';

import * as fc from 'fast-check';

import { computeCrc32 } from './crc32';

test("equals zlib's CRC-32 of bytes that arrive in two chunks", () => {
  fc.assert(
    fc.property(
      fc.uint8Array({ maxLength: 50 }),
      fc.nat(50),
      (bytes, index) => {
        const firstCrc = computeCrc32(bytes.subarray(0, index));
        const [expectedCrc] = Int32Array.of(crc32(bytes));

        expect(computeCrc32(bytes.subarray(index), firstCrc)).toBe(expectedCrc);
      },
    ),
    { seed: 8 },
  );
});
