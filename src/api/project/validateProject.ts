import * as v from 'valibot';

import { sumBy } from '../collections';
import { getOverlapAreaMm2 } from '../geometry/clipping';
import { getRegionEdges, type OutlineVertex } from '../geometry/outline';
import { MAX_TOTAL_AREA_MM2, MIN_OUTLINE_WIDTH_MM } from '../geometry/outlineLimits';
import type { Point } from '../geometry/point';
import {
  getRegionArea,
  getRings,
  getRingSegments,
  getSignedArea,
  isPointInRing,
} from '../geometry/polygon';
import { areSegmentsCrossing, getDistanceToSegment } from '../geometry/segment';
import { validateOutline } from '../geometry/validateOutline';
import { createFailure, createSuccess, type Result } from '../result';
import { isAtLeast, isAtMost } from '../units/tolerance';
import type { ProjectError } from './projectError';
import { ProjectSchema, type Project } from './projectSchema';
import type { Section } from './sectionSchema';
import type { Shape } from './shapeSchema';
import { getShapeDimensions } from './shapes/shapeDimensions';

/** Sections that share an angled edge overlap by rounding alone; this is far above that. */
const MAX_SECTION_OVERLAP_MM2 = 1000;

function createError(code: ProjectError['code']): ProjectError {
  return { code, edgeIds: [] };
}

function hasUniqueIds(items: readonly { id: string }[]): boolean {
  return new Set(items.map(({ id }) => id)).size === items.length;
}

function arePointsClearOfRing(points: readonly Point[], ring: readonly Point[]): boolean {
  return getRingSegments(ring).every((segment) =>
    points.every((point) => isAtLeast(getDistanceToSegment(point, segment), MIN_OUTLINE_WIDTH_MM)),
  );
}

function isHoleInside(hole: readonly OutlineVertex[], outline: readonly OutlineVertex[]): boolean {
  const holeSegments = getRingSegments(hole);
  return (
    isPointInRing(hole[0], outline) &&
    arePointsClearOfRing(hole, outline) &&
    arePointsClearOfRing(outline, hole) &&
    !getRingSegments(outline).some((segment) =>
      holeSegments.some((holeSegment) => areSegmentsCrossing(segment, holeSegment)),
    )
  );
}

function findSectionError(section: Section): ProjectError | null {
  for (const ring of getRings(section)) {
    const result = validateOutline(ring);
    if (!result.ok) return result.error;
    const hasExpectedWinding = getSignedArea(ring) > 0 === (ring === section.outline);
    if (!hasExpectedWinding || result.value.length !== ring.length)
      return createError('invalid_field');
  }
  if (!hasUniqueIds(getRegionEdges(section))) return createError('invalid_field');
  const areHolesInside = section.holes.every((hole) => isHoleInside(hole, section.outline));
  return areHolesInside ? null : createError('hole_outside_outline');
}

function findGeometryError(sections: readonly Section[]): ProjectError | null {
  for (const [index, section] of sections.entries()) {
    const error = findSectionError(section);
    if (error) return error;
    const isOverlapping = sections
      .slice(0, index)
      .some((other) => getOverlapAreaMm2(section, other) > MAX_SECTION_OVERLAP_MM2);
    if (isOverlapping) return createError('sections_overlap');
  }
  return sumBy(sections, getRegionArea) > MAX_TOTAL_AREA_MM2 ? createError('area_too_large') : null;
}

function findShapeError(shape: Shape): ProjectError | null {
  const invalidDimension = getShapeDimensions(shape).find(
    ({ valueMm, rangeMm }) => !(isAtLeast(valueMm, rangeMm.min) && isAtMost(valueMm, rangeMm.max)),
  );
  if (!invalidDimension) return null;
  return createError(invalidDimension.key === 'offsetMm' ? 'section_misplaced' : 'invalid_field');
}

function hasConsistentReferences({ shape, sections, stairs }: Project): boolean {
  const shapeSectionCount = shape.type === 'multi_level' ? shape.attachedSections.length + 1 : 1;
  return (
    (shape.type === 'freehand' || sections.length === shapeSectionCount) &&
    hasUniqueIds(sections) &&
    hasUniqueIds(stairs) &&
    stairs.every((stair) => sections.some(({ id }) => id === stair.sectionId))
  );
}

/** The one validation of a project, for edits, storage and backups. */
export function parseProject(input: unknown): Result<Project, ProjectError> {
  const { success, output } = v.safeParse(ProjectSchema, input, { abortEarly: true });
  if (!success || !hasConsistentReferences(output))
    return createFailure(createError('invalid_field'));
  const error = findShapeError(output.shape) ?? findGeometryError(output.sections);
  return error ? createFailure(error) : createSuccess(output);
}
