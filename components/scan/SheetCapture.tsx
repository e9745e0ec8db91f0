import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { FIXED_SHAPE_MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useAppContext } from '@/hooks/useAppContext';
import { createFrameReader } from '@/services/scan/createFrameReader';
import { playReadCues } from '@/services/scan/playReadCues';
import { createSheetTracker } from '@/services/scan/sheetTracker';
import type { TemplateId } from '@/types/forms';
import type { GrayFrame, SheetReading } from '@/types/reader';
import type { ScanStatus, TrackedFrame } from '@/types/scan';

import { Viewfinder } from './Viewfinder';

interface SheetCaptureProps {
  templateId: TemplateId;
  title: string;
  /** Called once. */
  onRead(reading: SheetReading): void;
  onClose(): void;
}

/** Fills its parent with the camera until a marked sheet of templateId is confirmed. It saves nothing. */
export function SheetCapture({ templateId, title, onRead, onClose }: SheetCaptureProps): ReactElement {
  const context = useAppContext();
  const [tracker] = useState(() => createSheetTracker(createFrameReader(context.skia), context.clock));
  const [status, setStatus] = useState<ScanStatus>('no_form');
  const hasReadRef = useRef(false);

  function processFrame(frame: GrayFrame): TrackedFrame {
    const trackedFrame = tracker.processFrame(frame, {
      templateId,
      mode: hasReadRef.current ? 'paused' : 'auto',
    });
    const reading = trackedFrame.confirmed?.capture.reading;
    if (reading) {
      hasReadRef.current = true;
      playReadCues(context, reading.uncertainQuestions.length > 0 ? 'flagged' : 'clean');
      onRead(reading);
    }
    setStatus(hasReadRef.current ? 'readOk' : trackedFrame.status);
    return trackedFrame;
  }

  return (
    <Viewfinder
      status={status}
      header={
        <Text
          role="heading"
          variant="section"
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      }
      onFrame={processFrame}
      onStart={tracker.restart}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  // The margin balances the close button.
  title: { flex: 1, marginRight: MIN_TOUCH_SIZE + SPACING.small },
});
