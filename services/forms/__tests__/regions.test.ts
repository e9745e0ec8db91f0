import { CORNER_MARKERS } from '@/services/forms/geometry';
import { getQuestionRegion, SHEET_REGION_MM } from '@/services/forms/regions';
import { FORM_TEMPLATES, getTemplate } from '@/services/forms/templates';

function containsPoint({ x, y, width, height }, point, margin) {
  return Math.min(point.x - x, point.y - y, x + width - point.x, y + height - point.y) >= margin;
}

describe('getQuestionRegion', () => {
  it.each(FORM_TEMPLATES)("contains its own row's bubbles and no others on $id", (template) => {
    template.questionRows.forEach((row, questionIndex) => {
      const region = getQuestionRegion(template, questionIndex + 1);

      expect(template.questionRows.flat().filter((bubble) => containsPoint(region, bubble, -2.3))).toEqual(
        row,
      );
      expect(row.filter((bubble) => containsPoint(region, bubble, 2.3))).toEqual(row);
    });
  });

  it.each([0, 21])('refuses questionNumber %i on a form of 20 questions', (questionNumber) => {
    expect(() => getQuestionRegion(getTemplate('q20-o4'), questionNumber)).toThrow('expected 1 to 20');
  });
});

describe('SHEET_REGION_MM', () => {
  it('contains the whole of each corner marker', () => {
    expect(CORNER_MARKERS.filter((center) => containsPoint(SHEET_REGION_MM, center, 3.5))).toHaveLength(4);
  });
});
