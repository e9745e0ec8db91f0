import { addSampleResults, loadSampleClass } from '@/dev/sample/sampleData';
import type { Scenario } from '@/scripts/screenshots/scenario';
import { createClass } from '@/services/roster/classes';
import { createSchool } from '@/services/roster/schools';
import { createStudent } from '@/services/roster/students';
import { requireTest } from '@/services/tests/getTest';
import { createTest } from '@/services/tests/saveTest';
import type { StorageContext } from '@/types/dependencies';

const LONG_NAME = 'Ayşe Nur Gülbahar Karahisarlıoğlu Küçükçekmeceli Abdurrahmanoğulları Yıldırımhan';

function loadSharedTest(storage: StorageContext): void {
  const { schoolId, classId, testId } = loadSampleClass(storage);
  createStudent(storage, { classId, number: '00042', name: LONG_NAME });
  addSampleResults(storage, testId);
  const classIds = [classId, createClass(storage, schoolId, '9-C')];
  const test = requireTest(storage.database, testId);
  addSampleResults(storage, createTest(storage, { ...test, name: 'Joint final', classIds }));
}

export const scenarios: Scenario[] = [
  {
    isDense: true,
    seed: (storage) => createClass(storage, createSchool(storage, 'Çamlıtepe High School'), '9-B'),
    async run({ t, tap, fill }, capture) {
      await tap(/^9-B/);
      await tap(t('roster.class.tabs.tests'), 'tab');
      await capture('class-no-tests');
      await tap(t('roster.class.tabs.students'), 'tab');
      await capture('class-no-students');
      await tap(t('roster.class.addStudent'));
      await fill(t('roster.student.numberLabel'), '123');
      await fill(t('roster.student.nameLabel'), 'Işıl Deneme');
      await tap(t('roster.student.saveAndAddNext'));
      await capture('student-added');
      await fill(t('roster.student.numberLabel'), '123');
      await tap(t('common.save'));
      await capture('student-refused');
    },
  },
  {
    isDense: true,
    seed: loadSharedTest,
    async run({ t, tap, fill, page }, capture) {
      await page.mouse.move(160, 300);
      await page.mouse.wheel(0, 400);
      await tap(t('home.editSchool', { name: 'Çamlıtepe High School' }));
      await capture('school-edit');
      await tap(t('roster.school.delete'));
      await capture('school-delete');
      await tap(t('common.cancel'));
      await tap(t('common.back'));

      await tap(/^9-B/);
      await capture('class-students');
      await fill(t('roster.class.searchStudents'), 'xyz');
      await capture('class-no-match');
      await tap(t('roster.class.tabs.tests'), 'tab');
      await capture('class-tests');
      await tap(t('roster.class.editTitle'));
      await fill(t('roster.class.nameLabel'), '9c');
      await tap(t('common.save'));
      await capture('class-edit-refused');
      await tap(t('roster.class.delete'));
      await capture('class-delete');
      await tap(t('common.cancel'));
      await tap(t('common.back'));
      await tap(t('common.discard'));

      await tap(t('roster.class.tabs.students'), 'tab');
      await tap(/00123/);
      await capture('student-detail');
      await tap(t('roster.student.editTitle'));
      await capture('student-edit');
      await tap(new RegExp(t('roster.student.move')));
      await capture('student-move');
      await tap('9-C', 'radio');
      await tap(t('roster.student.delete'));
      await capture('student-delete');
    },
  },
];
