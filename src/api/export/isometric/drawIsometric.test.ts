import { createDrawingSource } from '../../../../test/support/createDrawingSource';
import { getDistance, interpolatePoints } from '../../geometry/point';
import { isPointInRing } from '../../geometry/polygon';
import { drawIsometric } from './drawIsometric';

const LEVEL_FACE_BRIGHTNESS = '1.0400';

function isOverlapping([first, , third], ring) {
  return [0.2, 0.3, 0.7, 0.8].some((fraction) =>
    isPointInRing(interpolatePoints(first, third, fraction), ring),
  );
}

// The courtyard's handrail post, side joist and boards hide one another in a cycle.
test.each(['platform', 'courtyard_u'])(
  'no long piece of the %s frame is painted over its boards',
  (presetId) => {
    const source = createDrawingSource({ presetId });
    const { faces } = drawIsometric(source);
    const { structure, decking } = source.project.sections[0];
    const topFaces = faces.filter(
      ({ brightness }) => brightness.toFixed(4) === LEVEL_FACE_BRIGHTNESS,
    );

    const exposedFaces = topFaces.filter(
      ({ ring, material }, index) =>
        material === structure.species &&
        getDistance(ring[0], ring[2]) > 1000 &&
        topFaces
          .slice(0, index)
          .some(
            (face) => face.material === decking.boardMaterial && isOverlapping(ring, face.ring),
          ),
    );

    expect(topFaces.length).toBeGreaterThan(30);
    expect(exposedFaces).toEqual([]);
  },
);
