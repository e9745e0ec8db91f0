import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { InitialsDisc } from '@/components/ui/InitialsDisc';
import { ListCard } from '@/components/ui/ListCard';
import { ListContent } from '@/components/ui/ListContent';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchField } from '@/components/ui/SearchField';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { createStudentSearch } from '@/services/roster/searchStudents';
import { listClassStudents } from '@/services/roster/students';

export function StudentList({ classId }: { classId: string }): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useLocale();
  const students = useQuery(listClassStudents, classId);
  const searchStudents = useMemo(() => createStudentSearch(students), [students]);
  const [query, setQuery] = useState('');

  const addButton: ButtonProps = {
    label: t('roster.class.addStudent'),
    icon: 'person-add-outline',
    onPress: () => navigation.navigate('StudentEdit', { classId }),
  };
  const importButton: ButtonProps = {
    label: t('roster.importCsv'),
    icon: 'download-outline',
    variant: 'secondary',
    onPress: () => navigation.navigate('ImportCsv', { classId }),
  };

  if (students.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="people-outline"
          title={t('roster.class.noStudentsTitle')}
          message={t('roster.class.noStudentsMessage')}
          action={addButton}
        >
          <Button {...importButton} />
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <ListContent
      data={searchStudents(query)}
      keyExtractor={(student) => student.id}
      renderItem={({ item: { id: studentId, name, number } }) => (
        <ListCard
          title={name}
          metadata={number}
          leading={<InitialsDisc name={name} size={40} />}
          onPress={() => navigation.navigate('StudentDetail', { studentId })}
        />
      )}
      header={
        <>
          <SearchField placeholder={t('roster.class.searchStudents')} value={query} onChangeText={setQuery} />
          {query === '' && (
            <Row isWrapping>
              <Button {...addButton} variant="secondary" isCompact style={styles.button} />
              <Button {...importButton} isCompact style={styles.button} />
            </Row>
          )}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title={t('roster.class.noMatchTitle')}
          message={t('roster.class.noMatchMessage')}
          action={{
            label: t('roster.class.showAllStudents'),
            variant: 'secondary',
            onPress: () => setQuery(''),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
