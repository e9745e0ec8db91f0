import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BackupOverview } from '@/components/backup/BackupOverview';
import { OutcomeNotice } from '@/components/backup/OutcomeNotice';
import { RestorePreview } from '@/components/backup/RestorePreview';
import { TaskProgress } from '@/components/backup/TaskProgress';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAction } from '@/hooks/useAction';
import { useBackupTasks } from '@/hooks/useBackupTasks';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { showToast } from '@/hooks/useToast';
import { countContents } from '@/services/backup/countContents';

export function BackupScreen(): ReactElement {
  const { t } = useLocale();
  const counts = useQuery(countContents);
  const tasks = useBackupTasks();
  const { progress, backup, outcome } = tasks;
  // One action for all tasks, so that no two of them run at once.
  const { run, isBusy } = useAction((task: () => Promise<void>) => task());
  const chooseFile = (): Promise<void> => run(tasks.chooseFile);
  const hasData = counts.schools > 0;

  usePreventRemove(progress !== null, () =>
    showToast({ type: 'info', title: t('backup.progress.stillWorking') }),
  );

  function renderBody(): ReactElement {
    if (progress) return <TaskProgress {...progress} onCancel={tasks.cancelTask} />;
    if (backup) return <RestorePreview manifest={backup.manifest} currentCounts={counts} />;
    if (hasData) {
      return (
        <BackupOverview
          counts={counts}
          isBusy={isBusy}
          onBackUp={() => run(() => tasks.backUp(false))}
          onChooseFile={chooseFile}
        />
      );
    }
    return (
      <EmptyState
        icon="archive-outline"
        title={t('backup.nothingToBackUp')}
        message={t('backup.nothingToBackUpDetail')}
        action={{ label: t('backup.chooseFile'), icon: 'folder-open-outline', isBusy, onPress: chooseFile }}
      />
    );
  }

  const footer = backup && !progress && (
    <>
      <Button
        label={t(hasData ? 'backup.preview.replace' : 'backup.preview.restore')}
        variant={hasData ? 'danger' : 'primary'}
        isBusy={isBusy}
        onPress={() => run(tasks.restore)}
      />
      <Button label={t('common.cancel')} variant="neutral" onPress={tasks.dismissBackup} />
    </>
  );

  return (
    <Screen title={t('backup.title')} footer={footer}>
      <ScrollContent>
        {outcome && (
          <OutcomeNotice outcome={outcome} onBackUpWithoutPictures={() => run(() => tasks.backUp(true))} />
        )}
        {renderBody()}
      </ScrollContent>
    </Screen>
  );
}
