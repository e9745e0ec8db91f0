import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@/test/support/renderApp';

test('the tab bar switches to the pressed tab', async () => {
  await renderApp();

  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});

test('the language follows deviceLanguageCodes', async () => {
  await renderApp({ overrides: { deviceLanguageCodes: ['tr'] } });

  expect(screen.getByRole('tab', { name: 'Ayarlar' })).toBeOnTheScreen();
});
