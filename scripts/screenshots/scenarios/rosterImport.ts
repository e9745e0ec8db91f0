import { readFileSync } from 'node:fs';

import { addSampleResults, loadSampleClass } from '@/dev/sample/sampleData';
import type { Preview } from '@/scripts/preview/openPreview';
import type { Scenario } from '@/scripts/screenshots/scenario';
import { createSchool } from '@/services/roster/schools';

const MIXED_LIST = `number,name,class
00123,Işıl Kurgu,9-B
00124,Mert Akarsu,10-B
00125,Zeynep Güneşli,9-B
00301,Ayşe Nur Gülbahar Karahisarlıoğlu Küçükçekmeceli Abdurrahmanoğulları Yıldırımhan,10-B
302,Efe Kurgu,10-B
00303,,10-B
`;

async function openImport({ t, tap, page }: Preview): Promise<void> {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 5000);
  await tap(t('roster.importCsv'));
}

function chooseFile(preview: Preview, label: string, name: string, bytes: Uint8Array): Promise<void> {
  return preview.pickFile(() => preview.tap(label), { name, bytes });
}

export const scenarios: Scenario[] = [
  {
    isDense: true,
    async run(preview, capture) {
      const { t, tap, fill } = preview;
      await openImport(preview);
      await capture('import-no-school');
      await tap(t('home.addSchool'));
      await fill(t('roster.school.nameLabel'), 'Çamlıtepe High School');
      await tap(t('common.save'));
      await capture('import-start');
      await chooseFile(
        preview,
        t('rosterImport.chooseFile'),
        'list.csv',
        Buffer.from('number,class\n00123,9-B'),
      );
      await capture('import-refused');
      const eOkulList = readFileSync('test/fixtures/rosters/e-okul-three-classes.csv');
      await chooseFile(preview, t('rosterImport.chooseAnotherFile'), 'Sınıf Listesi.csv', eOkulList);
      await capture('import-e-okul');
      await tap(t('rosterImport.preview.renameClass', { name: '10-I' }));
      await fill(t('roster.class.nameLabel'), '9-A');
      await capture('import-rename');
      await tap(t('rosterImport.preview.rename'));
      await capture('import-merged');
    },
  },
  {
    isDense: true,
    seed(storage) {
      addSampleResults(storage, loadSampleClass(storage).testId);
      createSchool(storage, 'Yeşilvadi Middle School');
    },
    async run(preview, capture) {
      const { t, tap, page } = preview;
      await openImport(preview);
      await tap(t('rosterImport.chooseFile'));
      await capture('import-school-choice');
      await tap('Çamlıtepe High School', 'radio');
      await chooseFile(preview, t('rosterImport.chooseFile'), 'students.csv', Buffer.from(MIXED_LIST));
      await capture('import-preview');
      await page.mouse.move(160, 300);
      await page.mouse.wheel(0, 600);
      await capture('import-preview-rows');
      await tap(t('rosterImport.preview.confirm', { count: 3 }));
      await capture('import-summary');
    },
  },
];
