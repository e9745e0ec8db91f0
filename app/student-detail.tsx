import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconLabel } from '@/components/roster/IconLabel';
import { StudentScores } from '@/components/statistics/StudentScores';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { InitialsDisc } from '@/components/ui/InitialsDisc';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useGoBackWhen } from '@/hooks/useGoBackWhen';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { getClass } from '@/services/roster/classes';
import { getStudent } from '@/services/roster/students';
import type { ScreenProps } from '@/types/navigation';

export function StudentDetailScreen({
  navigation,
  route,
}: ScreenProps<'StudentDetail'>): ReactElement | null {
  const { studentId } = route.params;
  const { t } = useLocale();
  const student = useQuery(getStudent, studentId);
  const schoolClass = useQuery(getClass, student?.classId ?? null);
  useGoBackWhen(student === null);
  if (!student || !schoolClass) return null;

  return (
    <Screen
      title={t('roster.student.title')}
      actions={
        <IconButton
          icon="create-outline"
          label={t('roster.student.editTitle')}
          onPress={() => navigation.navigate('StudentEdit', { classId: student.classId, studentId })}
        />
      }
    >
      <ScrollContent>
        <Card style={styles.card}>
          <InitialsDisc name={student.name} size={56} />
          <View style={styles.texts}>
            <Text role="heading" variant="section">
              {student.name}
            </Text>
            <Row isWrapping style={styles.details}>
              <IconLabel icon="id-card-outline" label={student.number} />
              <IconLabel icon="easel-outline" label={schoolClass.name} />
            </Row>
          </View>
        </Card>
        <StudentScores studentId={studentId} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 4 },
  details: { columnGap: SPACING.card, rowGap: 2 },
});
