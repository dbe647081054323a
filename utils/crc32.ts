/* eslint-disable no-bitwise -- A CRC is defined by bit operations. */

// fflate's CRC-32 takes one byte per iteration, which was most of the time of a
// backup with photos. This is the slicing-by-4 algorithm, which takes four.

const POLYNOMIAL = 0xedb88320;
const WORD_BYTES = 4;

/** Entry `byte` is the CRC of that byte followed by `zeroByteCount` zero bytes. */
function createTable(zeroByteCount: number): Int32Array {
  return Int32Array.from({ length: 256 }, (_, byte) => {
    let crc = byte;
    for (let bit = 0; bit < 8 * (zeroByteCount + 1); bit += 1) {
      crc = crc & 1 ? (crc >>> 1) ^ POLYNOMIAL : crc >>> 1;
    }
    return crc;
  });
}

const TABLES = [
  createTable(0),
  createTable(1),
  createTable(2),
  createTable(3),
] as const;

/** Returns the signed CRC-32 of `bytes`, continuing from the `previousCrc` of earlier bytes. */
export function computeCrc32(bytes: Uint8Array, previousCrc = 0): number {
  const [table0, table1, table2, table3] = TABLES;
  const wordCount = Math.floor(bytes.length / WORD_BYTES);
  // The copy is aligned. iOS and Android are little-endian, as the algorithm requires.
  const words = new Int32Array(new Uint8Array(bytes).buffer, 0, wordCount);
  let crc = ~previousCrc;
  for (let index = 0; index < wordCount; index += 1) {
    crc ^= words[index] as number;
    crc =
      (table3[crc & 0xff] as number) ^
      (table2[(crc >>> 8) & 0xff] as number) ^
      (table1[(crc >>> 16) & 0xff] as number) ^
      (table0[crc >>> 24] as number);
  }
  for (const byte of bytes.subarray(wordCount * WORD_BYTES)) {
    crc = (table0[(crc ^ byte) & 0xff] as number) ^ (crc >>> 8);
  }
  return ~crc;
}
