import type { ReactElement } from 'react';

import { PenaltyField } from '@/components/tests/PenaltyField';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/hooks/useLocale';
import { useSettings } from '@/hooks/useSettings';

export function DefaultPenaltySetting(): ReactElement {
  const { t } = useLocale();
  const [settings, changeSettings] = useSettings();
  return (
    <Card>
      <PenaltyField
        label={t('settings.penalty')}
        hint={t('settings.penaltyHint')}
        penaltyRule={settings.penaltyRule}
        onChange={(penaltyRule) => changeSettings({ penaltyRule })}
      />
    </Card>
  );
}
