import { loadSampleClass } from '@/dev/sample/sampleData';
import type { Preview } from '@/scripts/preview/openPreview';
import { FORMS_URL_PATTERN, serveForms } from '@/scripts/preview/serveForms';
import type { Scenario } from '@/scripts/screenshots/scenario';
import { createClass } from '@/services/roster/classes';
import { createSchool } from '@/services/roster/schools';

const LONG_NAME = 'Şehit Öğretmen Abdurrahman Gazi Mesleki ve Teknik Anadolu Lisesi Ek Binası 11-AB';

function openFormsTab({ t, tap }: Preview): Promise<void> {
  return tap(t('common.tabs.Forms'), 'tab');
}

function tapCardAction({ t, tap }: Preview, label: string, optionCount = 4): Promise<void> {
  return tap(`${label}: ${t('common.formType', { questionCount: 20, optionCount })}`);
}

function openFirstForm({ t, getByText }: Preview): Promise<void> {
  return getByText(t('forms.questionCount', { questionCount: 20 }))
    .first()
    .click();
}

async function waitForRender({ page, t, getByText }: Preview): Promise<void> {
  await page.frameLocator('iframe').locator('canvas').waitFor();
  await getByText(t('forms.opening')).waitFor({ state: 'hidden' });
}

export const scenarios: Scenario[] = [
  {
    isDense: true,
    async run(preview, capture) {
      const { page, t, tap, getByText } = preview;
      await openFormsTab(preview);
      await capture('forms-initial');

      await serveForms(page);
      await tapCardAction(preview, t('forms.view'));
      await waitForRender(preview);
      await capture('form-viewer-loaded');
      await tap(t('common.back'));

      await page.route(FORMS_URL_PATTERN, () => undefined);
      await tapCardAction(preview, t('forms.download.action'), 5);
      await capture('forms-downloading');
      await tap(new RegExp(t('forms.layouts.2up.name')), 'radio');

      await preview.pressPanelButtons('Offline');
      await tapCardAction(preview, t('forms.download.action'));
      await capture('forms-no-connection');
      await tapCardAction(preview, t('forms.view'));
      await capture('form-viewer-no-connection');

      await preview.pressPanelButtons('Disk full');
      await tap(t('forms.createOnPhone'));
      await getByText(t('common.storageFull')).waitFor();
      await capture('form-viewer-storage-full');

      await preview.pressPanelButtons('Disk full');
      await tap(t('common.retry'));
      await tap(t('forms.createOnPhone'));
      await waitForRender(preview);
      await capture('form-viewer-two-per-page');
      await tap(t('common.back'));

      await openFirstForm(preview);
      await capture('form-detail-no-classes');
    },
  },
  {
    isDense: true,
    seed(storage) {
      loadSampleClass(storage);
      createClass(storage, createSchool(storage, LONG_NAME), LONG_NAME);
    },
    async run(preview, capture) {
      const { t, tap, getByText } = preview;
      await openFormsTab(preview);
      await openFirstForm(preview);
      await capture('form-detail-choose-class');
      await tap(t('forms.named.chooseClass'));
      await capture('form-detail-class-picker');

      await tap(LONG_NAME, 'radio');
      await getByText(t('forms.named.addStudents')).scrollIntoViewIfNeeded();
      await capture('form-detail-no-students');

      await tap(new RegExp(LONG_NAME));
      await tap('9-B', 'radio');
      await preview.getByRole('button', t('forms.print')).scrollIntoViewIfNeeded();
      await capture('form-detail-class');
    },
  },
  {
    seed: loadSampleClass,
    async run(preview, capture) {
      const { page, t, tap, getByText } = preview;
      await tap(t('common.tabs.Tests'), 'tab');
      await tap(/Biology midterm/);
      await tap(t('common.moreActions'));
      await tap(t('tests.actions.form'));
      await capture('form-detail-test');

      await serveForms(page, async () => Buffer.from('%PDF-1.7 no objects %%EOF'));
      await tapCardAction(preview, t('forms.view'), 5);
      await getByText(t('forms.viewFailed')).waitFor();
      await capture('form-viewer-unreadable');
      await tap(t('common.back'));

      // The fonts never arrive, which holds the busy state.
      await page.route('**/*.ttf', () => undefined);
      await tap(t('forms.print'));
      await capture('form-detail-creating');
    },
  },
];
