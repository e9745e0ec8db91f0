import { addSampleResults, loadSampleClass } from '@/dev/sample/sampleData';
import type { Scenario } from '@/scripts/screenshots/scenario';
import { scrollBy } from '@/scripts/screenshots/scrollBy';
import { createClass } from '@/services/roster/classes';
import { createSchool } from '@/services/roster/schools';
import { requireTest } from '@/services/tests/getTest';
import { createTest, updateTest } from '@/services/tests/saveTest';

const LONG_NAME = 'Şehit Öğretmen Mehmet Ali Karahisarlıoğlu Mesleki ve Teknik Anadolu Lisesi Ek B.';

export const scenarios: Scenario[] = [
  {
    isDense: true,
    async run({ t, tap, fill }, capture) {
      await capture('home-fresh');
      await tap(t('home.guidance.addSchool.action'));
      await fill(t('roster.school.nameLabel'), 'Çamlıtepe High School');
      await tap(t('common.save'));
      await capture('home-add-class');
      await tap(t('home.guidance.addClass.action'));
      await fill(t('roster.class.nameLabel'), '9-B');
      await tap(t('common.save'));
      await capture('home-add-students');
    },
  },
  {
    seed(storage) {
      const { testId } = loadSampleClass(storage);
      updateTest(storage, testId, { ...requireTest(storage.database, testId), keys: {} });
    },
    run: (_preview, capture) => capture('home-draft'),
  },
  { seed: loadSampleClass, run: (_preview, capture) => capture('home-print') },
  {
    isDense: true,
    seed(storage) {
      const { schoolId, testId } = loadSampleClass(storage);
      addSampleResults(storage, testId);
      const test = requireTest(storage.database, testId);
      addSampleResults(storage, createTest(storage, { ...test, name: 'Cell structure quiz' }));
      createClass(storage, schoolId, '10-A');
      createClass(storage, createSchool(storage, LONG_NAME), LONG_NAME);
      createSchool(storage, 'Yeşilvadi Middle School');
    },
    async run(preview, capture) {
      const { t, tap } = preview;
      await capture('home-filled');
      await tap(new RegExp(t('home.reviewInTests', { count: 2 })));
      await capture('home-review-choice');
      await tap(t('common.close'));
      await scrollBy(preview, 5000);
      await capture('home-schools');
    },
  },
];
