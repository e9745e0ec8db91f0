// Timestamps are milliseconds since the Unix epoch. Booleans are 0 or 1.
export const INITIAL_SCHEMA = `
CREATE TABLE schools (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;

CREATE TABLE classes (
  id TEXT PRIMARY KEY,
  school_id TEXT NOT NULL REFERENCES schools ON DELETE CASCADE,
  name TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  UNIQUE (school_id, name)
) STRICT;

CREATE TABLE students (
  id TEXT PRIMARY KEY,
  school_id TEXT NOT NULL REFERENCES schools ON DELETE CASCADE,
  class_id TEXT NOT NULL REFERENCES classes ON DELETE CASCADE,
  number TEXT NOT NULL CHECK (number GLOB '[0-9][0-9][0-9][0-9][0-9]' AND number <> '00000'),
  name TEXT NOT NULL,
  UNIQUE (school_id, number)
) STRICT;
CREATE INDEX students_by_class ON students (class_id, number);

CREATE TABLE tests (
  id TEXT PRIMARY KEY,
  school_id TEXT NOT NULL REFERENCES schools ON DELETE CASCADE,
  name TEXT NOT NULL,
  date TEXT NOT NULL CHECK (date IS date(date)),
  question_count INTEGER NOT NULL,
  option_count INTEGER NOT NULL,
  used_question_count INTEGER NOT NULL CHECK (used_question_count BETWEEN 1 AND question_count),
  point_per_question REAL NOT NULL CHECK (point_per_question > 0),
  penalty_rule TEXT NOT NULL CHECK (penalty_rule IN ('none', 'quarter', 'third')),
  state TEXT NOT NULL CHECK (state IN ('draft', 'ready')),
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX tests_by_school ON tests (school_id);
CREATE INDEX tests_by_date ON tests (date, created_at);

CREATE TABLE test_classes (
  test_id TEXT NOT NULL REFERENCES tests ON DELETE CASCADE,
  class_id TEXT NOT NULL REFERENCES classes ON DELETE CASCADE,
  PRIMARY KEY (test_id, class_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX test_classes_by_class ON test_classes (class_id);

-- One row per group that the test uses. answers is a JSON AnswerKey.
CREATE TABLE answer_keys (
  test_id TEXT NOT NULL REFERENCES tests ON DELETE CASCADE,
  group_letter TEXT NOT NULL CHECK (group_letter IN ('A', 'B', 'C', 'D')),
  answers TEXT NOT NULL,
  PRIMARY KEY (test_id, group_letter)
) STRICT, WITHOUT ROWID;

-- Has rows for a test only while the test has results. class_id is the class in which the student took the test.
-- is_late marks a student who joined the class afterwards, and takes part only through a result.
CREATE TABLE stored_participants (
  test_id TEXT NOT NULL REFERENCES tests ON DELETE CASCADE,
  student_id TEXT NOT NULL REFERENCES students ON DELETE CASCADE,
  class_id TEXT REFERENCES classes ON DELETE SET NULL,
  is_late INTEGER NOT NULL,
  PRIMARY KEY (test_id, student_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX stored_participants_by_student ON stored_participants (student_id);
CREATE INDEX stored_participants_by_class ON stored_participants (class_id);

-- uncertain_questions is a JSON array. The five score columns are NULL while group_letter is NULL.
CREATE TABLE results (
  id TEXT PRIMARY KEY,
  test_id TEXT NOT NULL REFERENCES tests ON DELETE CASCADE,
  student_id TEXT REFERENCES students ON DELETE CASCADE,
  status TEXT NOT NULL CHECK (status IN ('active', 'superseded', 'disputed')),
  raw_number TEXT NOT NULL,
  marked_group TEXT NOT NULL,
  group_letter TEXT,
  is_group_confirmed INTEGER NOT NULL,
  answers TEXT NOT NULL,
  uncertain_questions TEXT NOT NULL,
  scanned_at INTEGER NOT NULL,
  is_edited INTEGER NOT NULL,
  correct_count INTEGER,
  wrong_count INTEGER,
  blank_count INTEGER,
  net_thousandths INTEGER,
  score_hundredths INTEGER CHECK (score_hundredths BETWEEN 0 AND 10000),
  is_provisional INTEGER NOT NULL DEFAULT 0,
  suggested_group TEXT,
  flag_count INTEGER NOT NULL DEFAULT 0,
  review_item_count INTEGER NOT NULL GENERATED ALWAYS AS (
    CASE status WHEN 'active' THEN flag_count WHEN 'disputed' THEN 1 ELSE 0 END
  ) STORED
) STRICT;
CREATE UNIQUE INDEX results_one_active ON results (test_id, student_id) WHERE status = 'active';
CREATE INDEX results_by_test ON results (test_id, status, student_id, score_hundredths);
CREATE INDEX results_by_student ON results (student_id, test_id, status, score_hundredths);
CREATE INDEX results_to_review ON results (test_id, review_item_count) WHERE review_item_count > 0;

CREATE TRIGGER release_participants AFTER DELETE ON results
WHEN NOT EXISTS (SELECT 1 FROM results WHERE test_id = OLD.test_id)
BEGIN
  DELETE FROM stored_participants WHERE test_id = OLD.test_id;
END;

-- Either result of an open dispute can be a classmate's, so both outlive the student. Each gains the
-- unknown student's flag, as in gradeSheet.
CREATE TRIGGER release_disputed_results BEFORE DELETE ON students
BEGIN
  UPDATE results SET student_id = NULL, status = 'active', flag_count = flag_count + 1
  WHERE student_id = OLD.id AND status <> 'superseded'
    AND test_id IN (SELECT test_id FROM results WHERE student_id = OLD.id AND status = 'disputed');
END;

-- Who takes each test: its classes' students until the first result, and the stored list from then on.
CREATE VIEW participants AS
  SELECT test_id, student_id, class_id FROM stored_participants
  UNION ALL
  SELECT test_classes.test_id, students.id, students.class_id
  FROM test_classes JOIN students USING (class_id)
  WHERE NOT EXISTS (SELECT 1 FROM results WHERE results.test_id = test_classes.test_id);

CREATE TABLE result_pictures (
  key TEXT PRIMARY KEY,
  result_id TEXT NOT NULL REFERENCES results ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('sheet', 'identity', 'question')),
  question_number INTEGER
) STRICT;
CREATE INDEX result_pictures_by_result ON result_pictures (result_id);

-- MediaStore keys whose files are to be removed after the commit.
CREATE TABLE discarded_pictures (key TEXT PRIMARY KEY) STRICT;

CREATE TRIGGER discard_picture AFTER DELETE ON result_pictures
BEGIN
  INSERT OR IGNORE INTO discarded_pictures (key) VALUES (OLD.key);
END;

-- key is the MediaStore key of a form PDF.
CREATE TABLE stored_forms (
  key TEXT PRIMARY KEY,
  stored_at INTEGER NOT NULL
) STRICT;

-- value is JSON.
CREATE TABLE settings (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT;

-- The store's last answer. It is apart from settings, so that no setting or backup can carry it.
CREATE TABLE owned_products (id TEXT PRIMARY KEY) STRICT;

CREATE TABLE feedback_items (
  id TEXT PRIMARY KEY,
  message TEXT NOT NULL,
  category TEXT CHECK (category IN ('bug', 'idea', 'other')),
  created_at INTEGER NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('queued', 'sent', 'failed')),
  failure_reason TEXT
) STRICT;
`;
