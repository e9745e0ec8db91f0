import type { ReactElement } from 'react';

import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import { useLocale } from '@/hooks/useLocale';
import type { FormsPerPage } from '@/types/forms';

const FORMS_PER_PAGE_VALUES: FormsPerPage[] = [1, 2];

interface FormsPerPageTilesProps {
  formsPerPage: FormsPerPage;
  onSelect(formsPerPage: FormsPerPage): void;
}

export function FormsPerPageTiles({ formsPerPage, onSelect }: FormsPerPageTilesProps): ReactElement {
  const { t } = useLocale();
  return (
    <ChoiceTiles
      label={t('forms.layoutLabel')}
      choices={FORMS_PER_PAGE_VALUES.map((value) => ({
        value,
        label: t(`forms.layouts.${value}up.name`),
        detail: t(`forms.layouts.${value}up.detail`),
      }))}
      selectedValue={formsPerPage}
      onSelect={onSelect}
    />
  );
}
