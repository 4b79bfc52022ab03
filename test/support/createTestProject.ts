import { validateOutline } from '../../src/api/geometry/validateOutline';
import type { JoistSpacingIn } from '../../src/api/irc/tableInputs';
import type { JoistSize } from '../../src/api/lumber/sizes';
import { DEFAULT_PRICE_LIST } from '../../src/api/pricing/priceList';
import { applyEdit, type ProjectEdit } from '../../src/api/project/applyEdit';
import { createProject } from '../../src/api/project/createProject';
import { createDesign, createStair, type Design } from '../../src/api/project/design';
import { createPresetDesign, type PresetId } from '../../src/api/project/presets';
import type { Project } from '../../src/api/project/projectSchema';
import type { Decking } from '../../src/api/project/sectionSchema';
import { createShapeDesign } from '../../src/api/project/shapeDesigns';
import type { ShapeType, WrapVariant } from '../../src/api/project/shapeSchema';
import { MM_PER_FOOT, MM_PER_INCH } from '../../src/api/units/conversion';

export interface TestProjectOptions {
  shapeType?: ShapeType;
  wrapVariant?: WrapVariant;
  presetId?: PresetId;
  /** Makes a freehand project. Edge `i` runs from vertex `i` to vertex `i + 1`. */
  outlineFt?: number[][];
  houseEdgeIndexes?: number[];
  heightIn?: number;
  joistSize?: JoistSize;
  joistSpacingIn?: JoistSpacingIn;
  cantileverIn?: number | null;
  maxJoistBayIn?: number | null;
  footingDiameterIn?: number | null;
  boardMaterial?: Decking['boardMaterial'];
  boardAngleDeg?: Decking['boardAngleDeg'];
  stairEdgeIndex?: number;
}

function getFreehandEdgeId(edgeIndex: number): string {
  return `edge-${edgeIndex + 1}`;
}

function createFreehandDesign(outlineFt: number[][], houseEdgeIndexes = [0]): Design {
  const result = validateOutline(
    outlineFt.map(([x, y], index) => ({
      x: x * MM_PER_FOOT,
      y: y * MM_PER_FOOT,
      edgeId: getFreehandEdgeId(index),
      isHouseEdge: houseEdgeIndexes.includes(index),
    })),
  );
  if (!result.ok)
    throw new RangeError(`outlineFt ${JSON.stringify(outlineFt)} is invalid: ${result.error.code}`);
  return createDesign({
    shape: { type: 'freehand', outline: result.value },
    sections: [{ hasInteriorBeams: true }],
  });
}

function createTestDesign(options: TestProjectOptions): Design {
  if (options.outlineFt) return createFreehandDesign(options.outlineFt, options.houseEdgeIndexes);
  if (options.presetId) return createPresetDesign(options.presetId);
  return createShapeDesign(options.shapeType ?? 'rectangle', options.wrapVariant);
}

function convertInches(lengthIn: number | null | undefined): number | null | undefined {
  return typeof lengthIn === 'number' ? lengthIn * MM_PER_INCH : lengthIn;
}

function assignDefined(target: object, values: Record<string, unknown>): void {
  Object.assign(
    target,
    Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined)),
  );
}

/** Applies an edit that the test expects to be valid. */
export function editTestProject(project: Project, edit: ProjectEdit): Project {
  const result = applyEdit(project, edit);
  if (!result.ok) throw new RangeError(`edit was refused: ${result.error.code}`);
  return result.value;
}

/** Every option defaults to what a new project of that shape gets. */
export function createTestProject(options: TestProjectOptions = {}): Project {
  const { outlineFt, houseEdgeIndexes, stairEdgeIndex } = options;
  const project = createProject(
    {
      id: 'test-project',
      name: 'Test deck',
      units: 'imperial',
      createdAt: '2027-01-01T12:00:00.000Z',
      priceList: DEFAULT_PRICE_LIST,
    },
    createTestDesign(options),
  );
  return editTestProject(project, ({ sections, stairs }) => {
    const [firstSection] = sections;
    assignDefined(firstSection, { elevationMm: convertInches(options.heightIn) });
    for (const { structure, decking } of sections) {
      assignDefined(structure, {
        joistSize: options.joistSize,
        joistSpacingIn: options.joistSpacingIn,
        cantileverMm: convertInches(options.cantileverIn),
        maxJoistBayMm: convertInches(options.maxJoistBayIn),
        footingDiameterMm: convertInches(options.footingDiameterIn),
      });
      assignDefined(decking, {
        boardMaterial: options.boardMaterial,
        boardAngleDeg: options.boardAngleDeg,
      });
    }
    if (houseEdgeIndexes && !outlineFt) {
      for (const [index, vertex] of firstSection.outline.entries())
        vertex.isHouseEdge = houseEdgeIndexes.includes(index);
    }
    if (stairEdgeIndex !== undefined) {
      const edgeId = outlineFt
        ? getFreehandEdgeId(stairEdgeIndex)
        : firstSection.outline[stairEdgeIndex].edgeId;
      stairs.push(createStair(firstSection, { edgeId }, stairs));
    }
  });
}
