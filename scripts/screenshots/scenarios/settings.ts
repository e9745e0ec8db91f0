import type { Preview } from '@/scripts/preview/openPreview';
import type { Scenario } from '@/scripts/screenshots/scenario';
import { listFeedbackItems, queueFeedback, updateFeedbackStatus } from '@/services/feedback/feedbackQueue';
import type { StorageContext } from '@/types/dependencies';

async function tapText(preview: Preview, text: string): Promise<void> {
  await preview.getByText(text).last().click();
}

function seedFeedbackHistory(storage: StorageContext): void {
  queueFeedback(storage, {
    message: 'A form with 50 questions would help in our trial exams.',
    category: 'idea',
  });
  queueFeedback(storage, { message: 'The torch stays on after I switch tests.', category: 'bug' });
  const [newerItem, olderItem] = listFeedbackItems(storage.database);
  updateFeedbackStatus(storage.database, { ...olderItem, status: 'sent' });
  updateFeedbackStatus(storage.database, {
    ...newerItem,
    status: 'failed',
    failureReason: 'createdAt: Invalid ISO datetime',
  });
}

export const scenarios: Scenario[] = [
  {
    isDense: true,
    async run(preview, capture) {
      const { t } = preview;
      await preview.tap(t('common.tabs.Settings'), 'tab');
      await capture('settings-top');
      await preview.getByText(t('settings.penaltyHint')).scrollIntoViewIfNeeded();
      await capture('settings-scoring');
      await preview.getByText(t('settings.aboutDetail')).scrollIntoViewIfNeeded();
      await capture('settings-bottom');
      await tapText(preview, t('settings.language'));
      await capture('settings-language');
      await preview.tap(t('common.close'));
      await tapText(preview, t('settings.aboutDetail'));
      await capture('about-filled');
    },
  },
  {
    async run(preview, capture) {
      const { t } = preview;
      await preview.tap(t('common.tabs.Settings'), 'tab');
      for (const [outcome, stateName] of [
        ['no store', 'no-store'],
        ['unreachable', 'unreachable'],
      ]) {
        await preview.pressPanelButtons(`Billing: ${outcome}`);
        await tapText(preview, t('supporter.title'));
        await capture(`donate-${stateName}`);
        await preview.tap(t('common.back'));
      }
      await preview.pressPanelButtons('Billing: succeed');
      await tapText(preview, t('supporter.title'));
      await capture('donate-products');
      for (const outcome of ['cancel', 'fail', 'succeed']) {
        await preview.pressPanelButtons(`Billing: ${outcome}`);
        await tapText(preview, 'A glass of tea');
        await capture(`donate-${outcome}`);
      }
    },
  },
  {
    async run(preview, capture) {
      const { t } = preview;
      await preview.tap(t('common.tabs.Settings'), 'tab');
      await tapText(preview, t('settings.feedbackDetail'));
      await capture('feedback-empty');
      await preview.fill(t('feedback.message'), 'Thanks');
      await preview.tap(t('feedback.send'));
      await capture('feedback-error');
      await preview.fill(t('feedback.message'), 'Thank you. '.repeat(200));
      await capture('feedback-too-long');
      await preview.tap(t('common.back'));
      await capture('feedback-discard');
    },
  },
  {
    seed: seedFeedbackHistory,
    async run(preview, capture) {
      const { t } = preview;
      await preview.pressPanelButtons('Offline');
      await preview.tap(t('common.tabs.Settings'), 'tab');
      await tapText(preview, t('settings.feedbackDetail'));
      await preview.fill(t('feedback.message'), 'Thank you, this saved my Sunday evening.');
      await preview.tap(t('feedback.send'));
      await preview.getByText(t('feedback.statuses.sent')).scrollIntoViewIfNeeded();
      await capture('feedback-history');
    },
  },
];
