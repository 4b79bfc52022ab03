import {
  EDGE_LENGTH_RANGE_MM,
  MAX_TOTAL_AREA_MM2,
  MAX_VERTEX_COUNT,
  MIN_OUTLINE_WIDTH_MM,
} from '../geometry/outlineLimits';
import type { OutlineError } from '../geometry/validateOutline';
import type { Translator } from '../i18n/translator';
import type { UnitSystem } from '../units/conversion';
import { formatArea } from '../units/formatArea';
import { formatLength } from '../units/formatLength';

export interface ProjectError {
  code:
    | OutlineError['code']
    | 'sections_overlap'
    | 'section_misplaced'
    | 'hole_outside_outline'
    | 'invalid_field';
  /** The edges at fault, where the fault is an outline's. */
  edgeIds: string[];
}

export function describeProjectError(
  { code }: ProjectError,
  t: Translator,
  units: UnitSystem,
): string {
  return t(`outline.${code}`, {
    minEdge: formatLength(EDGE_LENGTH_RANGE_MM.min, units),
    maxEdge: formatLength(EDGE_LENGTH_RANGE_MM.max, units),
    minWidth: formatLength(MIN_OUTLINE_WIDTH_MM, units),
    maxArea: formatArea(MAX_TOTAL_AREA_MM2, units),
    maxVertexCount: MAX_VERTEX_COUNT,
  });
}
