import { sumBy } from '../../../collections';
import type { Connection } from '../../connection';
import type { UnmarkedMember } from '../../member';
import type { SectionLayout } from '../chooseLayout';
import type { LedgerLayout } from '../frame';
import type { FrameSettings } from '../frameSettings';
import type { SupportedBeam } from '../posts/placePosts';
import { convertToZone, type Zone, type ZoneEdge } from '../zones/zone';
import { cutBeamPieces } from './beamPieces';
import { cutBlocking } from './blocking';
import { createBraceMember, getBraceTop, layOutBraces } from './braces';
import { countRimCorners, cutEdgePieces, hasRim } from './edgePieces';
import { countJoistConnections } from './joistConnections';
import { cutJoists, type CutJoist } from './joistPieces';
import { countLedgerConnections, getLedgerSize } from './ledger';
import { convertPieceToPlan, createPieceMember, type Piece } from './piece';
import { createPostMembers } from './postMembers';

export interface BuiltJoist extends CutJoist {
  zone: Zone;
  members: UnmarkedMember[];
}

export interface BuiltBeam extends SupportedBeam {
  members: UnmarkedMember[];
}

/** A frame's members, grouped so that each check can name the ones at fault. */
export interface FrameMembers {
  joists: BuiltJoist[];
  beams: BuiltBeam[];
  ledgers: UnmarkedMember[];
  posts: UnmarkedMember[];
  all: UnmarkedMember[];
  connections: Connection[];
}

type PieceType = 'ledger' | 'rim' | 'joist' | 'blocking' | 'beam';

/** Turns pieces into numbered members. Pieces are in plan coordinates unless a zone is given. */
function createMemberFactory(
  settings: FrameSettings,
): (type: PieceType, pieces: readonly Piece[], zone?: Zone) => UnmarkedMember[] {
  const { joistSize, beamSize } = settings.structure;
  const sizes = {
    ledger: getLedgerSize(settings),
    beam: beamSize,
    rim: joistSize,
    joist: joistSize,
    blocking: joistSize,
  };
  let memberCount = 0;
  return (type, pieces, zone) =>
    pieces.map((piece) => {
      const id = `${settings.sectionId}/frame/${memberCount++}`;
      const topMm = type === 'beam' ? settings.beamTopMm : settings.joistTopMm;
      return createPieceMember(
        zone ? convertPieceToPlan(piece, zone) : piece,
        { id, type, size: sizes[type], topMm },
        settings,
      );
    });
}

/** Step 12. Cuts every piece of the frame to its true length, and counts the hardware that joins them. */
export function createFrameMembers(
  layout: SectionLayout,
  ledger: LedgerLayout | null,
  settings: FrameSettings,
): FrameMembers {
  const { zoneLayouts } = layout;
  const createMembers = createMemberFactory(settings);
  const createEdgeMembers = (
    type: PieceType,
    isIncluded: (edge: ZoneEdge) => boolean,
  ): UnmarkedMember[] =>
    zoneLayouts.flatMap((zoneLayout) => {
      const pieces = zoneLayout.zone.edges
        .filter(isIncluded)
        .flatMap((edge) => cutEdgePieces(edge, zoneLayout, settings));
      return createMembers(type, pieces, zoneLayout.zone);
    });

  const ledgers = createEdgeMembers('ledger', (edge) => edge.role === 'ledger');
  const rims = createEdgeMembers('rim', (edge) => hasRim(edge, settings));
  const beams = layout.beams.map((beam) => ({
    ...beam,
    members: createMembers('beam', cutBeamPieces(beam, layout.beams, settings)),
  }));
  const joists = zoneLayouts.flatMap((zoneLayout) => {
    const { zone } = zoneLayout;
    return cutJoists(zoneLayout, settings).map((joist) => ({
      ...joist,
      zone,
      members: createMembers('joist', joist.pieces, zone),
    }));
  });
  const braces = layOutBraces(layout, ledger !== null, settings);
  const blocking = zoneLayouts.flatMap(({ zone }) => {
    const bracePoints = braces
      .filter((brace) => brace.blockedZone === zone)
      .map((brace) => convertToZone(getBraceTop(brace, settings), zone));
    return createMembers(
      'blocking',
      cutBlocking(
        joists.filter((joist) => joist.zone === zone),
        bracePoints,
        zone,
        settings,
      ),
      zone,
    );
  });
  const posts = createPostMembers(layout.posts, settings);

  const { postSize, beamPlyCount } = settings.structure;
  return {
    joists,
    beams,
    ledgers,
    posts,
    all: [
      ...ledgers,
      ...posts,
      ...[...beams, ...joists].flatMap(({ members }) => members),
      ...rims,
      ...blocking,
      ...braces.map((brace, index) =>
        createBraceMember(brace, `${settings.sectionId}/brace/${index}`, settings),
      ),
    ],
    connections: [
      ...countJoistConnections(joists, settings),
      ...(ledger ? countLedgerConnections(ledger, ledgers, settings) : []),
      {
        kind: 'rim_corner',
        count: sumBy(zoneLayouts, ({ zone }) => countRimCorners(zone, settings)),
      },
      { kind: 'post_cap', postSize, plyCount: beamPlyCount, count: posts.length },
    ],
  };
}
