import { type ReactElement, useState } from 'react';

import { FileErrorNotice } from '@/components/rosterImport/FileErrorNotice';
import { ImportIntro } from '@/components/rosterImport/ImportIntro';
import { ImportPreview } from '@/components/rosterImport/ImportPreview';
import { ImportSummary } from '@/components/rosterImport/ImportSummary';
import { SchoolField } from '@/components/rosterImport/SchoolField';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { getClass } from '@/services/roster/classes';
import { listSchools } from '@/services/roster/schools';
import { readRosterFile, type RosterReadResult } from '@/services/rosterImport/readRosterFile';
import type { ScreenProps } from '@/types/navigation';
import type { RosterImportPlan } from '@/types/rosterImport';

type ChosenFile = RosterReadResult & { id: string; name: string };

export function ImportCsvScreen({ navigation, route }: ScreenProps<'ImportCsv'>): ReactElement {
  const { filePicker, createId } = useAppContext();
  const { t } = useLocale();
  const schools = useQuery(listSchools);
  const defaultClass = useQuery(getClass, route.params.classId ?? null);
  const [chosenSchoolId, setChosenSchoolId] = useState<string>();
  const [isSchoolMissing, setIsSchoolMissing] = useState(false);
  const [file, setFile] = useState<ChosenFile | null>(null);
  const [importedPlan, setImportedPlan] = useState<RosterImportPlan | null>(null);
  const givenSchoolId =
    defaultClass?.schoolId ?? route.params.schoolId ?? (schools.length === 1 ? schools[0].id : undefined);
  const school = schools.find(({ id }) => id === (givenSchoolId ?? chosenSchoolId));

  const chooseFile = useAction(async () => {
    setIsSchoolMissing(!school);
    const pickedFile = school && (await filePicker.pickFile());
    if (!pickedFile) return;
    const result = await readRosterFile(pickedFile, { requiresClassColumn: !defaultClass });
    setFile({ ...result, id: createId(), name: pickedFile.name });
  });

  if (importedPlan) return <ImportSummary plan={importedPlan} />;

  if (school && file && !file.fileError) {
    return (
      <ImportPreview
        key={file.id}
        school={school}
        defaultClassId={defaultClass?.id}
        fileName={file.name}
        roster={file.roster}
        chooseFile={chooseFile}
        onImported={setImportedPlan}
      />
    );
  }

  if (schools.length === 0) {
    return (
      <Screen title={t('roster.importCsv')}>
        <ScrollContent>
          <EmptyState
            icon="school-outline"
            title={t('rosterImport.noSchoolTitle')}
            message={t('rosterImport.noSchoolMessage')}
            action={{ label: t('home.addSchool'), onPress: () => navigation.navigate('SchoolEdit', {}) }}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('roster.importCsv')}
      subtitle={school?.name}
      footer={
        <Button
          label={t(file ? 'rosterImport.chooseAnotherFile' : 'rosterImport.chooseFile')}
          icon="folder-open-outline"
          isBusy={chooseFile.isBusy}
          onPress={chooseFile.run}
        />
      }
    >
      {/* The key scrolls back to the top, where a new file's error is. */}
      <ScrollContent key={file?.id}>
        {file?.fileError && <FileErrorNotice fileName={file.name} error={file.fileError} />}
        {!givenSchoolId && (
          <SchoolField
            schools={schools}
            schoolId={chosenSchoolId}
            error={isSchoolMissing && !school ? t('rosterImport.schoolRequired') : undefined}
            onChange={setChosenSchoolId}
          />
        )}
        <ImportIntro className={defaultClass?.name} />
      </ScrollContent>
    </Screen>
  );
}
