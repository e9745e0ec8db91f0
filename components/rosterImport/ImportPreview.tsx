import { type ReactElement, useMemo, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Disc } from '@/components/ui/Disc';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { type Action, useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { applyRosterImport } from '@/services/rosterImport/applyRosterImport';
import { getExistingRoster } from '@/services/rosterImport/getExistingRoster';
import { planRosterImport } from '@/services/rosterImport/planRosterImport';
import type { School } from '@/types/roster';
import type { ParsedRoster, PlannedClass, RosterImportPlan } from '@/types/rosterImport';

import { PlanList } from './PlanList';
import { PlanNotices } from './PlanNotices';
import { RenameClassDialog } from './RenameClassDialog';

interface ImportPreviewProps {
  school: School;
  defaultClassId: string | undefined;
  fileName: string;
  roster: ParsedRoster;
  chooseFile: Action<[]>;
  onImported(plan: RosterImportPlan): void;
}

export function ImportPreview({
  school,
  defaultClassId,
  fileName,
  roster,
  chooseFile,
  onImported,
}: ImportPreviewProps): ReactElement {
  const context = useAppContext();
  const { t } = useLocale();
  const existingRoster = useQuery(getExistingRoster, school.id);
  const [addLeadingZeros, setAddLeadingZeros] = useState(false);
  const [classRenames, setClassRenames] = useState<Record<string, string>>({});
  const [classToRename, setClassToRename] = useState<PlannedClass | null>(null);
  const guard = useDiscardGuard(Object.keys(classRenames).length > 0);
  const plan = useMemo(
    () => planRosterImport(roster, { ...existingRoster, defaultClassId, addLeadingZeros, classRenames }),
    [roster, existingRoster, defaultClassId, addLeadingZeros, classRenames],
  );
  const changeCount = plan.rowCounts.new + plan.rowCounts.update;
  const confirm = useAction(() => {
    applyRosterImport(context, school.id, plan);
    onImported(plan);
  });

  return (
    <Screen
      title={t('roster.importCsv')}
      subtitle={school.name}
      footer={
        changeCount > 0 ? (
          <Button
            label={t('rosterImport.preview.confirm', { count: changeCount })}
            isBusy={confirm.isBusy}
            onPress={confirm.run}
          />
        ) : (
          <Button
            label={t('rosterImport.chooseAnotherFile')}
            isBusy={chooseFile.isBusy}
            onPress={chooseFile.run}
          />
        )
      }
    >
      <PlanList
        plan={plan}
        onRenameClass={setClassToRename}
        header={
          <>
            <ListCard
              title={fileName}
              metadata={t('rosterImport.preview.rowCount', { count: plan.rows.length })}
              leading={<Disc icon="document-outline" size={40} />}
              trailing={
                changeCount > 0 && (
                  <IconButton
                    icon="folder-open-outline"
                    color="primary"
                    label={t('rosterImport.chooseAnotherFile')}
                    onPress={chooseFile.run}
                  />
                )
              }
            />
            <PlanNotices
              plan={plan}
              onAddLeadingZeros={() => setAddLeadingZeros(true)}
              onUndoLeadingZeros={addLeadingZeros ? () => setAddLeadingZeros(false) : undefined}
            />
          </>
        }
      />
      {classToRename && (
        <RenameClassDialog
          currentName={classToRename.name}
          onRename={(name) => {
            setClassRenames({ ...classRenames, [classToRename.sourceName]: name });
            setClassToRename(null);
          }}
          onCancel={() => setClassToRename(null)}
        />
      )}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
