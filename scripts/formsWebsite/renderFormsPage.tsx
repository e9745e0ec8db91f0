import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { OPTION_LETTERS } from '@/constants/answers';
import { getTranslator } from '@/locales';
import { getFormFileName } from '@/services/forms/formFileName';
import { FORM_TEMPLATES } from '@/services/forms/templates';
import type { FormTemplate } from '@/types/forms';
import { type Language, LANGUAGES } from '@/types/language';

import { FormPreview } from './FormPreview';

export function getPageFileName(language: Language): string {
  return language === 'en' ? 'index.html' : `${language}.html`;
}

function Logo(): ReactElement {
  return (
    <svg viewBox="0 0 24 24" width="28" height="28" aria-hidden="true">
      <path d="M0 0h6v6H0zM18 0h6v6h-6zM18 18h6v6h-6zM0 18h6v6H0z" />
      <circle cx="12" cy="12" r="5" />
    </svg>
  );
}

function FormCard({ template, language }: { template: FormTemplate; language: Language }): ReactElement {
  const t = getTranslator(language);
  const { id, questionCount, optionCount } = template;
  const lastOption = OPTION_LETTERS[optionCount - 1];
  return (
    <li className="card">
      <FormPreview template={template} language={language} />
      <div>
        <h2>{t('printedForm.website.questionCount', { questionCount })}</h2>
        <p>{t('printedForm.website.optionCount', { optionCount, lastOption })}</p>
        <a className="button primary" href={getFormFileName(id, language, 1)}>
          {t('printedForm.website.onePerPage')}
        </a>
        <a className="button" href={getFormFileName(id, language, 2)}>
          {t('printedForm.website.twoPerPage')}
        </a>
      </div>
    </li>
  );
}

function FormsPage({ language }: { language: Language }): ReactElement {
  const t = getTranslator(language);
  return (
    <html lang={language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="description" content={t('printedForm.website.introduction')} />
        <title>{`${t('printedForm.website.title')} · ${t('printedForm.brand')}`}</title>
        <style>{readFileSync(path.join(__dirname, 'formsPage.css'), 'utf8')}</style>
      </head>
      <body>
        <header>
          <Logo />
          <strong>{t('printedForm.brand')}</strong>
          {LANGUAGES.filter((other) => other !== language).map((other) => (
            <a key={other} className="button" lang={other} href={getPageFileName(other)}>
              {getTranslator(other)('printedForm.website.languageName')}
            </a>
          ))}
        </header>
        <main>
          <h1>{t('printedForm.website.title')}</h1>
          <p>{t('printedForm.website.introduction')}</p>
          <ul>
            {FORM_TEMPLATES.map((template) => (
              <FormCard key={template.id} template={template} language={language} />
            ))}
          </ul>
          <h2>{t('printedForm.website.printingTitle')}</h2>
          <p>{t('printedForm.website.printingAdvice')}</p>
        </main>
      </body>
    </html>
  );
}

/** Returns a self-contained HTML page that links to the PDFs in its own directory. */
export function renderFormsPage(language: Language): string {
  return `<!doctype html>${renderToStaticMarkup(<FormsPage language={language} />)}`;
}
