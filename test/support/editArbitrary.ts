// Every kind of edit that the screens can make, with values from across each field's range.
import fc from 'fast-check';

import { getRegionEdges, type OutlineEdge } from '../../src/api/geometry/outline';
import { movePoint } from '../../src/api/geometry/point';
import { getMidpoint } from '../../src/api/geometry/segment';
import type { DesignLoad } from '../../src/api/irc/designLoad';
import * as tableInputs from '../../src/api/irc/tableInputs';
import { BOARD_THICKNESSES, JOIST_SIZES, POST_SIZES } from '../../src/api/lumber/sizes';
import { BOARD_MATERIALS, FRAMING_SPECIES } from '../../src/api/lumber/species';
import { STANDARD_STOCK_LENGTHS_FT } from '../../src/api/lumber/stockLengths';
import { addPositionedStair } from '../../src/api/model/stairs/positionStair';
import type { ProjectEdit } from '../../src/api/project/applyEdit';
import { updateDecking } from '../../src/api/project/edits/deckingEdits';
import { setGuardMode, updateGuard } from '../../src/api/project/edits/guardEdits';
import * as outlineEdits from '../../src/api/project/edits/outlineEdits';
import * as sectionEdits from '../../src/api/project/edits/sectionEdits';
import { getShapeChoices } from '../../src/api/project/edits/shapeChoices';
import { replaceDesign, setShapeDimension } from '../../src/api/project/edits/shapeEdits';
import { updateStair } from '../../src/api/project/edits/stairEdits';
import * as limits from '../../src/api/project/limits';
import { createPresetDesign, PRESET_IDS } from '../../src/api/project/presets';
import { HOUSE_WALL_TYPES, type Project } from '../../src/api/project/projectSchema';
import * as options from '../../src/api/project/sectionSchema';
import { getShapeDimensions } from '../../src/api/project/shapes/shapeDimensions';
import { UNIT_SYSTEMS } from '../../src/api/units/conversion';
import { clampToRange, type Range } from '../../src/api/units/range';

/** Picks the section, edge, stair or option that an edit applies to. */
type Picker = <T>(items: readonly T[]) => T | undefined;

interface EditTarget {
  project: Project;
  sectionId: string;
  edge: OutlineEdge;
  pickItem: Picker;
}

/** Undefined when the project has nothing of the kind to edit. */
type EditFactory = (target: EditTarget) => ProjectEdit | undefined;

/** Larger decks would only make the test slow. */
const DIMENSION_RANGE_MM = { min: -3000, max: 9000 };

function createLengthArbitrary({ min, max }: Range): fc.Arbitrary<number> {
  return fc
    .integer({ min: -100, max: 1100 })
    .map((permille) => clampToRange(min + ((max - min) * permille) / 1000, { min, max }));
}

function createChangesArbitrary<T>(fields: {
  [Key in keyof T]: fc.Arbitrary<T[Key]>;
}): fc.Arbitrary<Partial<T>> {
  return fc.record(fields, { requiredKeys: [] });
}

const structureArbitrary = createChangesArbitrary({
  attachment: fc.constantFrom(...options.ATTACHMENTS),
  species: fc.constantFrom(...FRAMING_SPECIES),
  joistSize: fc.constantFrom(...JOIST_SIZES),
  joistSpacingIn: fc.constantFrom(...tableInputs.JOIST_SPACINGS_IN),
  beamSize: fc.constantFrom(...JOIST_SIZES),
  beamPlyCount: fc.constantFrom(...tableInputs.PLY_COUNTS),
  beamStyle: fc.constantFrom(...options.BEAM_STYLES),
  postSize: fc.constantFrom(...POST_SIZES),
  cantileverMm: fc.option(createLengthArbitrary(limits.CANTILEVER_RANGE_MM), { freq: 2 }),
  footingDiameterMm: fc.option(createLengthArbitrary(limits.FOOTING_DIAMETER_RANGE_MM)),
  maxJoistBayMm: fc.option(createLengthArbitrary(limits.JOIST_BAY_RANGE_MM)),
});

const loadArbitrary = fc.constantFrom<DesignLoad>(
  { kind: 'standard' },
  { kind: 'snow', groundSnowLoadPsf: 70 },
  { kind: 'custom', liveLoadPsf: 150, deadLoadPsf: 50 },
);

const deckingArbitrary = createChangesArbitrary({
  boardMaterial: fc.constantFrom(...BOARD_MATERIALS),
  boardThickness: fc.constantFrom(...BOARD_THICKNESSES),
  boardWidthMm: createLengthArbitrary(limits.BOARD_WIDTH_RANGE_MM),
  gapMm: createLengthArbitrary(limits.BOARD_GAP_RANGE_MM),
  boardAngleDeg: fc.constantFrom(...options.BOARD_ANGLES_DEG),
  fastening: fc.constantFrom(...options.BOARD_FASTENINGS),
  hasBorder: fc.boolean(),
});

const stairArbitrary = createChangesArbitrary({
  offsetMm: createLengthArbitrary({ min: 0, max: DIMENSION_RANGE_MM.max }),
  widthMm: createLengthArbitrary(limits.STAIR_WIDTH_RANGE_MM),
  treadMm: createLengthArbitrary(limits.TREAD_RANGE_MM),
  totalRiseMm: fc.option(createLengthArbitrary(limits.HEIGHT_RANGE_MM)),
});

const siteArbitrary = createChangesArbitrary({
  soilBearingPsf: fc.constantFrom(...tableInputs.SOIL_BEARINGS_PSF),
  frostDepthMm: createLengthArbitrary(limits.FROST_DEPTH_RANGE_MM),
  houseWallType: fc.constantFrom(...HOUSE_WALL_TYPES),
});

const stockArbitrary = createChangesArbitrary({
  wood: fc.subarray(STANDARD_STOCK_LENGTHS_FT.wood, { minLength: 1 }),
  composite: fc.subarray(STANDARD_STOCK_LENGTHS_FT.composite, { minLength: 1 }),
});

function defineEdit<T>(
  valueArbitrary: fc.Arbitrary<T>,
  createEdit: (value: T, target: EditTarget) => ProjectEdit | undefined,
): fc.Arbitrary<EditFactory> {
  return valueArbitrary.map((value) => (target) => createEdit(value, target));
}

const factoryArbitrary = fc.oneof(
  defineEdit(createLengthArbitrary(DIMENSION_RANGE_MM), (valueMm, { project, pickItem }) => {
    const dimension = pickItem(getShapeDimensions(project.shape));
    return dimension && setShapeDimension(dimension, clampToRange(valueMm, dimension.rangeMm));
  }),
  defineEdit(createLengthArbitrary(limits.HEIGHT_RANGE_MM), (heightMm, { sectionId }) =>
    sectionEdits.setElevation(sectionId, heightMm),
  ),
  defineEdit(structureArbitrary, (changes, { sectionId }) =>
    sectionEdits.updateStructure(sectionId, changes),
  ),
  defineEdit(loadArbitrary, (load, { sectionId }) => sectionEdits.setDesignLoad(sectionId, load)),
  defineEdit(deckingArbitrary, (changes, { sectionId }) => updateDecking(sectionId, changes)),
  defineEdit(
    createLengthArbitrary(limits.BALUSTER_GAP_RANGE_MM),
    (maxBalusterGapMm, { sectionId }) => updateGuard(sectionId, { maxBalusterGapMm }),
  ),
  defineEdit(fc.constantFrom(...options.GUARD_MODES), (mode, { sectionId, edge }) =>
    setGuardMode(sectionId, edge.id, mode),
  ),
  defineEdit(stairArbitrary, (changes, { project, pickItem }) => {
    const stair = pickItem(project.stairs);
    return stair && updateStair(stair.id, changes);
  }),
  defineEdit(createLengthArbitrary({ min: -2000, max: 2000 }), (offsetMm, { sectionId, edge }) =>
    outlineEdits.insertVertex(
      sectionId,
      edge.id,
      movePoint(getMidpoint(edge), edge.inwardNormal, offsetMm),
    ),
  ),
  defineEdit(siteArbitrary, (changes) => (draft) => Object.assign(draft.site, changes)),
  defineEdit(
    stockArbitrary,
    (changes) => (draft) => Object.assign(draft.priceList.stockLengthsFt, changes),
  ),
  defineEdit(
    fc.constantFrom(...UNIT_SYSTEMS),
    (units) => (draft) => Object.assign(draft, { units }),
  ),
  defineEdit(fc.constantFrom(...PRESET_IDS), (presetId) =>
    replaceDesign(createPresetDesign(presetId)),
  ),
  ...(
    [
      ({ project, pickItem }) =>
        pickItem(getShapeChoices(project.shape).flatMap((choice) => choice.options))?.edit,
      ({ project, sectionId, edge }) => addPositionedStair(project, sectionId, edge.id),
      ({ sectionId, edge }) => outlineEdits.deleteVertex(sectionId, edge.id),
      ({ sectionId, edge }) => outlineEdits.setHouseEdge(sectionId, edge.id, !edge.isHouseEdge),
      ({ project }) =>
        project.shape.type === 'multi_level' ? sectionEdits.addSection(project) : undefined,
      ({ project, sectionId }) =>
        sectionId === project.sections[0].id ? undefined : sectionEdits.removeSection(sectionId),
    ] satisfies EditFactory[]
  ).map((factory) => fc.constant(factory)),
);

/** Functions that choose an edit for whatever the project has become. */
export const editArbitrary = fc
  .tuple(factoryArbitrary, fc.nat())
  .map(([createEdit, pickIndex]) => (project: Project): ProjectEdit | undefined => {
    const pickItem = <T>(items: readonly T[]): T => items[pickIndex % items.length];
    const section = pickItem(project.sections);
    const edge = pickItem(getRegionEdges({ outline: section.outline, holes: [] }));
    return createEdit({ project, sectionId: section.id, edge, pickItem });
  });
