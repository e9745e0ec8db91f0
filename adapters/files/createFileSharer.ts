import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '@/types/files';

import { writeFile } from './writeFile';

const DIRECTORY_NAME = 'shared-files';

function removeSharedFiles(): void {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/** A shared file is removed at the next share or launch: on Android the receiving app reads it after shareAsync resolves. */
export function createFileSharer(): FileSharer {
  removeSharedFiles();
  return {
    async shareFile({ fileName, mimeType, writeContent }) {
      removeSharedFiles();
      const file = new File(Paths.cache, DIRECTORY_NAME, fileName);
      await writeFile(file, writeContent);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
