import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocale } from '@/hooks/useLocale';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { deleteStudent, getStudentDeletionImpact } from '@/services/roster/deletion';
import {
  createStudent,
  getStudent,
  parseStudentNumber,
  type StudentErrors,
  type StudentInput,
  updateStudent,
  validateStudent,
} from '@/services/roster/students';
import type { SchoolClass, Student } from '@/types/roster';

import { ClassField } from './ClassField';
import { DeleteButton } from './DeleteButton';
import { NumberOwnerNotice } from './NumberOwnerNotice';

interface StudentFormProps {
  schoolClass: SchoolClass;
  /** null for a new student. */
  student: Student | null;
}

export function StudentForm({ schoolClass, student }: StudentFormProps): ReactElement {
  const navigation = useStackNavigation();
  const context = useAppContext();
  const { t } = useLocale();
  const numberRef = useRef<TextInput>(null);
  const nameRef = useRef<TextInput>(null);
  const initialInput: StudentInput = student ?? { classId: schoolClass.id, number: '', name: '' };
  const [input, setInput] = useState(initialInput);
  const [errors, setErrors] = useState<StudentErrors>({});
  const [addedStudent, setAddedStudent] = useState<Student | null>(null);
  const hasChanges =
    input.number !== initialInput.number ||
    input.name !== initialInput.name ||
    input.classId !== initialInput.classId;
  const guard = useDiscardGuard(hasChanges);

  const save = useAction((nextStep: 'close' | 'addNext') => {
    // "Save and add next" on the last student leaves an empty form, with nothing more to save.
    if (nextStep === 'close' && addedStudent && !hasChanges) {
      navigation.goBack();
      return;
    }
    const inputErrors = validateStudent(context.database, input, student?.id);
    setErrors(inputErrors);
    setAddedStudent(null);
    if (inputErrors.number || inputErrors.name) {
      (inputErrors.number ? numberRef : nameRef).current?.focus();
      return;
    }

    if (student) updateStudent(context.database, student.id, input);
    else setAddedStudent(getStudent(context.database, createStudent(context, input)));

    if (nextStep === 'addNext') {
      setInput(initialInput);
      numberRef.current?.focus();
    } else {
      guard.allowLeaving();
      navigation.goBack();
    }
  });

  function changeField(field: keyof StudentInput, value: string): void {
    setInput({ ...input, [field]: value });
    setErrors({ ...errors, [field]: undefined });
  }

  return (
    <Screen
      title={t(student ? 'roster.student.editTitle' : 'roster.student.addTitle')}
      subtitle={schoolClass.name}
      footer={
        <Row isStretched>
          {!student && (
            <Button
              label={t('roster.student.saveAndAddNext')}
              variant="secondary"
              isBusy={save.isBusy}
              onPress={() => save.run('addNext')}
              style={styles.addNextButton}
            />
          )}
          <Button
            label={t('common.save')}
            isBusy={save.isBusy}
            onPress={() => save.run('close')}
            style={styles.saveButton}
          />
        </Row>
      }
    >
      <ScrollContent>
        <TextField
          ref={numberRef}
          label={t('roster.student.numberLabel')}
          hint={t('roster.student.numberHint')}
          error={errors.number && t(`validation.${errors.number}`)}
          value={input.number}
          onChangeText={(text) => changeField('number', text)}
          autoFocus={!student}
          inputMode="numeric"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => nameRef.current?.focus()}
        />
        {errors.number === 'numberUsed' && (
          <NumberOwnerNotice schoolId={schoolClass.schoolId} number={parseStudentNumber(input.number)} />
        )}
        <TextField
          ref={nameRef}
          label={t('roster.student.nameLabel')}
          error={errors.name && t(`validation.${errors.name}`)}
          value={input.name}
          onChangeText={(text) => changeField('name', text)}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint={student ? 'done' : 'next'}
          submitBehavior="submit"
          onSubmitEditing={() => save.run(student ? 'close' : 'addNext')}
        />
        {addedStudent && (
          <Notice
            isAnnounced
            tone="success"
            title={t('roster.student.added', { number: addedStudent.number, name: addedStudent.name })}
          />
        )}
        {student && (
          <>
            <ClassField
              schoolId={student.schoolId}
              classId={input.classId}
              hint={input.classId === student.classId ? undefined : t('roster.student.moveHint')}
              onChange={(classId) => changeField('classId', classId)}
            />
            <DeleteButton
              label={t('roster.student.delete')}
              record={student}
              getImpact={getStudentDeletionImpact}
              deleteRecord={deleteStudent}
            />
          </>
        )}
      </ScrollContent>
      <DiscardDialog guard={guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  addNextButton: { flexGrow: 1, flexShrink: 1 },
  saveButton: { flexGrow: 1 },
});
