import expected from '@/test/fixtures/form-geometry-v1.json';

import * as geometry from '../geometry';
import { FORM_TEMPLATES } from '../templates';
import { encodeTypeCode } from '../typeCode';

const toPairs = (points) => points.map(({ x, y }) => [x, y]);

test('printed marks equal the version 1 geometry', () => {
  expect(expected).toMatchObject({
    version: geometry.FORM_VERSION,
    cornerMarkerSizeMm: geometry.CORNER_MARKER_SIZE_MM,
    cornerMarkers: toPairs(geometry.CORNER_MARKERS),
    alignmentMarkSizeMm: geometry.ALIGNMENT_MARK_SIZE_MM,
    alignmentMarks: toPairs(geometry.ALIGNMENT_MARKS),
    typeCodeCellSizeMm: geometry.TYPE_CODE_CELL_SIZE_MM,
    typeCodeCells: toPairs(geometry.TYPE_CODE_CELLS),
    bubbleDiameterMm: geometry.BUBBLE_DIAMETER_MM,
  });
});

test.each(expected.templates)('template $id equals the version 1 geometry', (expectedTemplate) => {
  const template = FORM_TEMPLATES.find(({ id }) => id === expectedTemplate.id);

  expect({
    ...template,
    typeCode: encodeTypeCode(template.templateNumber),
    questionRows: template.questionRows.map(toPairs),
    studentNumberColumns: template.studentNumberColumns.map(toPairs),
    groupBubbles: toPairs(template.groupBubbles),
  }).toEqual({
    ...expectedTemplate,
    studentNumberColumns: expected.studentNumberColumns,
    groupBubbles: expected.groupBubbles,
  });
});
