// Renderer-neutral 2D primitives in model millimeters. y runs down the page, so an elevation's y
// is the negated height above grade.
import type { Rings } from '../geometry/halfPlane';
import type { Point } from '../geometry/point';
import { getBounds, type Bounds } from '../geometry/polygon';
import type { Segment } from '../geometry/segment';
import type { Translator } from '../i18n/translator';
import type { DeckModel } from '../model/deckModel';
import type { Project } from '../project/projectSchema';

/** What a shape depicts. Each renderer maps a role to its own style or CAD layer. */
export type DrawingRole =
  | 'house'
  | 'ground'
  | 'deck'
  | 'board'
  | 'outline'
  | 'stair'
  | 'concrete'
  | 'guard'
  | 'guard_post'
  | 'footing'
  | 'post'
  | 'beam'
  | 'brace'
  | 'joist'
  | 'blocking'
  | 'rim'
  | 'ledger'
  | 'splice'
  | 'lateral_tie'
  | 'hardware'
  | 'datum'
  | 'symbol'
  | 'failing';

export interface Circle {
  center: Point;
  radiusMm: number;
}

export interface DrawingLayer {
  role: DrawingRole;
  /** Filled together by the nonzero rule: a hole winds against its outline. */
  polygons: Rings;
  lines: readonly Segment[];
  circles: readonly Circle[];
  /** The pitch of a repeating pattern. The layout omits the layer at a scale that would blur it. */
  pitchMm?: number;
}

/** The project value that an annotation shows, so that the editor can offer to change it. */
export type AnnotationTarget =
  { kind: 'edge'; sectionId: string; edgeId: string } | { kind: 'height'; sectionId: string };

/** About 8 pt at 1:100. Any larger, and minor annotations inside the deck would hide its frame. */
export const MAX_DETAIL_FONT_SIZE_MM = 285;

interface Annotation {
  text: string;
  /** The layout omits the annotation at a scale that makes its font larger than this. */
  maxFontSizeMm?: number;
  target?: AnnotationTarget;
}

/** A linear dimension: the distance from `start` to `end`, measured at right angles to `normal`. */
export interface Dimension extends Annotation, Segment {
  /** Unit vector from the measured points toward the dimension line. */
  normal: Point;
  /** The depth of what the line must clear, past the farther of the two points. */
  clearanceMm: number;
}

export interface Label extends Annotation {
  anchor: Point;
  /** Unit vector of the member that the text is set on and may slide along. */
  direction?: Point;
  /** The room that the text has on `anchor`, such as the length of its member. */
  maxWidthMm?: number;
  /**
   * Sets the text beside a symbol of this radius, with a leader. With `direction`, the leader is
   * used only when the text has no room on its member.
   */
  standoffMm?: number;
  /** The side of the symbol that is tried first. The default is above it and to the right. */
  preferredSide?: Point;
}

export interface Drawing {
  title: string;
  /** A sentence or two for screen readers. */
  summary: string;
  /** In paint order. A role may occur more than once. */
  layers: DrawingLayer[];
  /** In order of priority. An earlier dimension is placed nearer to what it measures. */
  dimensions: Dimension[];
  /** In order of priority. */
  labels: Label[];
  /** Convex shapes that no text may cover. */
  protectedShapes?: Rings;
  /** Of the layers alone, because the size of annotations depends on the scale. */
  bounds: Bounds;
}

export interface DrawingSource {
  /** Without its prices, so that no drawing or client document can show one. */
  project: Omit<Project, 'priceList' | 'extraLines'>;
  model: DeckModel;
  t: Translator;
}

export function createLayer(
  role: DrawingRole,
  shapes: Partial<Omit<DrawingLayer, 'role'>>,
): DrawingLayer {
  return { role, polygons: [], lines: [], circles: [], ...shapes };
}

function listExtremePoints({ polygons, lines, circles }: DrawingLayer): Point[] {
  return [
    ...polygons,
    ...lines.map(({ start, end }) => [start, end]),
    ...circles.map(({ center, radiusMm }) => [
      { x: center.x - radiusMm, y: center.y - radiusMm },
      { x: center.x + radiusMm, y: center.y + radiusMm },
    ]),
  ].flat();
}

/** Drops empty layers and measures the rest. */
export function createDrawing(content: Omit<Drawing, 'bounds'>): Drawing {
  const layers = content.layers.filter(
    ({ polygons, lines, circles }) => polygons.length + lines.length + circles.length > 0,
  );
  return { ...content, layers, bounds: getBounds(layers.flatMap(listExtremePoints)) };
}
