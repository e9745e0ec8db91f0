import { setUpBrowserTests } from '@/test/support/setUpBrowserTests';

const launchApp = setUpBrowserTests();

test('sample data from the dev panel survives a reload', async () => {
  const app = await launchApp();
  await app.pressPanelButtons('Load sample class and test');
  await expect(app.getByText('9-B')).toAppear();

  await app.page.reload();

  await expect(app.getByText('9-B')).toAppear();
});
