import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { SchoolSummary } from '@/services/home/homeOverview';

interface SchoolHeadingProps {
  school: SchoolSummary;
  /** The guidance card already offers to add the first class. */
  isGuided: boolean;
}

export function SchoolHeading({ school, isGuided }: SchoolHeadingProps): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useLocale();
  const { id: schoolId, name, classes, testCount } = school;
  const addClass = (): void => navigation.navigate('ClassEdit', { schoolId });
  return (
    <>
      <Row style={styles.heading}>
        <View style={styles.texts}>
          <Text role="heading" variant="section" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="metadata" color="textSecondary">
            {`${t('common.classCount', { count: classes.length })} · ${t('common.testCount', { count: testCount })}`}
          </Text>
        </View>
        <IconButton
          icon="create-outline"
          color="textSecondary"
          label={t('home.editSchool', { name })}
          onPress={() => navigation.navigate('SchoolEdit', { schoolId })}
        />
        <IconButton
          icon="add"
          color="primary"
          background="primaryTint"
          label={t('home.addClassTo', { name })}
          onPress={addClass}
        />
      </Row>
      {classes.length === 0 && !isGuided && (
        <Button
          label={t('home.addClass')}
          variant="secondary"
          isCompact
          onPress={addClass}
          style={styles.addButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4, paddingTop: SPACING.small, paddingBottom: 4 },
  texts: { flex: 1 },
  addButton: { marginTop: SPACING.small },
});
