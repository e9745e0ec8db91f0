import type { TemplateId } from '@/types/forms';
import type { SheetReading } from '@/types/reader';

export function SheetCapture(_props: {
  templateId: TemplateId;
  title: string;
  onRead(reading: SheetReading): void;
  onClose(): void;
}): null {
  return null;
}
