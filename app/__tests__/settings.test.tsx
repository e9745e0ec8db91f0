import { act, screen, userEvent } from '@testing-library/react-native';

import { unconnectedBilling } from '@/adapters/unconnectedBilling';
import { getSettings } from '@/services/settings/settings';
import { renderApp } from '@/test/support/renderApp';

const COMMUNITY_URL = 'https://example.org/group';

async function openSettings(options) {
  const app = await renderApp(options);
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  return app;
}

async function pressText(text) {
  await userEvent.press(await screen.findByText(text));
}

describe('Settings', () => {
  test('choosing Türkçe translates the screen', async () => {
    await openSettings();

    await pressText('Language');
    await pressText('Türkçe');

    expect(await screen.findByRole('heading', { name: 'Ayarlar' })).toBeOnTheScreen();
  });

  test('choosing a penalty stores the default', async () => {
    const { storage } = await openSettings();

    await pressText('3 wrong = −1');

    expect(getSettings(storage.database).penaltyRule).toBe('third');
  });

  test('a change that cannot be stored shows the cause', async () => {
    const { faultStore } = await openSettings();
    faultStore.update({ isDiskFull: true });

    await pressText('3 wrong = −1');

    expect(await screen.findByText('Not saved – free space')).toBeOnTheScreen();
  });
});

describe('Donate', () => {
  test.each([
    ['succeed', 'Thank you for your donation'],
    ['cancel', 'Donation cancelled'],
    ['fail', 'The store reported a problem'],
  ])('outcome %s shows "%s"', async (outcome, expectedTitle) => {
    const { billingStore } = await openSettings();
    act(() => billingStore.update({ outcome }));

    await pressText('Donate');
    await pressText('A glass of tea');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test("the phone's Billing shows that no store is connected", async () => {
    await openSettings({ overrides: { billing: unconnectedBilling } });

    await pressText('Donate');

    expect(await screen.findByText('No store is connected')).toBeOnTheScreen();
  });
});

describe('About', () => {
  test('the community row opens communityUrl outside the app', async () => {
    const { dependencies } = await openSettings({ overrides: { config: { communityUrl: COMMUNITY_URL } } });

    await pressText('About');
    await pressText('Community group');

    expect(dependencies.links.openUrl).toHaveBeenCalledWith(COMMUNITY_URL);
  });

  test('without communityUrl the community row is left out', async () => {
    await openSettings();

    await pressText('About');
    await screen.findByText('Version 1.0.0');

    expect(screen.queryByText('Community group')).toBeNull();
  });
});

describe('Feedback', () => {
  async function sendMessage(message) {
    await openSettings();
    await pressText('Feedback');
    await userEvent.paste(screen.getByLabelText('Message'), message);
    await pressText('Send');
  }

  test('a short message is refused beside the field', async () => {
    await sendMessage('Too short');

    expect(await screen.findByText('Write between 10 and 2000 characters')).toBeOnTheScreen();
  });

  test('without feedbackUrl a message stays queued, with the reason', async () => {
    await sendMessage('Please add a 50-question form.');

    expect(await screen.findByText(/This version cannot send feedback/)).toBeOnTheScreen();
  });
});
