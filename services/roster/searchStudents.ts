import type { Student } from '@/types/roster';

import { foldForSearch } from './names';

/** Returns a search that keeps the students whose number or name contains every word of the query. */
export function createStudentSearch<Item extends Pick<Student, 'number' | 'name'>>(
  students: Item[],
): (query: string) => Item[] {
  let searchTexts: string[] | undefined;
  return (query) => {
    const words = foldForSearch(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return students;
    const texts = (searchTexts ??= students.map(({ number, name }) => foldForSearch(`${number} ${name}`)));
    return students.filter((_, index) => words.every((word) => texts[index].includes(word)));
  };
}
