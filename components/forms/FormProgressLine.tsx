import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BusyLine } from '@/components/ui/BusyLine';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { FormProgress } from '@/hooks/useBlankForm';
import { useLocale } from '@/hooks/useLocale';

export function FormProgressLine({ progress }: { progress: FormProgress }): ReactElement {
  const { t, formatPercent } = useLocale();
  if (progress.step === 'creating') return <BusyLine label={t('forms.creating')} />;
  return (
    <View style={styles.download}>
      <Text variant="metadataStrong" color="primary" isTabular>
        {t('forms.downloading', { percent: formatPercent(progress.ratio) })}
      </Text>
      <ProgressBar ratio={progress.ratio} />
    </View>
  );
}

const styles = StyleSheet.create({
  download: { gap: 4, width: '100%', maxWidth: 220 },
});
