import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PenaltyField } from '@/components/tests/PenaltyField';
import { RowGroup } from '@/components/ui/RowGroup';
import { SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useSettings } from '@/hooks/useSettings';

export function DefaultPenaltySetting(): ReactElement {
  const { t } = useLocale();
  const [settings, changeSettings] = useSettings();
  return (
    <RowGroup title={t('settings.scoring')}>
      <View style={styles.field}>
        <PenaltyField
          label={t('settings.penalty')}
          hint={t('settings.penaltyHint')}
          penaltyRule={settings.penaltyRule}
          onChange={(penaltyRule) => changeSettings({ penaltyRule })}
        />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: 14, paddingVertical: SPACING.medium },
});
