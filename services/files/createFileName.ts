// 60 characters of at most 4 UTF-8 bytes stay under the 255 bytes that file systems allow.
const MAX_STEM_LENGTH = 60;

/** Joins parts, which may be users' text, into a name that is valid on Android, iOS and Windows. */
export function createFileName(parts: string[], extension: string): string {
  const words = parts.join(' ').match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Fourmark'];
  const stem = Array.from(words.join('-')).slice(0, MAX_STEM_LENGTH).join('').replace(/-$/, '');
  return `${stem}.${extension}`;
}
