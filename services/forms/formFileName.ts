import type { FormsPerPage, TemplateId } from '@/types/forms';
import type { Language } from '@/types/language';

import { FORM_VERSION } from './geometry';

export function getFormFileName(
  templateId: TemplateId,
  language: Language,
  formsPerPage: FormsPerPage,
): string {
  return `${templateId}-v${FORM_VERSION}-${language}${formsPerPage === 2 ? '-2up' : ''}.pdf`;
}
