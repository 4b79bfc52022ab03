import fc from 'fast-check';

import { createTestProject } from '../../../test/support/createTestProject';
import { outlineArbitrary } from '../../../test/support/outlineArbitrary';
import { isReshapeValid } from './isReshapeValid';
import { addPoints } from './point';
import { getSignedArea } from './polygon';
import { moveVertex, offsetEdge } from './reshapeRing';
import { validateOutline } from './validateOutline';

const distanceArbitrary = fc.noBias(fc.integer({ min: -4000, max: 4000 }));

test('it agrees with validateOutline on moved vertices and edges', () => {
  fc.assert(
    fc.property(
      outlineArbitrary,
      fc.nat(),
      distanceArbitrary,
      distanceArbitrary,
      (options, seedIndex, x, y) => {
        const { outline } = createTestProject(options).sections[0];
        const index = seedIndex % outline.length;
        for (const ring of [
          moveVertex(outline, index, addPoints(outline[index], { x, y })),
          offsetEdge(outline, index, x),
        ])
          expect(isReshapeValid(outline, ring)).toBe(
            validateOutline(ring).ok && getSignedArea(ring) > 0,
          );
      },
    ),
    { seed: 7, numRuns: 1000 },
  );
});
