import { decodeText } from '../decodeText';
import { listRows, parseFile } from './rosterFiles';

import { encodeWindows1254 } from '@/scripts/support/encodeWindows1254';

const HEADER = 'number,name,class\n';
const ROW = '00123|Işıl Kurgu|9-B';

function createRows(rowCount) {
  return Array.from(
    { length: rowCount },
    (_, index) => `${String(index + 1).padStart(5, '0')},A B,9-B\n`,
  ).join('');
}

describe('accepted files', () => {
  it.each([
    ['a byte order mark', `\ufeff${HEADER}00123,Işıl Kurgu,9-B`],
    ['Windows-1254', encodeWindows1254('NUMARA;ADI SOYADI;SINIF\r\n00123;Işıl Kurgu;9-B')],
    ['tabs and CR line ends', 'number\tname\tclass\r00123\tIşıl Kurgu\t9-B\r'],
    ['a sep= line', 'sep=|\nnumber|name|class\n00123|Işıl Kurgu|9-B'],
    ['spaces around quotes', `${HEADER} "00123" , "Işıl  Kurgu" , "9-B" `],
    ['decomposed letters', 'Öğrenci No,Adı Soyadı,Sınıfı\n00123,Işıl Kurgu,9-B'.normalize('NFD')],
    [
      'a title with another delimiter',
      'List; autumn; 2026\n\n,,\nnumber,name,class\n00123,Işıl Kurgu,9-B\n,,',
    ],
    ['a title that starts with a year', `2026,Autumn\n${HEADER}00123,Işıl Kurgu,9-B`],
    ['a line break in a label', '"Öğrenci\nNo";Ad Soyad;Sınıf\n00123;Işıl Kurgu;9-B'],
    ['a surname before the first name', 'Surname,First name,Class,Student ID\nKurgu,Işıl,9-B,00123'],
    [
      "a parent's name column",
      'Veli Adı Soyadı;Okul No;Öğrencinin Adı Soyadı;Sınıf\nAda;00123;Işıl Kurgu;9-B',
    ],
    ['grade and section columns', 'No;Ad;Soyad;Sınıf;Şube\n00123;Işıl;Kurgu;9. Sınıf;B'],
    ['a grade column beside a full class', 'number,name,grade,class\n00123,Işıl Kurgu,9,9-B'],
    ['an e-Okul class in a column', `${HEADER}00123,Işıl Kurgu,AL - 9. Sınıf / B Şubesi (ALANI YOK)`],
    ['a text formula', `${HEADER}="00123",Işıl Kurgu,"=""9-B"""`],
    ['a text marker', `${HEADER}'00123,Işıl Kurgu,'9-B`],
    ['zero decimals', `${HEADER}00123.0,Işıl Kurgu,9-B`],
    ['a trailing delimiter in the rows only', 'number,name,class,notes\n00123,Işıl Kurgu,9-B,,'],
    ['an omitted last cell of an unused column', 'number,name,class,notes\n00123,Işıl Kurgu,9-B'],
    ['a totals row', 'class,number,name\n9-B,00123,Işıl Kurgu\nToplam:,1,'],
    ['a DOS end-of-file mark', `${HEADER}00123,Işıl Kurgu,9-B\n\x1a`],
  ])('reads a file with %s', (_, content) => {
    expect(listRows(content)).toEqual([ROW]);
  });

  it.each(['No', 'S.No', 'Sıra', '#', 'Number'])('ignores the sequence column %s', (label) => {
    expect(listRows(`${label};No;Adı Soyadı;Sınıf\n1;00123;Işıl Kurgu;9-B`)).toEqual([ROW]);
  });

  it('applies a repeated header with another column order', () => {
    const content = `${HEADER}00123,Işıl Kurgu,9-B\nSecond list\nclass,name,number\n9-C,Ada,00124`;
    expect(listRows(content)).toEqual([ROW, '00124|Ada|9-C']);
  });

  it('reads the students above a header that was sorted into the rows', () => {
    expect(listRows(`00123,Işıl Kurgu,9-B\n${HEADER}00124,Ada,9-C`)).toEqual([ROW, '00124|Ada|9-C']);
  });

  it('decodes every Windows-1254 byte as the standard decoder does', () => {
    const bytes = Uint8Array.from({ length: 256 }, (_, byte) => byte);
    expect(decodeText(bytes)).toBe(new TextDecoder('windows-1254').decode(bytes));
  });
});

describe('row errors', () => {
  it.each([
    ['00124,"Ada,9-B', 'unclosed_quote'],
    ['00124,Kurgu, Ada,9-B', 'too_many_cells'],
    ['00124,9-B', 'too_few_cells'],
    [',Ada,9-B', 'missing_number'],
    ['00000,Ada,9-B', 'invalid_number'],
    ['123456,Ada,9-B', 'invalid_number'],
    ['12.000,Ada,9-B', 'invalid_number'],
    ['1.2E+04,Ada,9-B', 'invalid_number'],
    ['124.0,Ada,9-B', 'short_number'],
    ['00124,,9-B', 'missing_name'],
    ['00124,9-B,Ada', 'invalid_name'],
    ['00124,#N/A,9-B', 'invalid_name'],
    [`00124,${'a'.repeat(81)},9-B`, 'name_too_long'],
    ['00124,Ada,', 'missing_class'],
    ['00124,Ada,9.Şub', 'invalid_class'],
    ['00124,Ada,Sep-01', 'invalid_class'],
    ['00124,Ada,01.09.2026', 'invalid_class'],
    ['00124,Ada,9:00 AM', 'invalid_class'],
    [`00124,Ada,${'a'.repeat(81)}`, 'class_name_too_long'],
  ])('reports %s as %s and reads the next row', (line, code) => {
    expect(listRows(`${HEADER}${line}\n00123,Işıl Kurgu,9-B`)).toEqual([`2:${code}`, ROW]);
  });

  it('reads the rows between two stray quotes', () => {
    const content = 'number,name,class,notes\n00122,Ada,9-B,"\n00123,Işıl Kurgu,9-B,\n00124,Efe,9-B,"';
    expect(listRows(content)).toEqual(['2:unclosed_quote', ROW, '4:unclosed_quote']);
  });

  it('reports an unquoted comma that displaces only an empty cell', () => {
    const content = 'number,name,class,notes\n00123,Işıl Kurgu,9-B,\n00124,Kurgu, Ada,9-B,';
    expect(listRows(content)).toEqual([ROW, '3:too_many_cells']);
  });

  it('reports a row with another delimiter directly above a repeated header', () => {
    expect(listRows(`${HEADER}00124;Ada;9-B\n${HEADER}00123,Işıl Kurgu,9-B`)).toEqual([
      '2:too_few_cells',
      ROW,
    ]);
  });

  it('counts empty lines and the lines inside a cell', () => {
    expect(listRows(`${HEADER}00123,"Işıl\r\nKurgu",9-B\r\n\r\nx,Ada,9-B`)).toEqual([
      ROW,
      '5:invalid_number',
    ]);
  });
});

describe('file errors', () => {
  it.each(['', '\ufeff', ' \n;;;\n', HEADER])('refuses %j as empty', (content) => {
    expect(parseFile(content).fileError).toEqual({ code: 'empty_file' });
  });

  it.each([
    ['number,class\n00123,9-B', ['name']],
    ['number;name\n00123;Ada', ['class']],
    ['00123,Ada,9-B', ['number', 'name', 'class']],
    ['No,Name,Class\n1,Ada,9-B\n2,Efe,9-B', ['number']],
  ])('names the columns that %j lacks', (content, columns) => {
    expect(parseFile(content).fileError).toEqual({ code: 'missing_column', columns });
  });

  it('does not name the class column when requiresClassColumn is false', () => {
    expect(parseFile('name\nAda', false).fileError).toEqual({ code: 'missing_column', columns: ['number'] });
  });

  it('refuses UTF-16', () => {
    expect(parseFile(Buffer.from(HEADER, 'utf16le')).fileError).toEqual({ code: 'unsupported_format' });
  });

  it('accepts 5,000 rows followed by over 1 MB of empty rows', () => {
    const content = HEADER + createRows(5000) + `${','.repeat(99)}\n`.repeat(11_000);
    expect(parseFile(content).roster.rows).toHaveLength(5000);
  });

  it.each([5001, 90_000])('refuses %d rows', (rowCount) => {
    expect(parseFile(HEADER + createRows(rowCount)).fileError).toEqual({
      code: 'too_many_rows',
      maxRowCount: 5000,
    });
  });

  it('refuses more than 5 MB', () => {
    const bytes = new Uint8Array(5 * 1024 * 1024 + 1);
    expect(parseFile(bytes).fileError).toEqual({ code: 'file_too_large', maxMegabytes: 5 });
  });
});
