import type { Database } from '@/types/database';
import type { ResultPicture } from '@/types/results';

export const PICTURE_KEY_PREFIX = 'results/';

export function createPictureKey(createId: () => string): string {
  return `${PICTURE_KEY_PREFIX}${createId()}.jpg`;
}

export function listResultPictures(database: Database, resultId: string): ResultPicture[] {
  return database.getAll(
    `SELECT key, result_id AS resultId, kind, question_number AS questionNumber
     FROM result_pictures WHERE result_id = ?`,
    [resultId],
  );
}

/** Call it after the file is in MediaStore. */
export function recordPicture(database: Database, picture: ResultPicture): void {
  database.run('INSERT INTO result_pictures (key, result_id, kind, question_number) VALUES (?, ?, ?, ?)', [
    picture.key,
    picture.resultId,
    picture.kind,
    picture.questionNumber,
  ]);
}

/** Discards the test's review pictures whose item is resolved. An identity picture also serves a disputed result. */
export function discardResolvedPictures(database: Database, testId: string): void {
  database.run(
    `DELETE FROM result_pictures WHERE key IN (
       SELECT result_pictures.key FROM results JOIN result_pictures ON result_id = results.id
       WHERE test_id = ?1 AND CASE kind
         WHEN 'question' THEN question_number NOT IN (SELECT value FROM json_each(uncertain_questions))
         WHEN 'identity' THEN student_id IS NOT NULL
           AND student_id NOT IN (SELECT student_id FROM results WHERE test_id = ?1 AND status = 'disputed')
       END
     )`,
    [testId],
  );
}
