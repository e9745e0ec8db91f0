import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { hasClasses, listReadyTests } from '@/services/scan/scanQueries';
import type { Test } from '@/types/tests';

import { TestPicker } from './TestPicker';

interface ScanGuidanceProps {
  /** null when there is no test, or the selected one was deleted. */
  draft: Test | null;
  onSelectTest(testId: string): void;
}

/** The Scan screen without a ready test: it names the next step. */
export function ScanGuidance({ draft, onSelectTest }: ScanGuidanceProps): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useLocale();
  const hasReadyTest = useQuery(listReadyTests).length > 0;
  const canCreateTest = useQuery(hasClasses);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const chooseTest = { label: t('scan.chooseTest'), onPress: () => setIsPickerOpen(true) };

  function renderNextStep(): ReactElement {
    if (draft) {
      return (
        <EmptyState
          icon="key-outline"
          title={t('scan.guidance.draft.title')}
          message={t('scan.guidance.draft.message', { name: draft.name })}
          action={{
            label: t('scan.guidance.draft.action'),
            onPress: () => navigation.navigate('AnswerKey', { testId: draft.id }),
          }}
        >
          {hasReadyTest && <Button {...chooseTest} variant="plain" />}
        </EmptyState>
      );
    }
    if (hasReadyTest) {
      return (
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title={t('scan.guidance.deleted.title')}
          message={t('scan.guidance.deleted.message')}
          action={chooseTest}
        />
      );
    }
    const step = canCreateTest ? 'noTest' : 'noClass';
    return (
      <EmptyState
        icon={canCreateTest ? 'document-text-outline' : 'people-outline'}
        title={t(`scan.guidance.${step}.title`)}
        message={t(`scan.guidance.${step}.message`)}
        action={{
          label: t(`scan.guidance.${step}.action`),
          onPress: () =>
            canCreateTest ? navigation.replace('TestEdit', {}) : navigation.popTo('Tabs', { screen: 'Home' }),
        }}
      />
    );
  }

  return (
    <Screen title={t('scan.title')}>
      <ScrollContent>{renderNextStep()}</ScrollContent>
      {isPickerOpen && (
        <TestPicker selectedTestId={null} onSelect={onSelectTest} onClose={() => setIsPickerOpen(false)} />
      )}
    </Screen>
  );
}
