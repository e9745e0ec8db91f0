export interface School {
  id: string;
  name: string;
}

export interface SchoolClass {
  id: string;
  schoolId: string;
  name: string;
}

export interface Student {
  id: string;
  schoolId: string;
  classId: string;
  /** Five digits, unique within the school. */
  number: string;
  name: string;
}
