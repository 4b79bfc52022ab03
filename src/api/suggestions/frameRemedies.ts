import { JOIST_SPACINGS_IN } from '../irc/tableInputs';
import { JOIST_SIZES, POST_SIZES, type JoistSize } from '../lumber/sizes';
import { setElevation, updateStructure } from '../project/edits/sectionEdits';
import { getRecommendedJoistBayMm } from '../project/joistBay';
import { JOIST_BAY_RANGE_MM } from '../project/limits';
import type { Structure } from '../project/sectionSchema';
import { clampToRange } from '../units/range';
import { isLessThan } from '../units/tolerance';
import type { Remedy } from './remedy';

/** Shares of the recommended joist bay. Shorter bays also lighten each beam, post and footing. */
const JOIST_BAY_SHARES = [1, 0.75, 0.5];

function createStructureRemedy(
  listChanges: (structure: Structure) => Partial<Structure>[],
): Remedy {
  return ({ section }) =>
    listChanges(section.structure).map((changes) => updateStructure(section.id, changes));
}

function listLaterOptions<T>(options: readonly T[], current: T): T[] {
  return options.slice(options.indexOf(current) + 1);
}

function listEarlierOptions<T>(options: readonly T[], current: T): T[] {
  return options.slice(0, options.indexOf(current)).reverse();
}

function getJoistsWithBeams(structure: Structure, joistSize: JoistSize): Partial<Structure> {
  return {
    joistSize,
    maxJoistBayMm: clampToRange(
      getRecommendedJoistBayMm({ ...structure, joistSize }),
      JOIST_BAY_RANGE_MM,
    ),
  };
}

export const deepenJoists = createStructureRemedy((structure) =>
  listLaterOptions(JOIST_SIZES, structure.joistSize).map((joistSize) => ({ joistSize })),
);

export const reduceJoistSpacing = createStructureRemedy((structure) =>
  listEarlierOptions(JOIST_SPACINGS_IN, structure.joistSpacingIn).map((joistSpacingIn) => ({
    joistSpacingIn,
  })),
);

export const addBeams = createStructureRemedy((structure) =>
  JOIST_BAY_SHARES.map((share) =>
    clampToRange(share * getRecommendedJoistBayMm(structure), JOIST_BAY_RANGE_MM),
  )
    .filter((bayMm) => isLessThan(bayMm, structure.maxJoistBayMm ?? Infinity))
    .map((maxJoistBayMm) => ({ maxJoistBayMm })),
);

export const deepenJoistsAndAddBeams = createStructureRemedy((structure) =>
  listLaterOptions(JOIST_SIZES, structure.joistSize).map((joistSize) =>
    getJoistsWithBeams(structure, joistSize),
  ),
);

export const deepenBeams = createStructureRemedy((structure) =>
  listLaterOptions(JOIST_SIZES, structure.beamSize).map((beamSize) => ({ beamSize })),
);

export const reduceBeamDepth = createStructureRemedy((structure) =>
  listEarlierOptions(JOIST_SIZES, structure.beamSize).map((beamSize) => ({ beamSize })),
);

export const reduceJoistDepth = createStructureRemedy((structure) =>
  listEarlierOptions(JOIST_SIZES, structure.joistSize).map((joistSize) =>
    getJoistsWithBeams(structure, joistSize),
  ),
);

export const enlargePosts = createStructureRemedy((structure) =>
  listLaterOptions(POST_SIZES, structure.postSize).map((postSize) => ({ postSize })),
);

export const resetCantilever = createStructureRemedy(() => [{ cantileverMm: null }]);
export const resetFootingDiameter = createStructureRemedy(() => [{ footingDiameterMm: null }]);
export const makeFreestanding = createStructureRemedy(() => [{ attachment: 'freestanding' }]);
export const attachLedger = createStructureRemedy(() => [{ attachment: 'ledger' }]);
export const selectDropBeam = createStructureRemedy(() => [{ beamStyle: 'drop' }]);

export const raiseDeck: Remedy = ({ section, check }) => [
  setElevation(section.id, section.elevationMm + Number(check.values.excavationMm)),
];
