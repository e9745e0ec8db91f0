const CRC_POLYNOMIAL = 0x07;
const CRC_FINAL_XOR = 0x55;

function computeCrc8(byte: number): number {
  let remainder = byte;
  for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
    remainder = (remainder & 0x80 ? (remainder << 1) ^ CRC_POLYNOMIAL : remainder << 1) & 0xff;
  }
  return remainder ^ CRC_FINAL_XOR;
}

/** Returns one character per type code cell, `1` for solid: templateNumber (8 bits), then its CRC-8. */
export function encodeTypeCode(templateNumber: number): string {
  return ((templateNumber << 8) | computeCrc8(templateNumber)).toString(2).padStart(16, '0');
}
