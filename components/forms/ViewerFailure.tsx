import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { FormSource } from '@/hooks/useBlankForm';
import type { ViewerFailureReason } from '@/hooks/useFormViewer';
import { useLocale } from '@/hooks/useLocale';

const FAILURES = {
  noConnection: {
    icon: 'cloud-offline-outline',
    title: 'common.noConnection',
    message: 'forms.downloadFailed',
  },
  storageFull: { icon: 'save-outline', title: 'common.storageFull', message: 'forms.storageFull' },
  unreadable: { icon: 'alert', title: 'forms.viewFailed', message: 'forms.viewFailedDetail' },
} as const;

interface ViewerFailureProps {
  reason: ViewerFailureReason;
  onReload(source: FormSource): void;
}

export function ViewerFailure({ reason, onReload }: ViewerFailureProps): ReactElement {
  const { t } = useLocale();
  const { icon, title, message } = FAILURES[reason];
  return (
    <ScrollContent>
      <EmptyState
        icon={icon}
        tone="warning"
        title={t(title)}
        message={t(message)}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: () => onReload('website') }}
      >
        {reason === 'noConnection' && (
          <Button variant="secondary" label={t('forms.createOnPhone')} onPress={() => onReload('phone')} />
        )}
      </EmptyState>
    </ScrollContent>
  );
}
