// Heights are from the top of the boards.
import { getBounds } from '../../geometry/polygon';
import { GUARD_SPHERE_MM, MAX_GUARD_POST_SPACING_MM } from '../../irc/guardLimits';
import type { DeckModel } from '../../model/deckModel';
import {
  BALUSTER_WIDTH_MM,
  CAP_WIDTH_MM,
  POST_WIDTH_MM,
  RAIL_DEPTH_MM,
} from '../../model/guards/guardDimensions';
import type { GuardBay } from '../../model/guards/guardRun';
import type { MemberType } from '../../model/member';
import type { Section } from '../../project/sectionSchema';
import { MM_PER_INCH } from '../../units/conversion';
import { formatLength, formatShortLength } from '../../units/formatLength';
import { formatLoad } from '../../units/formatLoad';
import { UP } from '../dimensions';
import type { DrawingSource } from '../drawing';
import { listSectionMembers } from '../memberNotes';
import { getSilhouette } from '../silhouettes';
import {
  convertToInches,
  createBoxLayer,
  createCallout,
  createDetail,
  createHeightDimensions,
  createInchPoint,
  createPathLayer,
  createShortDimension,
  getBoardThicknessIn,
  getDepthIn,
  LUMBER_THICKNESS_IN,
  type Detail,
} from './detail';

const POST_WIDTH_IN = convertToInches(POST_WIDTH_MM);
const BALUSTER_WIDTH_IN = convertToInches(BALUSTER_WIDTH_MM);
const CAP_OVERHANG_IN = convertToInches(CAP_WIDTH_MM - POST_WIDTH_MM) / 2;
const RAIL_DEPTH_IN = convertToInches(RAIL_DEPTH_MM);
/** DCA 6. */
const BOLT_EDGE_DISTANCE_IN = 2;
/** Table R301.5. */
const GUARD_LOAD_LB = 200;
const JOIST_END_IN = 24;
const TIE_LENGTH_IN = 7;

type Interval = [number, number];

/** The bottom and top of each part, as the model builds it. */
function getGuardHeightsIn(
  model: DeckModel,
  section: Section,
): Record<'post' | 'baluster' | 'bottomRail' | 'topRail' | 'cap' | 'boards' | 'rim', Interval> {
  function getHeightsIn(type: MemberType): Interval {
    const corners = listSectionMembers(model, section, type).flatMap((member) =>
      getSilhouette(member, ({ x, z }) => ({ x, y: z })),
    );
    const { minY, maxY } = getBounds(corners);
    return [
      convertToInches(minY - section.elevationMm),
      convertToInches(maxY - section.elevationMm),
    ];
  }
  const [railBottomIn, railTopIn] = getHeightsIn('rail');
  const boardBottomIn = -getBoardThicknessIn(section);
  const rimBottomIn = boardBottomIn - getDepthIn(section.structure.joistSize);
  return {
    post: [rimBottomIn, railTopIn],
    baluster: getHeightsIn('baluster'),
    bottomRail: [railBottomIn, railBottomIn + RAIL_DEPTH_IN],
    topRail: [railTopIn - RAIL_DEPTH_IN, railTopIn],
    cap: [railTopIn, section.guard.heightIn],
    boards: [boardBottomIn, 0],
    rim: [rimBottomIn, boardBottomIn],
  };
}

/** A section through the rim. x is in from its outer face. */
export function drawGuardPostDetail(
  { project, model, t }: DrawingSource,
  section: Section,
): Detail {
  const { units } = project;
  const { post, cap, boards, rim } = getGuardHeightsIn(model, section);
  const postBackIn = LUMBER_THICKNESS_IN + POST_WIDTH_IN;
  const [lowerBoltIn, upperBoltIn] = [
    rim[0] + BOLT_EDGE_DISTANCE_IN,
    rim[1] - BOLT_EDGE_DISTANCE_IN,
  ];
  return createDetail(
    t('documents.details.titles.guardPost'),
    [
      createBoxLayer('joist', [0, JOIST_END_IN], rim),
      createBoxLayer('beam', [0, LUMBER_THICKNESS_IN], rim),
      createBoxLayer('stair', [0, JOIST_END_IN], boards),
      createBoxLayer('guard', [LUMBER_THICKNESS_IN, postBackIn], post),
      createBoxLayer(
        'guard',
        [LUMBER_THICKNESS_IN - CAP_OVERHANG_IN, postBackIn + CAP_OVERHANG_IN],
        cap,
      ),
      createBoxLayer(
        'hardware',
        [postBackIn, postBackIn + TIE_LENGTH_IN],
        [upperBoltIn - 1, upperBoltIn + 1],
      ),
      ...[lowerBoltIn, upperBoltIn].map((heightIn) =>
        createPathLayer('datum', [-1, heightIn], [postBackIn + 1, heightIn]),
      ),
    ],
    createHeightDimensions(0, [cap[1], 0], units),
    [
      createCallout(
        postBackIn,
        cap[1] - 1,
        t('documents.details.guardLoad', { load: formatLoad(GUARD_LOAD_LB, units) }),
      ),
      createCallout(
        postBackIn - 1,
        cap[1] / 2,
        t('documents.details.guardPost', {
          spacing: formatLength(MAX_GUARD_POST_SPACING_MM, units),
        }),
      ),
      createCallout(postBackIn + TIE_LENGTH_IN, upperBoltIn, t('documents.details.guardTie')),
      createCallout(
        postBackIn + 1,
        lowerBoltIn,
        t('documents.details.guardBolts', { size: section.structure.joistSize }),
      ),
    ],
  );
}

/** One bay from outside the deck. x is from the face of its first post. */
export function drawGuardBayDetail(
  { project, model, t }: DrawingSource,
  section: Section,
  bay: GuardBay,
): Detail {
  const { units } = project;
  const { baluster, bottomRail, topRail, cap, boards, rim } = getGuardHeightsIn(model, section);
  const openingIn = convertToInches(bay.openingMm);
  const ends: Interval = [
    -POST_WIDTH_IN - CAP_OVERHANG_IN,
    openingIn + POST_WIDTH_IN + CAP_OVERHANG_IN,
  ];
  const balusterMarksIn = bay.balusterMarksMm.map(convertToInches);
  const sphere = formatShortLength(GUARD_SPHERE_MM, units);
  return createDetail(
    t('documents.details.titles.guardBay'),
    [
      createBoxLayer('rim', ends, rim),
      createBoxLayer('stair', ends, boards),
      ...[bottomRail, topRail].map((rail) => createBoxLayer('joist', [0, openingIn], rail)),
      ...balusterMarksIn.map((xIn) =>
        createBoxLayer('guard', [xIn, xIn + BALUSTER_WIDTH_IN], baluster),
      ),
      ...[-POST_WIDTH_IN, openingIn].map((xIn) =>
        createBoxLayer('guard', [xIn, xIn + POST_WIDTH_IN], [0, cap[0]]),
      ),
      createBoxLayer('guard', ends, cap),
    ],
    [
      ...createHeightDimensions(ends[0], [cap[1], 0], units),
      createShortDimension(
        createInchPoint(0, cap[1]),
        createInchPoint(openingIn, cap[1]),
        UP,
        units,
      ),
    ],
    [
      createCallout(openingIn - 1, topRail[0] + 1, t('documents.details.rails')),
      createCallout(
        Math.max(...balusterMarksIn) + 1,
        cap[1] / 2,
        t('documents.details.balusters', { gap: formatShortLength(bay.gapMm, units), sphere }),
      ),
      createCallout(
        openingIn - 1,
        bottomRail[0],
        t('documents.details.bottomGap', {
          gap: formatShortLength(bottomRail[0] * MM_PER_INCH, units),
        }),
      ),
    ],
  );
}
