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

/** TrueType files of Inter 400 and Inter 700. */
export interface FormFonts {
  regular: Uint8Array;
  bold: Uint8Array;
}

/** What a named sheet prints in advance. */
export interface SheetStudent {
  number: string;
  name: string;
  className: string;
}

/** Colours are greys in `#RRGGBB` notation. A shape without `fill` or `stroke` omits that paint. */
export interface ShapePaint {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

export interface RectangleShape extends Rectangle, ShapePaint {
  kind: 'rectangle';
  cornerRadius: number;
}

export interface CircleShape extends Point, ShapePaint {
  kind: 'circle';
  radius: number;
}

export interface PolylineShape extends ShapePaint {
  kind: 'polyline';
  points: Point[];
}

/** One line of text. `y` is the baseline, and `anchor` is SVG's `text-anchor`. */
export interface TextShape extends Point {
  kind: 'text';
  text: string;
  fontSize: number;
  weight: keyof FormFonts;
  anchor: 'start' | 'middle' | 'end';
  fill: string;
  /** The renderer reduces fontSize until the text is at most this wide. */
  maxWidth?: number;
}

/** All lengths are in millimetres, in the coordinates of FormTemplate. */
export type FormShape = RectangleShape | CircleShape | PolylineShape | TextShape;
