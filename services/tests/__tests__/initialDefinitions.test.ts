import { loadSampleClass } from '@/dev/sample/sampleData';
import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { createClass } from '@/services/roster/classes';
import { createSchool } from '@/services/roster/schools';
import { updateSettings } from '@/services/settings/settings';
import { createDefinition } from '@/test/support/testDefinitions';

import { duplicateDefinition, getDefaultDefinition } from '../initialDefinitions';

const TODAY = '2027-04-01';

describe('getDefaultDefinition', () => {
  let storage;
  let sample;

  beforeEach(async () => {
    storage = await createNodeStorage();
    sample = loadSampleClass(storage);
  });

  test('selects the only class', () => {
    expect(getDefaultDefinition(storage.database, TODAY).classIds).toEqual([sample.classId]);
  });

  test('selects none of several classes', () => {
    createClass(storage, sample.schoolId, '9-C');

    expect(getDefaultDefinition(storage.database, TODAY).classIds).toEqual([]);
  });

  test('selects classId and its school', () => {
    const schoolId = createSchool(storage, 'Other');
    const classId = createClass(storage, schoolId, '5-A');

    expect(getDefaultDefinition(storage.database, TODAY, classId)).toMatchObject({
      schoolId,
      classIds: [classId],
    });
  });

  test('takes penaltyRule from the settings', () => {
    updateSettings(storage.database, { penaltyRule: 'third' });

    expect(getDefaultDefinition(storage.database, TODAY).penaltyRule).toBe('third');
  });
});

describe('duplicateDefinition', () => {
  test('changes only the name and the date', () => {
    expect(duplicateDefinition(createDefinition(), TODAY, '(copy)')).toEqual(
      createDefinition({ name: 'Quiz (copy)', date: TODAY }),
    );
  });

  test('keeps the name within 80 characters', () => {
    const source = createDefinition({ name: 'x'.repeat(80) });

    expect(duplicateDefinition(source, TODAY, '(copy)').name).toBe(`${'x'.repeat(73)} (copy)`);
  });
});
