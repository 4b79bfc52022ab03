import { PROJECT_KEY_PREFIX } from '../../src/api/storage/storageKeys';
import { createTestProject } from '../support/createTestProject';
import { formatRingFt, parsePoints } from '../support/feet';
import { launchBrowser, openPreview } from '../support/preview';
import { createTouchSender, findPagePoint, readPlanViewport } from '../support/previewTouches';

const FIRST_FINGER = { id: 0, x: 150, y: 350 };
const SECOND_FINGER = { id: 1, x: 210, y: 350 };

let browser;
let page;
let sendTouch;
beforeAll(async () => {
  browser = await launchBrowser();
});
beforeEach(async () => {
  page = await openPreview(browser, {
    projects: [createTestProject({ shapeType: 'freehand' })],
    isPremium: true,
  });
  sendTouch = await createTouchSender(page);
  await page.getByText('Test deck').tap();
  await page.getByTestId('plan-canvas').waitFor();
});
afterEach(() => page.close());
afterAll(() => browser.close());

async function tapPlan(pointsFt) {
  for (const [xFt, yFt] of parsePoints(pointsFt)) {
    await sendTouch('touchStart', [await findPagePoint(page, xFt, yFt)]);
    await sendTouch('touchEnd', []);
  }
}

function readSummary() {
  return page.getByTestId('plan-canvas').getAttribute('aria-label');
}

async function readStoredOutline() {
  const text = await page.evaluate(
    (key) => localStorage.getItem(key),
    `${PROJECT_KEY_PREFIX}test-project`,
  );
  return formatRingFt(JSON.parse(text).sections[0].outline);
}

test('a tapped dimension is ready to type over', async () => {
  await tapPlan('8,13.5');
  await page.waitForFunction(() => String(getSelection()) === `16'-0"`);
  await page.keyboard.type('18\n');
  expect(await readSummary()).toBe(`Deck plan: Freehand, 18'-0" wide by 12'-0" deep, 216 ft².`);
});

test('dragging a handle up resizes the deck instead of scrolling the screen', async () => {
  await sendTouch('touchStart', [await findPagePoint(page, 8, 12)]);
  await sendTouch('touchMove', [await findPagePoint(page, 8, 9.1)]);
  await sendTouch('touchEnd', []);
  expect(await readStoredOutline()).toBe('0,0 16,0 16,9 0,9');
});

describe('drawing', () => {
  beforeEach(() => page.getByRole('button', { name: 'Draw outline' }).tap());

  test('seven rough taps draw an exact 24 x 20 ft L', async () => {
    await tapPlan('0.3,0.6 23.7,-0.4 24.4,12.3 12.3,11.6 11.6,20.3 0.4,19.6 0.5,0.5');
    await page.getByRole('button', { name: 'Confirm' }).tap();
    expect(await readStoredOutline()).toBe('0,0 24,0 24,12 12,12 12,20 0,20');
  });

  test('a bow-tie disables Confirm with the crossing message', async () => {
    await tapPlan('0,0 12,12 12,0 0,12 0,0');
    expect(await page.getByRole('alert').textContent()).toBe('Outline crosses itself.');
    expect(await page.getByRole('button', { name: 'Confirm' }).isDisabled()).toBe(true);
  });

  test('a pinch whose second finger lands 80 ms late zooms and adds no vertex', async () => {
    const { scale } = await readPlanViewport(page);
    await sendTouch('touchStart', [FIRST_FINGER]);
    await page.waitForTimeout(80);
    await sendTouch('touchStart', [FIRST_FINGER, SECOND_FINGER]);
    await sendTouch('touchMove', [FIRST_FINGER, { ...SECOND_FINGER, x: 280 }]);
    await sendTouch('touchEnd', [FIRST_FINGER]);
    await sendTouch('touchMove', [{ ...SECOND_FINGER, x: 170 }]);
    await sendTouch('touchEnd', []);
    expect((await readPlanViewport(page)).scale).toBeGreaterThan(scale);
    expect(await readSummary()).toBe('New outline with 0 corners');
  });

  test('a stationary two-finger tap adds no vertex, and the next tap adds one', async () => {
    await sendTouch('touchStart', [FIRST_FINGER, SECOND_FINGER]);
    await sendTouch('touchEnd', []);
    expect(await readSummary()).toBe('New outline with 0 corners');
    await tapPlan('5,5');
    expect(await readSummary()).toBe('New outline with 1 corner');
  });
});

test('zoomed fully out, the transform has a determinant that Android accepts', async () => {
  await sendTouch('touchStart', [
    { ...FIRST_FINGER, x: 20 },
    { ...SECOND_FINGER, x: 340 },
  ]);
  await sendTouch('touchMove', [
    { ...FIRST_FINGER, x: 178 },
    { ...SECOND_FINGER, x: 182 },
  ]);
  await sendTouch('touchEnd', []);
  expect((await readPlanViewport(page)).scale).toBeLessThan(0.003);
  const { a, d } = await page
    .getByTestId('plan-scene')
    .evaluate((scene) => new DOMMatrix(getComputedStyle(scene.parentElement).transform).toJSON());
  expect(a * d).toBeGreaterThan(1e-5);
});
