import type { SolidShape } from './solidShape';
import {
  addScaledVector,
  dotVectors,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector3,
} from './vector3';
import type { Face } from './writeFace';

/** Perpendicular to the triangle, toward the side from which it is counterclockwise. */
function getAreaVector(first: Vector3, second: Vector3, third: Vector3): Vector3 {
  // Written out, because it runs several times for every face of the deck.
  const ux = second.x - first.x;
  const uy = second.y - first.y;
  const uz = second.z - first.z;
  const vx = third.x - first.x;
  const vy = third.y - first.y;
  const vz = third.z - first.z;
  return { x: uy * vz - uz * vy, y: uz * vx - ux * vz, z: ux * vy - uy * vx };
}

function getRingNormal(ring: readonly Vector3[]): Vector3 {
  let sum = getAreaVector(ring[0], ring[1], ring[2]);
  for (let index = 3; index < ring.length; index++)
    sum = addScaledVector(sum, getAreaVector(ring[0], ring[index - 1], ring[index]), 1);
  return normalizeVector(sum);
}

function isRingConvex(ring: readonly Vector3[], normal: Vector3): boolean {
  return ring.every((corner, index) => {
    const turn = getAreaVector(
      corner,
      ring[(index + 1) % ring.length],
      ring[(index + 2) % ring.length],
    );
    return dotVectors(turn, normal) > 0;
  });
}

/** The two caps, and one quadrilateral for each edge of the rings. */
export function getSolidFaces({ startRingMm, endRingMm }: SolidShape): Face[] {
  const normal = getRingNormal(startRingMm);
  const isConvex = isRingConvex(startRingMm, normal);
  const isEndInFront = dotVectors(normal, subtractVectors(endRingMm[0], startRingMm[0])) > 0;
  const front = isEndInFront ? endRingMm : startRingMm;
  const back = isEndInFront ? startRingMm : endRingMm;
  const faces = back.map((corner, index): Face => {
    const nextIndex = (index + 1) % back.length;
    return {
      cornersMm: [corner, back[nextIndex], front[nextIndex], front[index]],
      normal: normalizeVector(getAreaVector(corner, back[nextIndex], front[index])),
      isConvex: true,
    };
  });
  faces.push(
    { cornersMm: front, normal, isConvex },
    { cornersMm: back.slice().reverse(), normal: scaleVector(normal, -1), isConvex },
  );
  return faces;
}
