// usage: tsx test/support/writeFormatFixtures.ts
// Writes the fixtures of the current database and backup versions. Never run it for a version that was released.
import { writeFileSync } from 'node:fs';

import { exportSqlJsDatabase } from '@/dev/fakes/createSqlJsConnection';
import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { BACKUP_VERSION } from '@/services/backup/manifest';
import { MIGRATIONS } from '@/services/database/migrations';

import { createBackupBytes, seedSchoolData } from './backups';

async function writeFixtures() {
  const storage = await createNodeStorage();
  let idCount = 0;
  storage.createId = () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
  storage.clock.now = () => Date.parse('2027-01-10T12:00:00Z');
  await seedSchoolData(storage);

  writeFileSync(`test/fixtures/backup-v${BACKUP_VERSION}.zip`, await createBackupBytes(storage));
  writeFileSync(`test/fixtures/database-v${MIGRATIONS.length}.db`, exportSqlJsDatabase(storage.sqlite));
}

void writeFixtures();
