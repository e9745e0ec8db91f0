import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { TaskName } from '@/hooks/useBackupTasks';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';

const ICONS: Record<TaskName, IconName> = {
  writing: 'archive-outline',
  verifying: 'search-outline',
  restoring: 'download-outline',
};

interface TaskProgressProps {
  taskName: TaskName;
  ratio: number;
  onCancel(): void;
}

export function TaskProgress({ taskName, ratio, onCancel }: TaskProgressProps): ReactElement {
  const { t, formatPercent } = useLocale();
  const { colors } = useTheme();
  const title = t(`backup.progress.${taskName}`);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <EmptyState icon={ICONS[taskName]} title={title} message={t('backup.progress.keepOpen')}>
      <View style={styles.progress}>
        <ProgressBar ratio={ratio} height={8} accessibilityLabel={title} />
        <Row aria-hidden style={styles.figure}>
          {/* The system animates it, also while the final commit holds the JavaScript thread. */}
          <ActivityIndicator color={colors.primary} />
          <Text variant="label" isTabular>
            {formatPercent(ratio)}
          </Text>
        </Row>
      </View>
      <Button label={t('common.cancel')} variant="plain" onPress={onCancel} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.medium },
  figure: { justifyContent: 'center' },
});
