// Real touch events on the plan's canvas in Chromium.
import type { Page } from 'playwright-core';

import { REFERENCE_SCALE } from '../../src/api/editor/zoomViewport';
import type { Point } from '../../src/api/geometry/point';
import { MM_PER_FOOT } from '../../src/api/units/conversion';

type TouchType = 'touchStart' | 'touchMove' | 'touchEnd';

/** The viewport that the plan was last rendered for, in page coordinates. */
export async function readPlanViewport(page: Page): Promise<Point & { scale: number }> {
  const canvasBox = await page.getByTestId('plan-canvas').boundingBox();
  if (!canvasBox) throw new Error('plan-canvas is not visible');
  const { a, e, f } = await page
    .getByTestId('plan-scene')
    .evaluate((scene) => new DOMMatrix(getComputedStyle(scene).transform).inverse().toJSON());
  return { x: canvasBox.x + e, y: canvasBox.y + f, scale: a * REFERENCE_SCALE };
}

export async function findPagePoint(page: Page, xFt: number, yFt: number): Promise<Point> {
  const { x, y, scale } = await readPlanViewport(page);
  return { x: x + xFt * MM_PER_FOOT * scale, y: y + yFt * MM_PER_FOOT * scale };
}

/** `touchStart` and `touchMove` list every finger that is down; `touchEnd` lists those that lift. */
export async function createTouchSender(
  page: Page,
): Promise<(type: TouchType, touchPoints: (Point & { id?: number })[]) => Promise<void>> {
  const session = await page.context().newCDPSession(page);
  return async (type, points) => {
    const touchPoints = points.map((point, id) => ({ id, ...point }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
  };
}
