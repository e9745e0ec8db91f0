import { type ReactElement, useState } from 'react';

import { FormCard } from '@/components/forms/FormCard';
import { FormsPerPageTiles } from '@/components/forms/FormsPerPageTiles';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { useMissingFormCleanup } from '@/hooks/useMissingFormCleanup';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { FORM_TEMPLATES } from '@/services/forms/templates';
import type { FormsPerPage } from '@/types/forms';

export function FormsScreen(): ReactElement {
  const { t } = useLocale();
  const navigation = useStackNavigation();
  const [formsPerPage, setFormsPerPage] = useState<FormsPerPage>(1);
  useMissingFormCleanup();
  return (
    <Screen title={t('common.tabs.Forms')}>
      <ScrollContent>
        <Text color="textSecondary">{t('forms.introduction')}</Text>
        <FormsPerPageTiles formsPerPage={formsPerPage} onSelect={setFormsPerPage} />
        {FORM_TEMPLATES.map((template) => (
          <FormCard
            key={`${template.id}-${formsPerPage}`}
            template={template}
            formsPerPage={formsPerPage}
            onPress={() => navigation.navigate('FormDetail', { templateId: template.id, formsPerPage })}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
