// Synthesizes the read cues in assets/sounds. usage: tsx scripts/buildSounds.ts
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const SAMPLE_RATE_HZ = 22_050;
const AMPLITUDE = 0.6 * 0x7fff;
const ATTACK_SECONDS = 0.004;

interface Note {
  frequencyHz: number;
  durationSeconds: number;
}

/** One short high note for a clean read, and two longer falling notes for a flagged one. */
const SOUNDS: Record<string, Note[]> = {
  'read-clean.wav': [{ frequencyHz: 1568, durationSeconds: 0.14 }],
  'read-flagged.wav': [
    { frequencyHz: 784, durationSeconds: 0.16 },
    { frequencyHz: 523, durationSeconds: 0.26 },
  ],
};

function synthesizeNote({ frequencyHz, durationSeconds }: Note): number[] {
  return Array.from({ length: Math.round(durationSeconds * SAMPLE_RATE_HZ) }, (_, index) => {
    const seconds = index / SAMPLE_RATE_HZ;
    const envelope = Math.min(1, seconds / ATTACK_SECONDS) * (1 - seconds / durationSeconds) ** 1.5;
    const phase = 2 * Math.PI * frequencyHz * seconds;
    // The second harmonic keeps a low note audible on a phone's speaker.
    return Math.round(AMPLITUDE * envelope * (0.75 * Math.sin(phase) + 0.25 * Math.sin(2 * phase)));
  });
}

/** Returns a WAV file of 16-bit mono PCM. */
function encodeWav(samples: number[]): Buffer {
  const data = Buffer.from(Int16Array.from(samples).buffer);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per sample
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

for (const [fileName, notes] of Object.entries(SOUNDS)) {
  writeFileSync(path.join(__dirname, '../assets/sounds', fileName), encodeWav(notes.flatMap(synthesizeNote)));
}
