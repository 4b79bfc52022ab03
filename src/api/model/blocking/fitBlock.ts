import { createLocalAxes } from '../../geometry/localAxes';
import type { Point } from '../../geometry/point';
import { ACTUAL_SIZES, LUMBER_THICKNESS_MM, type LumberSize } from '../../lumber/sizes';
import type { Section } from '../../project/sectionSchema';
import { MM_PER_INCH } from '../../units/conversion';
import { isLessThan } from '../../units/tolerance';
import type { Frame } from '../framing/frame';
import { MIN_BLOCK_LENGTH_MM } from '../member';
import { createMemberList, type MemberList } from '../memberList';
import { createLevelSolid } from '../solids';
import { findGaps, type BandCut } from './findGaps';
import { addToIndex, createFramingIndex, type FramingIndex } from './framingIndex';

/** What lies directly under a section's boards. Guard posts and blocks are added to it in turn. */
export interface JoistLayer {
  section: Section;
  frame: Frame;
  index: FramingIndex;
  blocks: MemberList;
}

/** About 70° off square. A longer bevel is a feather edge, so that end is cut square. */
const MAX_BEVEL_MM = 4 * MM_PER_INCH;

export function createJoistLayer(section: Section, frame: Frame): JoistLayer {
  const { joistTopMm } = frame.layout;
  const heightsMm = { min: joistTopMm - LUMBER_THICKNESS_MM, max: joistTopMm };
  return {
    section,
    frame,
    index: createFramingIndex(frame.members, heightsMm),
    blocks: createMemberList(`${section.id}-surface-block`, { sectionId: section.id }),
  };
}

export function getJoistSpacingMm(section: Section): number {
  return section.structure.joistSpacingIn * MM_PER_INCH;
}

/** Long enough to cross one joist bay at 60° off square. */
export function getMaxBlockLengthMm(section: Section): number {
  return 2 * getJoistSpacingMm(section);
}

function limitBevel(cut: BandCut, squareX: number): BandCut {
  return Math.abs(cut.atMinY - cut.atMaxY) > MAX_BEVEL_MM
    ? { atMinY: squareX, atMaxY: squareX }
    : cut;
}

/**
 * Adds a block on edge through `center`, cut to the members at both of its ends. Returns false when
 * `center` is not clear, or those members are too near or too far apart.
 */
export function fitBlock(
  { section, frame, index, blocks }: JoistLayer,
  center: Point,
  direction: Point,
  size: LumberSize,
): boolean {
  const axes = createLocalAxes(center, direction);
  const maxLengthMm = getMaxBlockLengthMm(section);
  const maxY = LUMBER_THICKNESS_MM / 2;
  const band = { minX: -maxLengthMm, minY: -maxY, maxX: maxLengthMm, maxY };
  const gap = findGaps(index, axes, band).find(({ min, max }) => min <= 0 && max >= 0);
  if (!gap?.startCut || !gap.endCut) return false;
  if (isLessThan(gap.max - gap.min, MIN_BLOCK_LENGTH_MM) || gap.max - gap.min > maxLengthMm)
    return false;

  const startCut = limitBevel(gap.startCut, gap.min);
  const endCut = limitBevel(gap.endCut, gap.max);
  const ring = [
    { x: startCut.atMinY, y: -maxY },
    { x: endCut.atMinY, y: -maxY },
    { x: endCut.atMaxY, y: maxY },
    { x: startCut.atMaxY, y: maxY },
  ];
  const { depthMm } = ACTUAL_SIZES[size];
  const block = blocks.addMember(
    { type: 'blocking', material: section.structure.species, size },
    createLevelSolid(axes, ring, frame.layout.joistTopMm - depthMm, depthMm),
  );
  addToIndex(index, block);
  return true;
}
