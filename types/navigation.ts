import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { FormsPerPage, TemplateId } from './forms';
import type { AnswerKeys, Group, TestDetails } from './tests';

export type TabParamList = {
  Home: undefined;
  Tests: undefined;
  Forms: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  SchoolEdit: { schoolId?: string };
  ClassEdit: { schoolId: string; classId?: string };
  ClassDetail: { classId: string };
  StudentEdit: { classId: string; studentId?: string };
  StudentDetail: { studentId: string };
  ImportCsv: { schoolId?: string; classId?: string };

  /**
   * testId edits a test, sourceTestId duplicates one, and classId preselects a class for a new one.
   * keys holds the unsaved changes from AnswerKey.
   */
  TestEdit: { testId?: string; sourceTestId?: string; classId?: string; keys?: AnswerKeys };
  /** details and keys hold the unsaved test from TestEdit. group and questionNumber select a row. */
  AnswerKey: {
    testId?: string;
    details?: TestDetails;
    keys?: AnswerKeys;
    group?: Group;
    questionNumber?: number;
  };
  TestStatistics: { testId: string };

  Scan: { testId?: string };
  ResultDetail: { resultId: string };
  ManualEntry: { testId: string; studentId?: string };
  Review: { testId: string };

  /** With testId, the screen also offers that test's named sheets. */
  FormDetail: { templateId: TemplateId; testId?: string; formsPerPage?: FormsPerPage };
  FormViewer: { templateId: TemplateId; formsPerPage: FormsPerPage };

  Donate: undefined;
  About: undefined;
  Feedback: undefined;
  Backup: undefined;
};

export type ScreenProps<RouteName extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  RouteName
>;
