import { POST_BASE_HEIGHT_MM, type Footing } from '../../model/footing';
import type { FrameLayout } from '../../model/framing/frame';
import type { Section } from '../../project/sectionSchema';
import { DOWN, RIGHT } from '../dimensions';
import { createLayer, type DrawingSource } from '../drawing';
import { getFootingProfile } from '../elevation';
import {
  describeBeam,
  describeFooting,
  describeJoists,
  describePier,
  describePosts,
  listSectionMembers,
} from '../memberNotes';
import {
  convertToInches,
  createBoxLayer,
  createCallout,
  createDetail,
  createHeightDimensions,
  createInchPoint,
  createPathLayer,
  createShortDimension,
  getDepthIn,
  LUMBER_THICKNESS_IN,
  type Detail,
} from './detail';

/** How far the joist and the ground are drawn on each side of the post. */
const HALF_WIDTH_IN = 18;
/** How far a cap, base, tie or hanger laps its member. */
const CONNECTOR_LAP_IN = 2.5;
const ANCHOR_DEPTH_IN = 6;

/** A section across the beam. x is from the post's center, and heights are above grade. */
export function drawFootingDetail(
  source: DrawingSource,
  section: Section,
  frame: FrameLayout,
  footing: Footing,
): Detail {
  const { project, model, t } = source;
  const { units } = project;
  const { joistSize, beamSize, beamPlyCount, postSize } = section.structure;
  const isFlush = frame.beamStyle === 'flush';
  const hasPost = listSectionMembers(model, section, 'post').length > 0;
  const joistTopIn = convertToInches(frame.joistTopMm);
  const joistBottomIn = joistTopIn - getDepthIn(joistSize);
  const deckTopIn = convertToInches(section.elevationMm);
  const beamTopIn = isFlush ? joistTopIn : joistBottomIn;
  const beamBottomIn = beamTopIn - getDepthIn(beamSize);
  const beamFaceIn = (beamPlyCount * LUMBER_THICKNESS_IN) / 2;
  const postFaceIn = getDepthIn(postSize) / 2;
  const pierTopIn = convertToInches(footing.pierTopMm);
  const postBottomIn = pierTopIn + convertToInches(POST_BASE_HEIGHT_MM);
  const baseBottomIn = -convertToInches(footing.depthMm);
  const baseTopIn = baseBottomIn + convertToInches(footing.thicknessMm);
  const radiusIn = convertToInches(footing.diameterMm) / 2;
  const edgeIn = Math.max(HALF_WIDTH_IN, radiusIn);
  const postFaces: [number, number] = [-postFaceIn, postFaceIn];
  const connectorEndIn = beamFaceIn + CONNECTOR_LAP_IN;

  const postLayers = [
    createBoxLayer('post', postFaces, [postBottomIn, beamBottomIn]),
    createBoxLayer('hardware', postFaces, [beamBottomIn - CONNECTOR_LAP_IN, beamBottomIn]),
    createPathLayer(
      'datum',
      [-beamFaceIn, beamBottomIn + CONNECTOR_LAP_IN],
      [-beamFaceIn, beamBottomIn],
      [beamFaceIn, beamBottomIn],
      [beamFaceIn, beamBottomIn + CONNECTOR_LAP_IN],
    ),
  ];
  const layers = [
    createPathLayer('ground', [-edgeIn, 0], [edgeIn, 0]),
    createLayer('concrete', {
      polygons: [getFootingProfile({ ...footing, centerMm: { x: 0, y: 0 } }, RIGHT)],
    }),
    createPathLayer('datum', [0, pierTopIn], [0, pierTopIn - ANCHOR_DEPTH_IN]),
    createBoxLayer('joist', [-edgeIn, edgeIn], [joistBottomIn, joistTopIn]),
    createBoxLayer('stair', [-edgeIn, edgeIn], [joistTopIn, deckTopIn]),
    ...Array.from({ length: beamPlyCount }, (_, index) => {
      const leftIn = index * LUMBER_THICKNESS_IN - beamFaceIn;
      return createBoxLayer(
        'beam',
        [leftIn, leftIn + LUMBER_THICKNESS_IN],
        [beamBottomIn, beamTopIn],
      );
    }),
    ...(hasPost ? postLayers : []),
    createBoxLayer('hardware', postFaces, [pierTopIn, postBottomIn + CONNECTOR_LAP_IN]),
    createBoxLayer(
      'hardware',
      [beamFaceIn, connectorEndIn],
      isFlush
        ? [joistBottomIn, joistTopIn - 1]
        : [joistBottomIn - CONNECTOR_LAP_IN, joistBottomIn + CONNECTOR_LAP_IN],
    ),
  ];
  const postCallouts = [
    createCallout(postFaceIn, beamBottomIn, t('documents.details.postCap')),
    createCallout(postFaceIn, (postBottomIn + beamBottomIn) / 2, describePosts(source, section)),
  ];
  return createDetail(
    t('documents.details.titles.footing'),
    layers,
    [
      ...createHeightDimensions(-edgeIn, [deckTopIn, 0, baseBottomIn], units),
      createShortDimension(
        createInchPoint(-radiusIn, baseBottomIn),
        createInchPoint(radiusIn, baseBottomIn),
        DOWN,
        units,
      ),
    ],
    [
      createCallout(edgeIn - 1, joistTopIn - 1, describeJoists(source, section)),
      createCallout(
        connectorEndIn,
        joistBottomIn + 2,
        isFlush
          ? t('documents.details.hanger', { size: joistSize })
          : t('documents.details.joistTie'),
      ),
      createCallout(
        beamFaceIn - 1,
        beamBottomIn + CONNECTOR_LAP_IN + 1,
        describeBeam(source, section, frame),
      ),
      ...(hasPost ? postCallouts : []),
      createCallout(
        postFaceIn,
        postBottomIn,
        t(hasPost ? 'documents.details.postBase' : 'documents.details.noPosts'),
      ),
      createCallout(postFaceIn, (pierTopIn + baseTopIn) / 2, describePier(source, footing)),
      createCallout(radiusIn - 1, (baseTopIn + baseBottomIn) / 2, describeFooting(source, footing)),
    ],
  );
}
