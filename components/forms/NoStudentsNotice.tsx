import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/hooks/useLocale';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export function NoStudentsNotice({ classId }: { classId: string }): ReactElement {
  const { t } = useLocale();
  const navigation = useStackNavigation();
  return (
    <Notice
      icon="person-add-outline"
      title={t('forms.named.noStudents')}
      message={t('forms.named.noStudentsDetail')}
      action={{
        label: t('forms.named.addStudents'),
        onPress: () => navigation.navigate('ClassDetail', { classId }),
      }}
    />
  );
}
