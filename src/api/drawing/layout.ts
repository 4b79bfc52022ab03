import { getBoundsRing } from '../geometry/localAxes';
import { getBounds, type Bounds } from '../geometry/polygon';
import type { AnnotationTarget, Dimension, Drawing, DrawingLayer, Label } from './drawing';
import { createOccupancy } from './occupancy';
import {
  areLinesCrowded,
  generateDimensionPlacements,
  type PlacedDimension,
} from './placeDimension';
import type { PlacedText } from './placedText';
import { generateLabelPlacements, type PlacedLabel } from './placeLabel';

export interface AnnotationLayout {
  dimensions: PlacedDimension[];
  labels: PlacedLabel[];
}

/** A drawing at one scale. */
export interface DrawingLayout extends AnnotationLayout {
  layers: DrawingLayer[];
  /** Of the layers and the annotations. */
  bounds: Bounds;
}

const CELL_SIZE_EM = 12;
/** Keeps a long dimension line to a few cells when the view is zoomed far in. */
const MIN_CELL_SIZE_MM = 3000;
/** A finer pattern reads as a solid tone. */
const MIN_PITCH_EM = 0.22;

function findFirst<T>(items: Iterable<T>, isMatch: (item: T) => boolean): T | null {
  for (const item of items) if (isMatch(item)) return item;
  return null;
}

/**
 * Gives each annotation, in order, its best position where its text touches no other text,
 * dimension line or protected shape. One that has no such position is left out.
 */
export function layOutAnnotations(
  drawing: Pick<Drawing, 'dimensions' | 'labels' | 'protectedShapes'>,
  fontSizeMm: number,
): AnnotationLayout {
  const cellSizeMm = Math.max(MIN_CELL_SIZE_MM, CELL_SIZE_EM * fontSizeMm);
  const texts = createOccupancy(cellSizeMm);
  const obstacles = createOccupancy(cellSizeMm);
  for (const shape of drawing.protectedShapes ?? []) obstacles.addShape(shape);
  const isTextClear = ({ text }: PlacedDimension | PlacedLabel): boolean =>
    texts.isFree(text.box) && obstacles.isFree(text.box);

  const isShown = ({ maxFontSizeMm = Infinity }: Dimension | Label): boolean =>
    fontSizeMm <= maxFontSizeMm;

  const layout: AnnotationLayout = { dimensions: [], labels: [] };
  for (const dimension of drawing.dimensions.filter(isShown)) {
    const placed = findFirst(
      generateDimensionPlacements(dimension, fontSizeMm),
      (candidate) =>
        isTextClear(candidate) &&
        texts.isFree([candidate.line.start, candidate.line.end]) &&
        !layout.dimensions.some((other) => areLinesCrowded(candidate, other, fontSizeMm)),
    );
    if (!placed) continue;
    texts.addShape(placed.text.box);
    obstacles.addShape([placed.line.start, placed.line.end]);
    layout.dimensions.push(placed);
  }
  for (const label of drawing.labels.filter(isShown)) {
    const placed = findFirst(generateLabelPlacements(label, fontSizeMm), isTextClear);
    if (!placed) continue;
    texts.addShape(placed.text.box);
    layout.labels.push(placed);
  }
  return layout;
}

/** `fontSizeMm` is in model millimeters: the size on the screen or the paper, divided by the scale. */
export function layOutDrawing(drawing: Drawing, fontSizeMm: number): DrawingLayout {
  const { dimensions, labels } = layOutAnnotations(drawing, fontSizeMm);
  const annotationPoints = [...dimensions, ...labels].flatMap(({ text, strokes }) => [
    ...text.box,
    ...strokes.map(({ end }) => end),
  ]);
  return {
    layers: drawing.layers.filter(({ pitchMm = Infinity }) => pitchMm >= MIN_PITCH_EM * fontSizeMm),
    dimensions,
    labels,
    bounds: getBounds([...getBoundsRing(drawing.bounds), ...annotationPoints]),
  };
}

/** The text of every dimension and label. */
export function listTexts({
  dimensions,
  labels,
}: AnnotationLayout): (PlacedText & { target?: AnnotationTarget })[] {
  return [
    ...dimensions.map(({ text, dimension }) => ({ ...text, target: dimension.target })),
    ...labels.map(({ text, label }) => ({ ...text, target: label.target })),
  ];
}
