import { listRows, planFile } from './rosterFiles';

const HEADER = 'number,name,class\n';
const SCHOOL = {
  existingClasses: [{ id: 'b', name: '9-B' }],
  existingStudents: [{ id: 'ada', number: '00123', name: 'Ada', classId: 'b', hasResults: true }],
};

describe('row status', () => {
  it('counts the rows of each status', () => {
    const plan = planFile(`${HEADER}00123,Ada,9b\n00124,Efe,9-B\n00125,Naz,9-B\nx,Can,9-B`, SCHOOL);
    expect(plan.rowCounts).toEqual({ new: 2, update: 0, unchanged: 1, error: 1 });
  });

  it('gives an update its old and new values', () => {
    expect(planFile(`${HEADER}00123,Ada,10-A`, SCHOOL).rows[0]).toMatchObject({
      status: 'update',
      studentId: 'ada',
      className: '10-A',
      classId: null,
      previousClassName: '9-B',
      renamesStudentWithResults: false,
    });
  });

  it.each([true, false])('sets renamesStudentWithResults to hasResults %s on a rename', (hasResults) => {
    const existingStudents = [{ ...SCHOOL.existingStudents[0], hasResults }];
    const plan = planFile(`${HEADER}00123,Efe,9-B`, { ...SCHOOL, existingStudents });
    expect(plan.rows[0]).toMatchObject({ previousName: 'Ada', renamesStudentWithResults: hasResults });
  });

  it('reports a repeated number on the later row, with the first line', () => {
    const { rows } = planFile(`${HEADER}00123,Ada,9-B\n00123,Efe,9-B`);
    expect(rows[1].error).toEqual({ code: 'duplicate_number', value: '00123', firstLine: 2 });
  });
});

describe('leading zeros', () => {
  it('offers them for a short number', () => {
    expect(planFile(`${HEADER}123,Ada,9-B`)).toMatchObject({
      canAddLeadingZeros: true,
      hasPaddedNumbers: false,
    });
  });

  it('does not offer them for a row with another error', () => {
    expect(planFile(`${HEADER}123,,9-B`).canAddLeadingZeros).toBe(false);
  });

  it('reports padding when addLeadingZeros is set', () => {
    const plan = planFile(`${HEADER}123,Ada,9-B`, { addLeadingZeros: true });
    expect(plan).toMatchObject({ canAddLeadingZeros: false, hasPaddedNumbers: true });
  });

  it('compares padded numbers', () => {
    const rows = listRows(`${HEADER}123,Ada,9-B\n00123,Efe,9-B`, { addLeadingZeros: true });
    expect(rows).toEqual(['00123|Ada|9-B', '3:duplicate_number']);
  });
});

describe('classes', () => {
  it('matches spellings to the existing class', () => {
    expect(planFile(`${HEADER}00001,A,9b\n00002,B,9/B\n00003,C,9-B`, SCHOOL).classes).toEqual([
      { sourceName: '9b', name: '9-B', classId: 'b', studentCount: 3, isMerged: false },
    ]);
  });

  it('creates no class for invalid rows', () => {
    expect(planFile(`${HEADER}00001,A,9-A\n2,B,9-C`).newClassNames).toEqual(['9-A']);
  });

  it('separates a renamed class from the existing class', () => {
    const plan = planFile(`${HEADER}00001,A,9-B`, { ...SCHOOL, classRenames: { '9-B': ' AMP 9-B ' } });
    expect(plan.rows[0]).toMatchObject({ className: 'AMP 9-B', classId: null });
  });

  it('marks two classes that a rename merges, and creates one', () => {
    const plan = planFile(`${HEADER}00001,A,9-A\n00002,B,9-C`, { classRenames: { '9-C': '9a' } });
    expect(plan).toMatchObject({ newClassNames: ['9-A'], classes: [{ isMerged: true }, { isMerged: true }] });
  });

  it('ignores an empty rename', () => {
    expect(planFile(`${HEADER}00001,A,9-A`, { classRenames: { '9-A': ' ' } }).newClassNames).toEqual(['9-A']);
  });

  it('uses the default class for a file without a class column', () => {
    expect(listRows('number,name\n00001,Efe', { ...SCHOOL, defaultClassId: 'b' })).toEqual(['00001|Efe|9-B']);
  });

  it('does not use the default class when the file names another class', () => {
    const rows = listRows(`${HEADER}00001,Efe,9-A\n00002,Naz,`, { ...SCHOOL, defaultClassId: 'b' });
    expect(rows).toEqual(['00001|Efe|9-A', '3:missing_class']);
  });
});
