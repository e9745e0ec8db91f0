import { type ReactElement, useState } from 'react';

import { SheetCapture } from '@/components/scan/SheetCapture';
import { useLocale } from '@/hooks/useLocale';
import { getTemplateId } from '@/services/forms/templates';
import type { SheetReading } from '@/types/reader';

import { ScannedKeySheet, type ScannedKeySheetProps } from './ScannedKeySheet';

/** The camera, then the confirmation. They replace each other in one render, as iOS requires of modals. */
export function KeyScanner(props: Omit<ScannedKeySheetProps, 'reading' | 'onRescan'>): ReactElement {
  const { t } = useLocale();
  const [reading, setReading] = useState<SheetReading | null>(null);
  if (reading) return <ScannedKeySheet {...props} reading={reading} onRescan={() => setReading(null)} />;
  return (
    <SheetCapture
      templateId={getTemplateId(props.definition.questionCount, props.definition.optionCount)}
      title={t('answerKey.scan.title')}
      onRead={setReading}
      onClose={props.onClose}
    />
  );
}
