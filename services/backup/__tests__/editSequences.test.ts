import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { createBackupBytes, dumpSchoolData, restoreBytes } from '@/test/support/backups';
import { checkSequences } from '@/test/support/editSequences';

test('a backup restores identically after any sequence of scans, corrections and roster edits', () =>
  checkSequences({
    async afterAll({ storage }) {
      const target = await createNodeStorage();

      await restoreBytes(target, await createBackupBytes(storage));

      expect(dumpSchoolData(target)).toEqual(dumpSchoolData(storage));
      target.sqlite.close();
    },
  }));
