import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Starts the Functions and Firestore emulators, runs command, and stops them. Resolves to the exit code. */
export async function runWithEmulators(command: string): Promise<number> {
  const firebase = spawn(
    'firebase',
    ['emulators:exec', '--only', 'functions,firestore', '--project', 'demo-fourmark', command],
    // Without this variable the Admin SDK waits for Google Cloud's metadata server.
    { stdio: 'inherit', env: { ...process.env, METADATA_SERVER_DETECTION: 'none' } },
  );
  // Ctrl+C reaches the Firebase CLI too. This process waits until the emulators have stopped.
  process.on('SIGINT', () => undefined);
  process.on('SIGTERM', () => firebase.kill('SIGTERM'));
  const [exitCode] = await once(firebase, 'exit').catch((cause) => {
    throw new Error('cannot run `firebase`: install the Firebase CLI as README.md describes', { cause });
  });
  return exitCode ?? 1;
}
