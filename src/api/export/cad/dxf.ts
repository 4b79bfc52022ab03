import {
  BlockFlags,
  DxfWriter,
  LWPolylineFlags,
  MTextAttachmentPoint,
  TextHorizontalAlignment,
  TextVerticalAlignment,
  Units,
  type DxfBlock,
} from '@tarikjabiri/dxf';
import type { DrawingLayer, DrawingSource } from '../../drawing/drawing';
import { drawFootingPlan } from '../../drawing/footingPlan';
import { layOutDrawing } from '../../drawing/layout';
import type { PlacedDimension } from '../../drawing/placeDimension';
import type { PlacedLabel } from '../../drawing/placeLabel';
import { DRAWING_VIEWS, drawView } from '../../drawing/views';
import { DEGREES_PER_RADIAN } from '../../geometry/angle';
import { getDirection, type Point, type Point3 } from '../../geometry/point';
import type { Segment } from '../../geometry/segment';
import { MM_PER_INCH, MM_PER_METER, type UnitSystem } from '../../units/conversion';
import { summarizeFailures } from '../failures';
import { flattenText } from '../userText';
import { DIMENSION_LAYER, LAYER_BY_ROLE, TEXT_LAYER, type DxfLayerDefinition } from './dxfLayers';

/** About 8 pt at 1:48. */
const FONT_SIZE_MM = 135;
/** DXF sizes text by its capitals. */
const TEXT_HEIGHT_MM = 0.7 * FONT_SIZE_MM;
const TITLE_HEIGHT_MM = 2 * TEXT_HEIGHT_MM;
const STEPS_PER_UNIT = 1e6;
const VIEW_GAP_MM = 1500;
const LINE_SPACING_MM = 450;

/** The dimension styles make a CAD program write an edited dimension as the app does. */
const UNIT_SETTINGS = {
  imperial: {
    unit: Units.Inches,
    mmPerUnit: MM_PER_INCH,
    measurement: 0,
    dimensionStyle: { DIMLUNIT: 4, DIMDEC: 4, DIMFRAC: 2, DIMZIN: 1 },
  },
  metric: {
    unit: Units.Millimeters,
    mmPerUnit: 1,
    measurement: 1,
    dimensionStyle: { DIMLUNIT: 2, DIMDEC: 3, DIMLFAC: 1 / MM_PER_METER, DIMPOST: '<> m' },
  },
};

/** Where one view goes in model space. */
interface DxfTarget {
  writer: DxfWriter;
  mmPerUnit: number;
  offsetXMm: number;
}

/** A drawing's y runs down, and DXF's runs up. */
function convertPoint({ mmPerUnit, offsetXMm }: DxfTarget, { x, y }: Point): Point3 {
  const convertLength = (lengthMm: number): number =>
    Math.round((lengthMm / mmPerUnit) * STEPS_PER_UNIT) / STEPS_PER_UNIT;
  return { x: convertLength(x + offsetXMm), y: convertLength(-y), z: 0 };
}

/** Adds the layer on its first use, and returns the entity options that select it. */
function selectLayer(
  { writer }: DxfTarget,
  { name, color }: DxfLayerDefinition,
): { layerName: string } {
  return { layerName: writer.addLayer(name, color).name };
}

function addLines(
  target: DxfTarget,
  block: DxfBlock,
  lines: readonly Segment[],
  layer: DxfLayerDefinition,
): void {
  const options = selectLayer(target, layer);
  for (const { start, end } of lines)
    block.addLine(convertPoint(target, start), convertPoint(target, end), options);
}

function addShapes(target: DxfTarget, { role, polygons, lines, circles }: DrawingLayer): void {
  const layer = LAYER_BY_ROLE[role];
  if (!layer) return;
  const { writer, mmPerUnit } = target;
  const options = selectLayer(target, layer);
  for (const ring of polygons) {
    const vertices = ring.map((corner) => ({ point: convertPoint(target, corner) }));
    writer.addLWPolyline(vertices, { ...options, flags: LWPolylineFlags.Closed });
  }
  addLines(target, writer.modelSpace, lines, layer);
  for (const { center, radiusMm } of circles)
    writer.addCircle(convertPoint(target, center), radiusMm / mmPerUnit, options);
}

function addAnnotation(
  target: DxfTarget,
  block: DxfBlock,
  { strokes, text }: PlacedDimension | PlacedLabel,
  layer: DxfLayerDefinition,
): void {
  const center = convertPoint(target, text.center);
  addLines(target, block, strokes, layer);
  block.addText(center, TEXT_HEIGHT_MM / target.mmPerUnit, text.content, {
    ...selectLayer(target, layer),
    rotation: -text.angleDeg,
    horizontalAlignment: TextHorizontalAlignment.Center,
    verticalAlignment: TextVerticalAlignment.Middle,
    secondAlignmentPoint: center,
  });
}

/** A DIMENSION is drawn by its anonymous block; readers discard one that has none. */
function addDimension(target: DxfTarget, placed: PlacedDimension): void {
  const { writer } = target;
  const { dimension, line, text } = placed;
  const block = writer.blocks.addBlock(
    `*D${writer.blocks.blocks.length}`,
    writer.document.objects,
    false,
  );
  block.flags = BlockFlags.AnonymousBlock;
  addAnnotation(target, block, placed, DIMENSION_LAYER);
  const direction = getDirection(line.start, line.end);
  writer.addLinearDim(convertPoint(target, dimension.start), convertPoint(target, dimension.end), {
    ...selectLayer(target, DIMENSION_LAYER),
    blockName: block.name,
    styleName: writer.document.dimStyleStandard.name,
    angle: Math.atan2(-direction.y, direction.x) * DEGREES_PER_RADIAN,
    definitionPoint: convertPoint(target, line.end),
    middlePoint: convertPoint(target, text.center),
  });
}

/** MTEXT reads `\`, braces, `^` and `%%` as codes. An empty group keeps two `%` apart. */
function escapeMText(text: string): string {
  return flattenText(text)
    .replace(/[\\{}]/g, '\\$&')
    .replace(/\^/g, '^ ')
    .replace(/%(?=%)/g, '%{}');
}

function addNote(target: DxfTarget, topLeft: Point, heightMm: number, text: string): void {
  target.writer.addMText(
    convertPoint(target, topLeft),
    heightMm / target.mmPerUnit,
    escapeMText(text),
    { ...selectLayer(target, TEXT_LAYER), attachmentPoint: MTextAttachmentPoint.TopLeft },
  );
}

function createTarget(units: UnitSystem): DxfTarget {
  const { unit, mmPerUnit, measurement, dimensionStyle } = UNIT_SETTINGS[units];
  const writer = new DxfWriter();
  writer.setUnits(unit);
  writer.setVariable('$MEASUREMENT', { 70: measurement });
  writer.document.styleStandard.fontFileName = 'arial.ttf';
  const textHeight = TEXT_HEIGHT_MM / mmPerUnit;
  const gap = textHeight / 2;
  Object.assign(writer.document.dimStyleStandard, dimensionStyle, {
    DIMTXT: textHeight,
    DIMTSZ: gap,
    DIMEXO: gap,
    DIMEXE: gap,
    DIMGAP: gap,
  });
  return { writer, mmPerUnit, offsetXMm: 0 };
}

/** The plans and elevations in one row, at full size. The deck plan keeps the model's origin. */
export function serializeDxf(source: DrawingSource): string {
  const { project, t } = source;
  const origin = createTarget(project.units);
  const drawings = [
    ...DRAWING_VIEWS.map((view) => drawView(view, source)),
    drawFootingPlan(source),
  ];
  const layouts = drawings.map((drawing) => layOutDrawing(drawing, FONT_SIZE_MM));
  const titleY = Math.max(...layouts.map(({ bounds }) => bounds.maxY)) + LINE_SPACING_MM;
  const leftMm = layouts[0].bounds.minX;
  let nextLeftMm = leftMm;
  layouts.forEach(({ layers, dimensions, labels, bounds }, index) => {
    const target = { ...origin, offsetXMm: nextLeftMm - bounds.minX };
    for (const layer of layers) addShapes(target, layer);
    for (const dimension of dimensions) addDimension(target, dimension);
    for (const label of labels) addAnnotation(target, target.writer.modelSpace, label, TEXT_LAYER);
    addNote(target, { x: bounds.minX, y: titleY }, TITLE_HEIGHT_MM, drawings[index].title);
    nextLeftMm += bounds.maxX - bounds.minX + VIEW_GAP_MM;
  });
  const notes = [
    project.name,
    t('documents.madeWith'),
    t('settings.disclaimer'),
    ...summarizeFailures(source),
  ];
  notes.forEach((note, index) => {
    const topLeft = { x: leftMm, y: titleY + (index + 2) * LINE_SPACING_MM };
    addNote(origin, topLeft, index === 0 ? TITLE_HEIGHT_MM : TEXT_HEIGHT_MM, note);
  });
  return origin.writer.stringify();
}
