import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import type { PlannedClass } from '@/types/rosterImport';

interface PlannedClassCardProps {
  plannedClass: PlannedClass;
  onRename(): void;
}

export function PlannedClassCard({ plannedClass, onRename }: PlannedClassCardProps): ReactElement {
  const { t } = useLocale();
  const { name, sourceName, classId, studentCount, isMerged } = plannedClass;
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Row isWrapping style={styles.title}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          {classId === null ? (
            <Badge label={t('rosterImport.preview.classStatus.new')} tone="success" />
          ) : (
            <Badge label={t('rosterImport.preview.classStatus.existing')} />
          )}
          {isMerged && (
            <Badge
              label={t('rosterImport.preview.classStatus.merged')}
              tone="warning"
              icon="git-merge-outline"
            />
          )}
        </Row>
        <Text variant="metadata" color="textSecondary">
          {t('common.studentCount', { count: studentCount })}
          {name !== sourceName && ` · ${t('rosterImport.preview.sourceName', { name: sourceName })}`}
        </Text>
      </View>
      <IconButton
        icon="create-outline"
        color="primary"
        label={t('rosterImport.preview.renameClass', { name: sourceName })}
        onPress={onRename}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 10,
    paddingRight: SPACING.small,
  },
  texts: { flex: 1, gap: 2 },
  title: { rowGap: 2 },
  name: { flexShrink: 1 },
});
