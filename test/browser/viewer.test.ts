import { readFileSync } from 'node:fs';

import { mergeRanges } from '../../src/api/mesh/buildMesh';
import { DECK_LAYERS } from '../../src/api/mesh/layers';
import { buildTestScene } from '../support/buildTestScene';
import { createTestProject } from '../support/createTestProject';
import { readExpoGlMethods } from '../support/expoGlMethods';
import { launchBrowser, openPreview } from '../support/preview';
import { createTouchSender } from '../support/previewTouches';

const PROJECT_OPTIONS = { presetId: 'backyard' };
const { deckMesh } = buildTestScene(PROJECT_OPTIONS);
const DRAG_STEP_COUNT = 8;

let browser;
let page;
beforeAll(async () => {
  browser = await launchBrowser();
});
afterEach(() => page.close());
afterAll(() => browser.close());

async function openViewerTab(initScript) {
  page = await openPreview(browser, {
    projects: [createTestProject(PROJECT_OPTIONS)],
    isPremium: true,
  });
  // As on Hermes.
  await page.addInitScript('delete globalThis.FinalizationRegistry');
  await page.addInitScript(initScript);
  await page.reload();
  await page.getByText('Test deck').tap();
  await page.getByLabel(/^Running total: \$/).waitFor();
  await page.getByRole('tab', { name: '3D' }).tap();
}

function takeGlCalls() {
  return page.evaluate(() => window.takeGlCalls());
}

async function openViewer() {
  await openViewerTab({ path: require.resolve('../support/glRecorder.js') });
  await page.waitForFunction(() => window.glCalls.some(({ name }) => name === 'drawElements'));
  return takeGlCalls();
}

function filterCalls(calls, methodName) {
  return calls.filter(({ name }) => name === methodName);
}

/** Names each draw call of the last frame by the range of the index buffer that it draws. */
function listDrawnLayers(calls) {
  const frameCalls = calls.slice(calls.findLastIndex(({ name }) => name === 'clear'));
  return filterCalls(frameCalls, 'drawElements').map(
    ({ args: [, indexCount, , byteOffset] }) =>
      DECK_LAYERS.find((layer) => {
        const range = mergeRanges(deckMesh.groups.filter((group) => group.layer === layer));
        return indexCount === 3 * range.triangleCount && byteOffset === 12 * range.firstTriangle;
      }) ?? 'context',
  );
}

function readCamera(calls) {
  const [, , matrix] = calls.findLast(({ args }) => args[0] === 'modelViewMatrix').args;
  const roundDegrees = (angleRad) => Math.round((angleRad * 180) / Math.PI);
  return {
    azimuthDeg: roundDegrees(Math.atan2(matrix[2], matrix[10])),
    elevationDeg: roundDegrees(Math.asin(matrix[6])),
    originRightMm: matrix[12],
    originDepthMm: -matrix[14],
  };
}

/** Each path is `[startX, startY, endX, endY]` of one finger. */
async function dragFingers(...paths) {
  const sendTouch = await createTouchSender(page);
  const getPoints = (fraction) =>
    paths.map(([x, y, endX, endY]) => ({
      x: x + (endX - x) * fraction,
      y: y + (endY - y) * fraction,
    }));
  await sendTouch('touchStart', getPoints(0));
  for (let step = 1; step <= DRAG_STEP_COUNT; step++)
    await sendTouch('touchMove', getPoints(step / DRAG_STEP_COUNT));
  await sendTouch('touchEnd', []);
  return takeGlCalls();
}

/** Takes a screenshot with the camera toolbar, and measures the PNG file that it shares. */
async function measureScreenshot() {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share a screenshot' }).tap();
  const base64 = readFileSync(await (await download).path(), 'base64');
  return page.evaluate((url) => window.measureImage(url), `data:image/png;base64,${base64}`);
}

test('with the deck boards off, Understructure draws only framing, posts and footings, from below', async () => {
  await openViewer();
  await page.getByRole('switch', { name: 'Deck boards' }).tap();
  await page.getByRole('radio', { name: 'Understructure' }).tap();
  const calls = await takeGlCalls();
  expect(listDrawnLayers(calls).sort()).toEqual(['footings', 'framing', 'posts']);
  expect(readCamera(calls).elevationDeg).toBe(-42);
  const { woodFraction, grassFraction } = await measureScreenshot();
  expect(woodFraction).toBeGreaterThan(0.05);
  expect(grassFraction).toBe(0);
});

test('a screenshot shows the deck and the ground at the resolution of the screen', async () => {
  await openViewer();
  const { width, woodFraction, grassFraction } = await measureScreenshot();
  expect(width).toBe(720);
  expect(woodFraction).toBeGreaterThan(0.15);
  expect(grassFraction).toBeGreaterThan(0.15);
});

test('expo-gl implements every GL call, from the first frame to disposal', async () => {
  const calls = await openViewer();
  for (const name of ['Top plan', 'Front', 'Understructure']) {
    await page.getByRole('radio', { name }).tap();
    await page.touchscreen.tap(180, 340);
    calls.push(...(await takeGlCalls()));
  }
  await page.getByRole('tab', { name: 'Plan' }).tap();
  calls.push(...(await takeGlCalls()));

  const methods = readExpoGlMethods();
  const isImplemented = ({ name, args }) => args.length >= methods.get(name)?.minArgumentCount;
  expect(calls.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['drawElements', 'deleteBuffer']),
  );
  expect(calls.filter((call) => !isImplemented(call))).toEqual([]);
  expect(methods.has('renderbufferStorageMultisample')).toBe(false);
});

test('the first frame, shadows included, makes 13 draw calls', async () => {
  const calls = await openViewer();
  // The shadow pass and the main pass each start with a clear.
  const secondFrameIndex = calls.indexOf(filterCalls(calls, 'clear')[2]);
  const frameCalls = secondFrameIndex < 0 ? calls : calls.slice(0, secondFrameIndex);
  expect(filterCalls(frameCalls, 'drawElements')).toHaveLength(13);
});

test('leaving the tab deletes every buffer', async () => {
  const createdCount = filterCalls(await openViewer(), 'createBuffer').length;
  await page.getByRole('tab', { name: 'Plan' }).tap();
  expect([createdCount, filterCalls(await takeGlCalls(), 'deleteBuffer').length]).toEqual([12, 12]);
});

test('one finger turns and tilts the deck', async () => {
  await openViewer();
  const camera = readCamera(await dragFingers([200, 300, 120, 360]));
  expect(camera.azimuthDeg).toBeGreaterThan(50);
  expect(camera.elevationDeg).toBeGreaterThan(40);
});

test('orbiting draws frames without uploading a buffer', async () => {
  await openViewer();
  const calls = await dragFingers([200, 300, 120, 360]);
  expect(filterCalls(calls, 'drawElements')).not.toEqual([]);
  expect(filterCalls(calls, 'bufferData')).toEqual([]);
});

test('orbiting causes no React render, where a layer switch does', async () => {
  await openViewer();
  await page.evaluate(() => (window.reactCommitCount = 0));
  await dragFingers([200, 300, 120, 360]);
  expect(await page.evaluate(() => window.reactCommitCount)).toBe(0);

  await page.getByRole('switch', { name: 'Posts' }).tap();
  expect(await page.evaluate(() => window.reactCommitCount)).toBeGreaterThan(0);
});

test('with the axis locked, one finger turns the deck without tilting it', async () => {
  await openViewer();
  await page.getByRole('button', { name: 'Lock axis: Off' }).tap();
  const camera = readCamera(await dragFingers([200, 300, 120, 360]));
  expect(camera.azimuthDeg).toBeGreaterThan(50);
  expect(camera.elevationDeg).toBe(30);
});

test('two fingers pan without orbiting', async () => {
  const initialCamera = readCamera(await openViewer());
  const camera = readCamera(await dragFingers([100, 280, 180, 280], [100, 400, 180, 400]));
  expect(camera).toMatchObject({ azimuthDeg: 38, elevationDeg: 30 });
  expect(camera.originRightMm).toBeGreaterThan(initialCamera.originRightMm + 500);
});

test('spreading two fingers moves closer without orbiting', async () => {
  const initialCamera = readCamera(await openViewer());
  const camera = readCamera(await dragFingers([150, 340, 80, 340], [210, 340, 280, 340]));
  expect(camera).toMatchObject({ azimuthDeg: 38, elevationDeg: 30 });
  expect(camera.originDepthMm).toBeLessThan(initialCamera.originDepthMm * 0.8);
});

test('without WebGL the tab says so, and the other tabs work', async () => {
  await openViewerTab(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (type) {
      return type === '2d' ? getContext.call(this, type) : null;
    };
  });
  await page.getByText('3D is not available').waitFor();
  await page.getByRole('tab', { name: 'Plan' }).tap();
  expect(await page.getByLabel('Width', { exact: true }).inputValue()).toBe(`16'-0"`);
});
