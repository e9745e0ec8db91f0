import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { writeFormsWebsite } from '@/scripts/formsWebsite/writeFormsWebsite';

const TEMPLATE_IDS = ['q20-o4', 'q20-o5', 'q25-o4', 'q25-o5', 'q40-o4', 'q40-o5'];

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'fourmark-forms-'));

function listExpectedPdfs(language) {
  return TEMPLATE_IDS.flatMap((id) => [`${id}-v1-${language}.pdf`, `${id}-v1-${language}-2up.pdf`]);
}

beforeAll(() => writeFormsWebsite(outputDirectory));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('writeFormsWebsite', () => {
  it('writes two PDFs per template and language, and one page per language', () => {
    const expectedFiles = ['index.html', 'tr.html', ...listExpectedPdfs('en'), ...listExpectedPdfs('tr')];

    expect(readdirSync(outputDirectory).sort()).toEqual(expectedFiles.sort());
  });

  it.each([
    ['index.html', 'en', 'tr.html'],
    ['tr.html', 'tr', 'index.html'],
  ])('%s references only the %s PDFs and %s', (pageFileName, language, otherPageFileName) => {
    const html = readFileSync(path.join(outputDirectory, pageFileName), 'utf8');

    const references = [...html.matchAll(/(?:href="|src="|url\()([^")]+)/g)].map(([, target]) => target);

    expect(references).toEqual([otherPageFileName, ...listExpectedPdfs(language)]);
  });
});
