import { createCantileverLookup, type CantileverLookup } from '../../irc/joistCantilevers';
import { ACTUAL_SIZES, BOARD_THICKNESS_MM, LUMBER_THICKNESS_MM } from '../../lumber/sizes';
import { getLongestStockMm } from '../../lumber/stockLengths';
import { getStructureJoistSpanMm } from '../../project/joistBay';
import type { Project, Site } from '../../project/projectSchema';
import type { BeamStyle, Section, Structure } from '../../project/sectionSchema';
import { isGazeboShape } from '../../project/shapeSchema';
import { MM_PER_INCH } from '../../units/conversion';
import { isAtLeast } from '../../units/tolerance';
import { POST_BOTTOM_MM } from '../footing';

/** Computed positions this close together are the same point of the frame. */
export const POSITION_TOLERANCE_MM = 1;

/** A shorter post would split. */
const MIN_POST_LENGTH_MM = 6 * MM_PER_INCH;

/** The inputs of one section, resolved into what the framing steps use. */
export interface FrameSettings {
  sectionId: string;
  structure: Structure;
  site: Site;
  isLedgerAllowed: boolean;
  /** A gazebo's beams follow its edges and end on posts, where the roof's posts will stand. */
  hasCornerPosts: boolean;
  /** False on a low deck, whose beams sit in bases on the piers. */
  hasPosts: boolean;
  beamStyle: BeamStyle;
  joistSpacingMm: number;
  beamWidthMm: number;
  postWidthMm: number;
  joistTopMm: number;
  joistBottomMm: number;
  beamTopMm: number;
  beamBottomMm: number;
  longestStockMm: number;
  allowableJoistSpanMm: number;
  getAllowableCantileverMm: CantileverLookup;
}

export function createFrameSettings(section: Section, project: Project): FrameSettings {
  const { structure, decking } = section;
  const joistTopMm = section.elevationMm - BOARD_THICKNESS_MM[decking.boardThickness];
  const joistBottomMm = joistTopMm - ACTUAL_SIZES[structure.joistSize].depthMm;
  const beamDepthMm = ACTUAL_SIZES[structure.beamSize].depthMm;
  const hasRoomForDropBeam = isAtLeast(joistBottomMm - beamDepthMm, POST_BOTTOM_MM);
  const beamStyle = hasRoomForDropBeam ? structure.beamStyle : 'flush';
  const beamTopMm = beamStyle === 'drop' ? joistBottomMm : joistTopMm;
  return {
    sectionId: section.id,
    structure,
    site: project.site,
    // Boards at 90° turn the joists parallel to the house, so nothing would bear on a ledger.
    isLedgerAllowed: structure.attachment === 'ledger' && decking.boardAngleDeg !== 90,
    hasCornerPosts: isGazeboShape(project.shape),
    hasPosts: isAtLeast(beamTopMm - beamDepthMm - POST_BOTTOM_MM, MIN_POST_LENGTH_MM),
    beamStyle,
    joistSpacingMm: structure.joistSpacingIn * MM_PER_INCH,
    beamWidthMm: structure.beamPlyCount * LUMBER_THICKNESS_MM,
    postWidthMm: ACTUAL_SIZES[structure.postSize].depthMm,
    joistTopMm,
    joistBottomMm,
    beamTopMm,
    beamBottomMm: beamTopMm - beamDepthMm,
    longestStockMm: getLongestStockMm(project.priceList.stockLengthsFt, structure.species),
    allowableJoistSpanMm: getStructureJoistSpanMm(structure),
    getAllowableCantileverMm: createCantileverLookup({
      species: structure.species,
      size: structure.joistSize,
      designLoad: structure.designLoad,
    }),
  };
}
