import { createTestProject } from '../support/createTestProject';
import { launchBrowser, openPreview } from '../support/preview';

let browser;
beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser.close());

async function openEditor(options) {
  const page = await openPreview(browser, { projects: [createTestProject()], ...options });
  await page.getByText('Test deck').tap();
  await page.getByRole('tablist').waitFor();
  return page;
}

test.each(['en', 'es'])(
  'every tab is on a 360 pt screen and 48 pt wide in %s',
  async (language) => {
    const page = await openEditor({ language });
    const boxes = await Promise.all(
      (await page.getByRole('tab').all()).map((tab) => tab.boundingBox()),
    );
    expect(Math.min(...boxes.map(({ width }) => width))).toBeGreaterThanOrEqual(48);
    expect(Math.max(...boxes.map(({ x, width }) => x + width))).toBeCloseTo(360, 0);
  },
);

test('a length typed with the symbol keys is still there after a reload', async () => {
  const page = await openEditor();
  await page.getByLabel('Width', { exact: true }).tap();
  await page.waitForFunction(() => String(getSelection()) === `16'-0"`);
  await page.keyboard.type('14');
  await page.getByRole('button', { name: 'feet' }).tap();
  await page.keyboard.type('6');
  await page.getByRole('button', { name: 'Done' }).tap();
  await page.reload();
  await page.getByText('Test deck').tap();
  expect(await page.getByLabel('Width', { exact: true }).inputValue()).toBe(`14'-6"`);
});

test('text typed into the middle of a dialog field stays in order', async () => {
  const page = await openEditor();
  await page.getByRole('tab', { name: 'Cost' }).tap();
  await page.getByRole('button', { name: /^Add/ }).tap();
  await page.getByLabel('Description').fill('permit');
  await page.keyboard.press('Home');
  await page.keyboard.type('City ');
  expect(await page.getByLabel('Description').inputValue()).toBe('City permit');
});

test('a tablet in landscape shows the plan beside its form', async () => {
  const page = await openEditor({ viewport: { width: 1180, height: 820 } });
  const canvas = await page.getByTestId('plan-canvas').boundingBox();
  const field = await page.getByLabel('Depth', { exact: true }).boundingBox();
  expect(field.x).toBeGreaterThan(canvas.x + canvas.width);
});
