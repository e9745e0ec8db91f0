import { type ReactElement, type ReactNode, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { type ExportFailure, getExportFailure } from '@/services/export/errors';

interface ExportSheetProps {
  /** Describes the workbook and offers its options. */
  children: ReactNode;
  reviewItemCount: number;
  onReview(): void;
  onExport(): Promise<void>;
  onClose(): void;
}

/**
 * Confirms an export, and says why one failed. It stays open under the share sheet, because iOS cannot present
 * that sheet from a modal that is closing.
 */
export function ExportSheet({
  children,
  reviewItemCount,
  onReview,
  onExport,
  onClose,
}: ExportSheetProps): ReactElement {
  const { t } = useLocale();
  const [failure, setFailure] = useState<ExportFailure | null>(null);
  const hasReviewItems = reviewItemCount > 0;

  const share = useAction(async () => {
    setFailure(null);
    try {
      await onExport();
      onClose();
    } catch (error) {
      setFailure(getExportFailure(error));
      AccessibilityInfo.announceForAccessibility(t('statistics.exportSheet.failed'));
    }
  });

  function openReview(): void {
    onClose();
    onReview();
  }

  return (
    <BottomSheet title={t('statistics.exportSheet.title')} onClose={onClose}>
      {children}
      {failure && (
        <Notice
          tone="danger"
          title={t('statistics.exportSheet.failed')}
          message={t(`statistics.exportSheet.failure.${failure}`)}
        />
      )}
      {hasReviewItems && !failure && (
        <Notice
          tone="warning"
          icon="flag"
          title={t('statistics.exportSheet.reviewTitle', { count: reviewItemCount })}
          message={t('statistics.exportSheet.reviewMessage')}
          action={{ label: t('statistics.exportSheet.reviewFirst'), onPress: openReview }}
        />
      )}
      <Button
        label={t(hasReviewItems ? 'statistics.exportSheet.shareAnyway' : 'statistics.exportSheet.share')}
        icon="share-outline"
        isBusy={share.isBusy}
        onPress={share.run}
      />
    </BottomSheet>
  );
}
