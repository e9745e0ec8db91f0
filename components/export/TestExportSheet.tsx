import { type ReactElement, useState } from 'react';

import { ActionRow } from '@/components/ui/ActionRow';
import { RowContent } from '@/components/ui/RowContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppContext } from '@/hooks/useAppContext';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { exportTest } from '@/services/export/exportWorkbooks';
import { isSupporter } from '@/services/supporter/isSupporter';

import { ExportSheet } from './ExportSheet';

interface TestExportSheetProps {
  testId: string;
  /** null exports all of the test's classes. */
  classId: string | null;
  /** The exported classes, as one line of text. */
  classNames: string;
  reviewItemCount: number;
  onClose(): void;
}

export function TestExportSheet({
  testId,
  classId,
  classNames,
  reviewItemCount,
  onClose,
}: TestExportSheetProps): ReactElement {
  const context = useAppContext();
  const navigation = useStackNavigation();
  const { t, language } = useLocale();
  const canIncludeAnswers = useQuery(isSupporter);
  const [isAnswersSwitchOn, setIsAnswersSwitchOn] = useState(true);
  const includesAnswers = canIncludeAnswers && isAnswersSwitchOn;

  function openDonate(): void {
    onClose();
    navigation.navigate('Donate');
  }

  return (
    <ExportSheet
      reviewItemCount={reviewItemCount}
      onReview={() => navigation.navigate('Review', { testId })}
      onExport={() => exportTest(context, testId, { classId, includesAnswers, language })}
      onClose={onClose}
    >
      <RowGroup>
        <RowContent
          icon="podium-outline"
          title={t('statistics.exportSheet.testContents')}
          detail={classNames}
        />
        {canIncludeAnswers ? (
          <SwitchRow
            icon="grid-outline"
            title={t('statistics.exportSheet.answerSheets')}
            detail={t('statistics.exportSheet.answerSheetsDetail')}
            isOn={isAnswersSwitchOn}
            onChange={setIsAnswersSwitchOn}
          />
        ) : (
          <ActionRow
            icon="lock-closed-outline"
            title={t('statistics.exportSheet.answerSheets')}
            detail={t('statistics.exportSheet.answerSheetsLocked')}
            onPress={openDonate}
          />
        )}
      </RowGroup>
    </ExportSheet>
  );
}
