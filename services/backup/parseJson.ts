import { strFromU8 } from 'fflate';

import { BackupError } from './errors';

export function parseJson(text: string, sourceName: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError('damaged', `${sourceName} is not JSON`);
  }
}

export function parseJsonBytes(bytes: Uint8Array, sourceName: string): unknown {
  // The phone's TextDecoder is a slow polyfill, and only entries with names need it.
  const latin1Text = strFromU8(bytes, true);
  return parseJson(/[\x80-\xff]/.test(latin1Text) ? strFromU8(bytes) : latin1Text, sourceName);
}
