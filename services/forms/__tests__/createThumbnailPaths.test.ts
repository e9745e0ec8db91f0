import { createThumbnailPaths } from '../createThumbnailPaths';
import { FORM_TEMPLATES } from '../templates';

test.each(FORM_TEMPLATES)('the thumbnail of $id outlines each answer bubble', (template) => {
  const { outlines } = createThumbnailPaths(template, 'en');
  const missingBubbles = template.questionRows
    .flat()
    .filter(({ x, y }) => !outlines.includes(`M${(x - 2.3).toFixed(1)} ${y}a2.3 2.3`));
  expect(missingBubbles).toEqual([]);
});
