export const STUDENT_NUMBER_LENGTH = 5;
/** Applies to the names of schools, classes, students and tests. */
export const MAX_NAME_LENGTH = 80;
