import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Disc } from '@/components/ui/Disc';
import type { IconName } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { getTemplateId } from '@/services/forms/templates';
import { type Guidance, GUIDANCE_STEP_COUNT, GUIDANCE_STEP_NUMBERS } from '@/services/home/guidance';

const STEP_ICONS: Record<Guidance['step'], IconName> = {
  addSchool: 'school-outline',
  addClass: 'easel-outline',
  addStudents: 'people-outline',
  createTest: 'document-text-outline',
  finishKey: 'key-outline',
  printAndScan: 'print-outline',
};

export function GuidanceCard({ guidance }: { guidance: Guidance }): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useLocale();
  const { step } = guidance;
  const stepNumber = GUIDANCE_STEP_NUMBERS[step];

  function openStep(): void {
    switch (guidance.step) {
      case 'addSchool':
        return navigation.navigate('SchoolEdit', {});
      case 'addClass':
        return navigation.navigate('ClassEdit', { schoolId: guidance.schoolId });
      case 'addStudents':
        return navigation.navigate('ClassDetail', { classId: guidance.classId });
      case 'createTest':
        return navigation.navigate('TestEdit', { classId: guidance.classId });
      case 'finishKey':
        return navigation.navigate('AnswerKey', { testId: guidance.test.id });
      case 'printAndScan': {
        const { id: testId, questionCount, optionCount } = guidance.test;
        return navigation.navigate('FormDetail', {
          templateId: getTemplateId(questionCount, optionCount),
          testId,
        });
      }
    }
  }

  return (
    <Card>
      <Row style={styles.heading}>
        <Disc icon={STEP_ICONS[step]} />
        <View style={styles.fill}>
          <Text variant="metadataStrong" color="primary">
            {t('home.stepProgress', { number: stepNumber, total: GUIDANCE_STEP_COUNT })}
          </Text>
          <Text role="heading" variant="section">
            {t(`home.guidance.${step}.title`)}
          </Text>
        </View>
      </Row>
      <Row style={styles.progress}>
        {Array.from({ length: GUIDANCE_STEP_COUNT }, (_, index) => (
          <View key={index} style={styles.fill}>
            <ProgressBar ratio={index < stepNumber ? 1 : 0} height={5} />
          </View>
        ))}
      </Row>
      <Text color="textSecondary">
        {t(`home.guidance.${step}.message`, { testName: 'test' in guidance ? guidance.test.name : '' })}
      </Text>
      <Button label={t(`home.guidance.${step}.action`)} onPress={openStep} />
      {guidance.step === 'printAndScan' && (
        <Button
          label={t('home.startScanning')}
          variant="plain"
          icon="scan-outline"
          isCompact
          onPress={() => navigation.navigate('Scan', { testId: guidance.test.id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.medium },
  progress: { gap: 4 },
  fill: { flex: 1 },
});
