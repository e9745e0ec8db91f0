import { useEffect, useRef, useState } from 'react';

import { BackupError, CancelledError, type RefusalReason } from '@/services/backup/errors';
import type { TaskOptions } from '@/services/backup/progress';
import { readBackup, type VerifiedBackup } from '@/services/backup/readBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { shareBackup } from '@/services/backup/writeBackup';
import { StorageFullError } from '@/services/database/errors';

import { useAppContext } from './useAppContext';
import { waitForPaint } from './waitForPaint';

export type TaskName = 'writing' | 'verifying' | 'restoring';

/** Each outcome is a key of the `backup.outcomes` translations. */
export type BackupOutcome =
  RefusalReason | 'shared' | 'restored' | 'cancelled' | 'storageFull' | 'tooManyPictures' | 'tooManyRecords';

export interface BackupTasks {
  progress: { taskName: TaskName; ratio: number } | null;
  /** The chosen backup, while it waits for the teacher's decision. */
  backup: VerifiedBackup | null;
  /** How the last task ended. */
  outcome: BackupOutcome | null;
  backUp(omitsPictures: boolean): Promise<void>;
  chooseFile(): Promise<void>;
  restore(): Promise<void>;
  cancelTask(): void;
  dismissBackup(): void;
}

function getOutcome(error: unknown, oversizedOutcome: BackupOutcome): BackupOutcome {
  if (error instanceof BackupError) return error.reason === 'oversized' ? oversizedOutcome : error.reason;
  if (error instanceof CancelledError) return 'cancelled';
  if (error instanceof StorageFullError) return 'storageFull';
  throw error;
}

/** Each task rejects only with an error that has no BackupOutcome. Unmounting cancels the running task. */
export function useBackupTasks(): BackupTasks {
  const context = useAppContext();
  const [progress, setProgress] = useState<BackupTasks['progress']>(null);
  const [backup, setBackup] = useState<VerifiedBackup | null>(null);
  const [outcome, setOutcome] = useState<BackupOutcome | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);
  useEffect(() => () => backup?.file.release(), [backup]);

  async function runTask(
    taskName: TaskName,
    task: (options: TaskOptions) => Promise<BackupOutcome | null>,
    oversizedOutcome: BackupOutcome = 'oversized',
  ): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (ratio: number): void => setProgress({ taskName, ratio });
    setOutcome(null);
    onProgress(0);
    try {
      await waitForPaint();
      setOutcome(signal.aborted ? 'cancelled' : await task({ signal, onProgress }));
    } catch (error) {
      setOutcome(getOutcome(error, oversizedOutcome));
    } finally {
      setProgress(null);
    }
  }

  function backUp(omitsPictures: boolean): Promise<void> {
    return runTask(
      'writing',
      async (options) => {
        await shareBackup(context, { ...options, omitsPictures });
        return 'shared';
      },
      omitsPictures ? 'tooManyRecords' : 'tooManyPictures',
    );
  }

  async function chooseFile(): Promise<void> {
    const file = await context.filePicker.pickFile();
    if (!file) return;
    let isVerified = false;
    await runTask('verifying', async (options) => {
      setBackup(await readBackup(file, options));
      isVerified = true;
      return null;
    }).finally(() => isVerified || file.release());
  }

  async function restore(): Promise<void> {
    if (!backup) return;
    await runTask('restoring', async (options) => {
      await restoreBackup(context, backup, options);
      setBackup(null);
      return 'restored';
    });
  }

  return {
    progress,
    backup,
    outcome,
    backUp,
    chooseFile,
    restore,
    cancelTask: () => controllerRef.current?.abort(),
    dismissBackup() {
      setBackup(null);
      setOutcome(null);
    },
  };
}
