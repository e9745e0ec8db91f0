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
  return parseJson(strFromU8(bytes), sourceName);
}
