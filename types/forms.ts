export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point {
  width: number;
  height: number;
}

export type QuestionCount = 20 | 25 | 40;
export type OptionCount = 4 | 5;
export type TemplateId = `q${QuestionCount}-o${OptionCount}`;
export type FormsPerPage = 1 | 2;

/** Positions are bubble centres, in millimetres from the centre of the top-left corner marker. */
export interface FormTemplate {
  id: TemplateId;
  /** Printed in the type code. Never reused for another layout. */
  templateNumber: number;
  questionCount: QuestionCount;
  optionCount: OptionCount;
  /** One column per digit, each with the bubbles for 0 to 9. */
  studentNumberColumns: Point[][];
  groupBubbles: Point[];
  /** One row per question, each with one bubble per option. */
  questionRows: Point[][];
}
