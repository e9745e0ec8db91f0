import { createStudentSearch } from '../searchStudents';

const searchStudents = createStudentSearch([
  { number: '00123', name: 'IŞIL ÖRNEKOĞLU' },
  { number: '00456', name: 'İpek Deneme' },
]);

test.each([
  ['isil', ['00123']],
  ['IPEK', ['00456']],
  ['ornek ışıl', ['00123']],
  ['456', ['00456']],
  ['  ', ['00123', '00456']],
  ['.*', []],
])('the query "%s" finds %j', (query, expectedNumbers) => {
  expect(searchStudents(query).map(({ number }) => number)).toEqual(expectedNumbers);
});
