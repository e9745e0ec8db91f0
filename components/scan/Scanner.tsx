import { type ReactElement, useState } from 'react';

import { DefaultPenaltySetting } from '@/components/settings/DefaultPenaltySetting';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Dialog } from '@/components/ui/Dialog';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocale } from '@/hooks/useLocale';
import { useScanSession } from '@/hooks/useScanSession';
import { useSettings } from '@/hooks/useSettings';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { Test } from '@/types/tests';

import { CameraControl } from './CameraControl';
import { PendingDialog } from './PendingDialog';
import { ReadingSettings } from './ReadingSettings';
import { ScanHeader } from './ScanHeader';
import { ScanResults } from './ScanResults';
import { Shutter } from './Shutter';
import { TestPicker } from './TestPicker';
import { UnsavedCard } from './UnsavedCard';
import { Viewfinder } from './Viewfinder';

interface ScannerProps {
  /** A ready test. */
  test: Test;
  onSelectTest(testId: string): void;
}

/** Reads and saves the sheets of test. */
export function Scanner({ test, onSelectTest }: ScannerProps): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useLocale();
  const [{ autoRead }, changeSettings] = useSettings();
  const [{ status, card, pending }, session] = useScanSession();
  const [openMenu, setOpenMenu] = useState<'tests' | 'settings' | null>(null);
  const failure = pending?.stage === 'storageFull' || pending?.stage === 'saveFailed' ? pending.stage : null;
  const guard = useDiscardGuard(failure !== null);
  const closeMenu = (): void => setOpenMenu(null);

  return (
    <>
      <Viewfinder
        status={status}
        header={<ScanHeader testId={test.id} onSwitchTest={() => setOpenMenu('tests')} />}
        controls={{
          leading: (
            <CameraControl
              icon="scan"
              label={t('scan.reading.autoRead')}
              isOn={autoRead}
              onPress={() => changeSettings({ autoRead: !autoRead })}
            />
          ),
          center: (
            <Shutter isAutoRead={autoRead} isDisabled={failure !== null} onPress={session.pressShutter} />
          ),
          trailing: (
            <CameraControl
              icon="options"
              label={t('scan.settings')}
              onPress={() => setOpenMenu('settings')}
            />
          ),
        }}
        alternative={{
          label: t('scan.camera.enterByHand'),
          onPress: () => navigation.navigate('ManualEntry', { testId: test.id }),
        }}
        onFrame={(frame) =>
          session.processFrame(frame, { test, isAutoRead: autoRead, isPaused: openMenu !== null })
        }
        onStart={session.restart}
        onClose={() => navigation.isFocused() && navigation.goBack()}
      >
        {pending && failure ? (
          <UnsavedCard
            summary={pending.summary}
            failure={failure}
            onRetry={session.acceptPending}
            onDiscard={session.discardPending}
          />
        ) : (
          <ScanResults testId={test.id} card={card} onUndo={session.undo} />
        )}
      </Viewfinder>
      {openMenu === 'tests' && (
        <TestPicker selectedTestId={test.id} onSelect={onSelectTest} onClose={closeMenu} />
      )}
      {openMenu === 'settings' && (
        <BottomSheet title={t('scan.settingsTitle')} onClose={closeMenu}>
          <ReadingSettings />
          <DefaultPenaltySetting />
        </BottomSheet>
      )}
      <PendingDialog pending={pending} onAccept={session.acceptPending} onDiscard={session.discardPending} />
      {guard.isAsking && (
        <Dialog
          title={t('scan.leave.title')}
          message={t('scan.leave.message')}
          actions={[{ label: t('scan.leave.confirm'), variant: 'danger', onPress: guard.discard }]}
          cancelLabel={t('scan.leave.cancel')}
          onCancel={guard.keepEditing}
        />
      )}
    </>
  );
}
