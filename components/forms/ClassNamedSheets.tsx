import { type ReactElement, useState } from 'react';

import { ActionRow } from '@/components/ui/ActionRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { listClassSheetStudents } from '@/services/forms/sheetStudents';
import { listClasses } from '@/services/roster/classes';
import { listSchools } from '@/services/roster/schools';

import { ClassPickerSheet } from './ClassPickerSheet';
import { NamedSheetsCard, type SheetLayout } from './NamedSheetsCard';
import { NoStudentsNotice } from './NoStudentsNotice';

function SelectedClassSheets({ classId, ...layout }: SheetLayout & { classId: string }): ReactElement {
  const students = useQuery(listClassSheetStudents, classId);
  if (students.length === 0) return <NoStudentsNotice classId={classId} />;
  return <NamedSheetsCard {...layout} students={students} />;
}

export function ClassNamedSheets(layout: SheetLayout): ReactElement {
  const { t } = useLocale();
  const navigation = useStackNavigation();
  const schools = useQuery(listSchools);
  const classes = useQuery(listClasses);
  const [pickedClassId, setPickedClassId] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (classes.length === 0) {
    return (
      <Notice
        icon="people-outline"
        title={t('forms.named.noClasses')}
        message={t('forms.named.noClassesDetail')}
        action={{
          label: t('forms.named.goHome'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
        }}
      />
    );
  }

  const selectedClass = classes.length === 1 ? classes[0] : classes.find(({ id }) => id === pickedClassId);
  return (
    <>
      <RowGroup>
        <ActionRow
          icon="people-outline"
          title={selectedClass?.name ?? t('forms.named.chooseClass')}
          detail={schools.find(({ id }) => id === selectedClass?.schoolId)?.name}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      {selectedClass && <SelectedClassSheets {...layout} classId={selectedClass.id} />}
      {isPickerOpen && (
        <ClassPickerSheet
          schools={schools}
          classes={classes}
          selectedClassId={selectedClass?.id}
          onSelect={(classId) => {
            setPickedClassId(classId);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
