import { launchBrowser, openPreview } from '../support/preview';

let browser;
let page;
beforeAll(async () => {
  browser = await launchBrowser();
  page = await openPreview(browser);
});
afterAll(() => browser.close());

function tapControl(name, role = 'button') {
  return page.getByRole(role, { name }).first().tap();
}

async function enterText(name, text) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
  await page.keyboard.press('Enter');
}

async function readResults() {
  await tapControl('Structure', 'tab');
  const joistCheck = await page
    .getByRole('listitem')
    .filter({ hasText: /^Joist span/ })
    .innerText();
  await tapControl('Stairs & Rails', 'tab');
  const riserCount = await page.getByLabel(/^Risers: /).getAttribute('aria-label');
  await tapControl('Materials', 'tab');
  await page.getByRole('heading', { name: 'Ledger', exact: true }).waitFor();
  await tapControl('Cost', 'tab');
  const total = await page.getByLabel(/^Running total/).innerText();
  return { joistCheck, riserCount, total };
}

test('a deck that is sized, fixed and given a stair reads the same after a reload', async () => {
  await tapControl('New project');
  await enterText('Project name', 'Back deck');
  await tapControl(/^Create/);
  await enterText('Depth', '20');
  await enterText('Height', '60 in');
  await tapControl(/checks? fail/);
  await tapControl(/^Apply: Add beams/);
  await tapControl('Stairs & Rails', 'tab');
  await tapControl('Add stair');
  const results = await readResults();
  expect(results).toEqual({
    joistCheck: expect.stringContaining('Pass'),
    riserCount: 'Risers: 8',
    total: expect.stringMatching(/^\$[\d,]+\.\d\d$/),
  });

  await page.reload();
  await page.getByText('Back deck').tap();
  expect(await readResults()).toEqual(results);
});
