import * as v from 'valibot';

import { EDGE_LENGTH_RANGE_MM } from '../geometry/outlineLimits';
import { createLengthSchema } from './fieldSchemas';

export const SHAPE_TYPES = [
  'rectangle',
  'l_shape',
  't_shape',
  'u_shape',
  'multi_level',
  'octagon',
  'chamfer',
  'wrap_around',
  'gazebo',
  'freehand',
] as const;
export type ShapeType = (typeof SHAPE_TYPES)[number];

/** Left and right are seen from the yard, facing the house: left is the lower x. */
export const SIDES = ['left', 'right'] as const;
export const CHAMFER_CORNERS = [...SIDES, 'both'] as const;
export const SECTION_SIDES = ['front', ...SIDES] as const;
export const WRAP_VARIANTS = ['house_corner', 'pool', 'patio'] as const;
export const POOL_SIDE_COUNTS = [2, 3, 4] as const;
export const GAZEBO_SIDE_COUNTS = [8, 6, 4] as const;

const SizeSchema = createLengthSchema(EDGE_LENGTH_RANGE_MM);
const OffsetSchema = createLengthSchema({
  min: -EDGE_LENGTH_RANGE_MM.max,
  max: EDGE_LENGTH_RANGE_MM.max,
});

/** Depth runs away from the house and width along it. */
const BODY_ENTRIES = { depthMm: SizeSchema, widthMm: SizeSchema };

/** A section that adjoins one side of the section before it, `offsetMm` along that side. */
const AttachedSectionSchema = v.object({
  ...BODY_ENTRIES,
  side: v.picklist(SECTION_SIDES),
  offsetMm: OffsetSchema,
});

const WrapAroundSchema = v.variant('variant', [
  v.object({
    type: v.literal('wrap_around'),
    variant: v.literal('house_corner'),
    frontWallMm: SizeSchema,
    sideWallMm: SizeSchema,
    frontDepthMm: SizeSchema,
    sideDepthMm: SizeSchema,
    side: v.picklist(SIDES),
  }),
  v.object({
    type: v.literal('wrap_around'),
    variant: v.literal('pool'),
    poolLengthMm: SizeSchema,
    poolWidthMm: SizeSchema,
    walkWidthMm: SizeSchema,
    sideCount: v.picklist(POOL_SIDE_COUNTS),
  }),
  v.object({
    type: v.literal('wrap_around'),
    variant: v.literal('patio'),
    ...BODY_ENTRIES,
    patioDepthMm: SizeSchema,
    patioWidthMm: SizeSchema,
    side: v.picklist(SIDES),
  }),
]);

export const ShapeSchema = v.variant('type', [
  v.object({ type: v.literal('rectangle'), ...BODY_ENTRIES }),
  v.object({
    type: v.literal('l_shape'),
    ...BODY_ENTRIES,
    legWidthMm: SizeSchema,
    legDepthMm: SizeSchema,
    side: v.picklist(SIDES),
  }),
  v.object({
    type: v.literal('t_shape'),
    ...BODY_ENTRIES,
    stemWidthMm: SizeSchema,
    stemDepthMm: SizeSchema,
    stemOffsetMm: SizeSchema,
  }),
  v.object({
    type: v.literal('u_shape'),
    ...BODY_ENTRIES,
    armWidthMm: SizeSchema,
    armDepthMm: SizeSchema,
  }),
  v.object({
    type: v.literal('multi_level'),
    ...BODY_ENTRIES,
    attachedSections: v.array(AttachedSectionSchema),
  }),
  v.object({ type: v.literal('octagon'), acrossFlatsMm: SizeSchema, isOnHouse: v.boolean() }),
  v.object({
    type: v.literal('chamfer'),
    ...BODY_ENTRIES,
    chamferLegMm: SizeSchema,
    corners: v.picklist(CHAMFER_CORNERS),
  }),
  WrapAroundSchema,
  v.object({
    type: v.literal('gazebo'),
    acrossFlatsMm: SizeSchema,
    sideCount: v.picklist(GAZEBO_SIDE_COUNTS),
  }),
  v.object({ type: v.literal('freehand'), isGazebo: v.optional(v.boolean()) }),
]);

/** The parameters that generate a project's outlines. A freehand outline is edited directly. */
export type Shape = v.InferOutput<typeof ShapeSchema>;
export type ShapeOfType<T extends ShapeType> = Extract<Shape, { type: T }>;
export type WrapVariant = (typeof WRAP_VARIANTS)[number];
export type AttachedSection = v.InferOutput<typeof AttachedSectionSchema>;
export type ParametricShape = Exclude<Shape, { type: 'freehand' }>;

/** A gazebo that was converted to freehand still has a roof to carry. */
export function isGazeboShape(shape: Shape): boolean {
  return shape.type === 'gazebo' || (shape.type === 'freehand' && shape.isGazebo === true);
}
