import type { Point } from './point';

function isConvexTurn(first: Point, second: Point, third: Point): boolean {
  return (second.x - first.x) * (third.y - first.y) > (second.y - first.y) * (third.x - first.x);
}

/** One side of the hull, without its last point. */
function getHullChain(sortedPoints: readonly Point[]): Point[] {
  const chain: Point[] = [];
  for (const point of sortedPoints) {
    while (
      chain.length > 1 &&
      !isConvexTurn(chain[chain.length - 2], chain[chain.length - 1], point)
    )
      chain.pop();
    chain.push(point);
  }
  return chain.slice(0, -1);
}

/** Andrew's monotone chain. The ring's signed area is positive. */
export function getConvexHull(points: readonly Point[]): Point[] {
  const sortedPoints = [...points].sort(
    (first, second) => first.x - second.x || first.y - second.y,
  );
  return [...getHullChain(sortedPoints), ...getHullChain(sortedPoints.reverse())];
}
