import { listRows, planFile } from './rosterFiles';

const HEADER = 'S.No;Öğrenci No;;Adı;;;Soyadı;;Cinsiyeti';
const TOTALS = 'Kız Öğrenci Sayısı    :;1;;Erkek Öğrenci Sayısı :;;;0;;';
const PAGE_FOOTER = '14.09.2026;;10:15:00;;;;;;1\nOOG01001R020;;;;;;;;';

function createTitle(classText) {
  return `"T.C.\nÖRNEK VALİLİĞİ\nMerkez / Örnek Lisesi Müdürlüğü\n${classText} Sınıf Listesi ";;;;;;;;`;
}

function createRow(number) {
  return `1;${number};;IŞIL;;;KURGU;;Kız`;
}

function createBlock(classText, number) {
  return [
    createTitle(classText),
    'Sınıf Öğretmeni: ADA;;;Sınıf Başkanı:;;;;;',
    HEADER,
    createRow(number),
    TOTALS,
  ].join('\n');
}

function listClassNames(...classTexts) {
  const content = classTexts.map((classText, index) => createBlock(classText, index + 1)).join('\n');
  return planFile(content).classes.map(({ name }) => name);
}

describe('e-Okul class lists', () => {
  it('reads a block without its title and footers', () => {
    const content = `${createBlock('AL -  9. Sınıf / A Şubesi (ALANI YOK)', 7)}\n${PAGE_FOOTER}`;
    expect(listRows(content)).toEqual(['00007|IŞIL KURGU|9-A']);
  });

  it('reports that it padded the numbers', () => {
    expect(planFile(createBlock('9. Sınıf / A Şubesi', 7)).hasPaddedNumbers).toBe(true);
  });

  it.each([
    ['AL - Hazırlık Sınıfı / A Şubesi', 'Hazırlık-A'],
    ['Anasınıfı / B Şubesi', 'Anasınıfı-B'],
    ['12.SINIF/Ç ŞUBESİ', '12-Ç'],
    ['11. Sınıf / FEN A Şubesi (SAYISAL)', '11-FEN A'],
  ])('names "%s" %s', (classText, expectedName) => {
    expect(listClassNames(classText)).toEqual([expectedName]);
  });

  it('keeps 10-I and 10-İ apart', () => {
    expect(listClassNames('AL - 10. Sınıf / I Şubesi', 'AL - 10. Sınıf / İ Şubesi')).toEqual([
      '10-I',
      '10-İ',
    ]);
  });

  it('keeps the programme only on the names that two programmes share', () => {
    const names = listClassNames(
      'AL - 9. Sınıf / A Şubesi',
      'AMP - 9. Sınıf / A Şubesi',
      'AL - 9. Sınıf / B Şubesi',
    );
    expect(names).toEqual(['AL 9-A', 'AMP 9-A', '9-B']);
  });

  it('joins two pages with the same title', () => {
    expect(listClassNames('AL - 9. Sınıf / A Şubesi', 'AL - 9. Sınıf / A Şubesi')).toEqual(['9-A']);
  });

  it('keeps the class across a page break without a title', () => {
    const lines = [
      createTitle('9. Sınıf / A Şubesi'),
      HEADER,
      createRow(7),
      PAGE_FOOTER,
      HEADER,
      createRow(8),
    ];
    expect(listRows(lines.join('\n'))).toEqual(['00007|IŞIL KURGU|9-A', '00008|IŞIL KURGU|9-A']);
  });

  it('reads titles that have one row per line', () => {
    const content = [createBlock('9. Sınıf / A Şubesi', 7), createBlock('9. Sınıf / B Şubesi', 8)].join('\n');
    expect(listRows(content.replaceAll('"', ''))).toEqual(['00007|IŞIL KURGU|9-A', '00008|IŞIL KURGU|9-B']);
  });

  it('gives a block with an unrecognised title neither the previous nor the default class', () => {
    const content = [
      createTitle('9. Sınıf / A Şubesi'),
      HEADER,
      createRow(7),
      'B kolu',
      HEADER,
      createRow(8),
    ];
    const options = { existingClasses: [{ id: 'a', name: '9-A' }], defaultClassId: 'a' };
    expect(listRows(content.join('\n'), options)).toEqual(['00007|IŞIL KURGU|9-A', '9:missing_class']);
  });

  it('reads blocks whose columns differ', () => {
    const secondBlock = [
      createTitle('9. Sınıf / B Şubesi'),
      ';S.No;Öğrenci No;Adı;Soyadı',
      ';1;8;EFE;DENEME',
    ];
    const content = [createBlock('9. Sınıf / A Şubesi', 7), ...secondBlock].join('\n');
    expect(listRows(content)).toEqual(['00007|IŞIL KURGU|9-A', '00008|EFE DENEME|9-B']);
  });

  it.each(['1;;7;;IŞIL;;;KURGU;Kız', ';1;7;;IŞIL;KURGU;;;Kız', '1;7;IŞIL;;;KURGU;;Kız;'])(
    'reads values beside their labels in %s',
    (row) => {
      const content = [createTitle('9. Sınıf / A Şubesi'), HEADER, row, TOTALS].join('\n');
      expect(listRows(content)).toEqual(['00007|IŞIL KURGU|9-A']);
    },
  );

  it('reports a student without a surname', () => {
    const content = [createTitle('9. Sınıf / A Şubesi'), HEADER, createRow(7), '2;8;;EFE;;;;;Erkek'].join(
      '\n',
    );
    expect(listRows(content)).toEqual(['00007|IŞIL KURGU|9-A', '7:missing_name']);
  });
});
