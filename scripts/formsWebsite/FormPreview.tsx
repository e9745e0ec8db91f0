import type { ReactElement } from 'react';

import { PAGE_ORIGIN_MM, PAGE_SIZE_MM } from '@/services/forms/geometry';
import { layoutForm } from '@/services/forms/layoutForm';
import type { FormShape, FormTemplate } from '@/types/forms';
import type { Language } from '@/types/language';

const VIEW_BOX = [-PAGE_ORIGIN_MM.x, -PAGE_ORIGIN_MM.y, PAGE_SIZE_MM.width, PAGE_SIZE_MM.height].join(' ');

function Shape({ shape }: { shape: FormShape }): ReactElement {
  if (shape.kind === 'text') {
    const { x, y, fill, fontSize, weight, anchor, text } = shape;
    const fontWeight = weight === 'bold' ? 700 : undefined;
    return <text {...{ x, y, fill, fontSize, fontWeight, textAnchor: anchor }}>{text}</text>;
  }
  const paint = { fill: shape.fill, stroke: shape.stroke, strokeWidth: shape.strokeWidth };
  switch (shape.kind) {
    case 'rectangle': {
      const { x, y, width, height, cornerRadius } = shape;
      return <rect {...{ x, y, width, height, rx: cornerRadius }} {...paint} />;
    }
    case 'circle':
      return <circle cx={shape.x} cy={shape.y} r={shape.radius} {...paint} />;
    case 'polyline':
      return <polyline points={shape.points.map(({ x, y }) => `${x},${y}`).join(' ')} {...paint} />;
  }
}

export function FormPreview({
  template,
  language,
}: {
  template: FormTemplate;
  language: Language;
}): ReactElement {
  return (
    <svg className="preview" viewBox={VIEW_BOX} fill="none" strokeLinejoin="round" aria-hidden="true">
      {layoutForm(template, language).map((shape, index) => (
        <Shape key={index} shape={shape} />
      ))}
    </svg>
  );
}
