import { getRegionEdges, type OutlineVertex } from '../geometry/outline';
import { MM_PER_INCH } from '../units/conversion';
import {
  DEFAULT_DECKING,
  DEFAULT_ELEVATION_MM,
  DEFAULT_GUARD,
  DEFAULT_STRUCTURE,
} from './defaultSection';
import { getRecommendedJoistBayMm } from './joistBay';
import { createLocalId } from './localId';
import type { Project, Stair } from './projectSchema';
import type { Decking, Guard, Section, SectionGeometry, Structure } from './sectionSchema';
import type { ParametricShape } from './shapeSchema';
import { generateGeometry } from './shapes/generateGeometry';

/** The part of a project that a shape or a preset decides. */
export type Design = Pick<Project, 'shape' | 'sections' | 'stairs' | 'presetId'>;

/** How one section differs from the defaults. */
export interface SectionTemplate {
  elevationMm?: number;
  hasInteriorBeams?: boolean;
  structure?: Partial<Structure>;
  decking?: Partial<Decking>;
  guard?: Partial<Guard>;
  stairs?: StairTemplate[];
}

/** The offset defaults to the middle of the edge. */
export type StairTemplate = Pick<Stair, 'edgeId'> & Partial<Pick<Stair, 'offsetMm' | 'widthMm'>>;

export interface DesignTemplate {
  shape: ParametricShape | { type: 'freehand'; outline: OutlineVertex[] };
  /** One per section of the shape. */
  sections: SectionTemplate[];
}

const DEFAULT_STAIR_WIDTH_MM = 36 * MM_PER_INCH;
const DEFAULT_TREAD_MM = 10 * MM_PER_INCH;

function createSection(id: string, geometry: SectionGeometry, template: SectionTemplate): Section {
  const hasHouseEdge = geometry.outline.some((vertex) => vertex.isHouseEdge);
  const structure: Structure = {
    ...DEFAULT_STRUCTURE,
    attachment: hasHouseEdge ? 'ledger' : 'freestanding',
    ...template.structure,
  };
  if (template.hasInteriorBeams) structure.maxJoistBayMm = getRecommendedJoistBayMm(structure);
  return {
    id,
    ...geometry,
    elevationMm: template.elevationMm ?? DEFAULT_ELEVATION_MM,
    structure,
    decking: { ...DEFAULT_DECKING, ...template.decking },
    guard: { ...DEFAULT_GUARD, ...template.guard },
  };
}

export function createStair(
  section: Section,
  template: StairTemplate,
  existingStairs: readonly Stair[],
): Stair {
  const { edgeId, widthMm = DEFAULT_STAIR_WIDTH_MM } = template;
  const edge = getRegionEdges(section).find(({ id }) => id === edgeId);
  if (!edge) throw new RangeError(`edgeId ${edgeId} is not an edge of section ${section.id}`);
  return {
    id: createLocalId(
      'stair',
      existingStairs.map(({ id }) => id),
    ),
    sectionId: section.id,
    edgeId,
    offsetMm: template.offsetMm ?? Math.max(0, (edge.lengthMm - widthMm) / 2),
    widthMm,
    treadMm: DEFAULT_TREAD_MM,
    totalRiseMm: null,
  };
}

export function createDesign(template: DesignTemplate): Design {
  const { shape } = template;
  const isFreehand = shape.type === 'freehand';
  const geometries = isFreehand ? [{ outline: shape.outline, holes: [] }] : generateGeometry(shape);
  const sections: Section[] = [];
  const stairs: Stair[] = [];
  for (const [index, sectionTemplate] of template.sections.entries()) {
    const sectionId = createLocalId(
      'section',
      sections.map(({ id }) => id),
    );
    const section = createSection(sectionId, geometries[index], sectionTemplate);
    sections.push(section);
    for (const stair of sectionTemplate.stairs ?? [])
      stairs.push(createStair(section, stair, stairs));
  }
  return { shape: isFreehand ? { type: 'freehand' } : shape, sections, stairs, presetId: null };
}
