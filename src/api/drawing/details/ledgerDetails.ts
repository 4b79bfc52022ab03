// x is out from the sheathing, or along the ledger from its end. Heights are from the ledger's top.
import type { JoistSize } from '../../lumber/sizes';
import { FASTENER_END_DISTANCE_MM, LATERAL_TIE_COUNT } from '../../model/framing/details/ledger';
import type { LedgerLayout } from '../../model/framing/frame';
import type { Section } from '../../project/sectionSchema';
import { MM_PER_INCH } from '../../units/conversion';
import { formatShortLength } from '../../units/formatLength';
import { formatLoad } from '../../units/formatLoad';
import { UP } from '../dimensions';
import { createLayer, type DrawingLayer, type DrawingSource } from '../drawing';
import { describeJoists } from '../memberNotes';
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

/** Table R507.9.1.3(2) and Figure R507.9.1.3(1). */
const FASTENER_PLACEMENT_IN = {
  top: 2,
  bottom: 0.75,
  minRows: 1.625,
  maxRows: 5,
  minEnd: 2,
  maxEnd: 5,
  bandTop: 0.75,
  bandBottom: 2,
};
/** Below the ledger's top. A ledger is never a 2x6. */
const BOTTOM_ROW_DEPTHS_IN: Record<JoistSize, number> = {
  '2x6': 4.5,
  '2x8': 5.5,
  '2x10': 6.5,
  '2x12': 7.5,
};
const FASTENER_RADIUS_IN = 0.25;
const WASHER_RADIUS_IN = 0.6;
/** R507.9.2. */
const LATERAL_TIE_LOAD_LB = 750;

const SHEATHING_IN = 0.5;
const BAND_BACK_IN = -SHEATHING_IN - LUMBER_THICKNESS_IN;
const WALL_BACK_IN = -6;
const WALL_TOP_IN = 9;
const FLASHING_TOP_IN = 5;
const HOUSE_FLOOR_IN = 1.5;
const JOIST_END_IN = 17;
const HANGER_END_IN = 3.5;
const TIE_END_IN = 12;

function getRowHeightsIn({ size }: LedgerLayout): [top: number, bottom: number] {
  const bottomDepthIn = BOTTOM_ROW_DEPTHS_IN[size];
  const { top, maxRows } = FASTENER_PLACEMENT_IN;
  return [-Math.max(top, bottomDepthIn - maxRows), -bottomDepthIn];
}

export function describeLedgerFasteners(
  { project, t }: DrawingSource,
  { structure }: Section,
  { fastenerSpacingMm }: LedgerLayout,
): string {
  const { site, units } = project;
  if (site.houseWallType === 'concrete') return t('documents.details.concreteAnchors');
  if (site.houseWallType !== 'wood_band_joist' || fastenerSpacingMm === null)
    return t('documents.details.engineeredFasteners');
  return t(`documents.details.fasteners.${structure.ledgerFastener}`, {
    spacing: formatShortLength(fastenerSpacingMm, units),
  });
}

function createWallLayers(isFramed: boolean, bottomIn: number): DrawingLayer[] {
  const sillTopIn = bottomIn - SHEATHING_IN;
  const sillBottomIn = sillTopIn - LUMBER_THICKNESS_IN;
  const wallBottomIn = sillBottomIn + WALL_BACK_IN / 2;
  if (!isFramed)
    return [createBoxLayer('concrete', [WALL_BACK_IN, 0], [wallBottomIn, WALL_TOP_IN])];
  const framing: [number, number] = [WALL_BACK_IN, -SHEATHING_IN];
  return [
    createBoxLayer('concrete', framing, [wallBottomIn, sillBottomIn]),
    createBoxLayer('guard', framing, [sillBottomIn, WALL_TOP_IN]),
    createBoxLayer('house', framing, [sillBottomIn, sillTopIn]),
    createBoxLayer('house', framing, [HOUSE_FLOOR_IN, HOUSE_FLOOR_IN + LUMBER_THICKNESS_IN]),
    createBoxLayer('house', [BAND_BACK_IN, -SHEATHING_IN], [sillTopIn, HOUSE_FLOOR_IN]),
    createBoxLayer('house', [-SHEATHING_IN, 0], [sillBottomIn, WALL_TOP_IN]),
  ];
}

export function drawLedgerSection(
  source: DrawingSource,
  section: Section,
  ledger: LedgerLayout,
): Detail {
  const { t } = source;
  const { site, units } = source.project;
  const isFramed = site.houseWallType === 'wood_band_joist';
  const faceIn = LUMBER_THICKNESS_IN;
  const bottomIn = -getDepthIn(ledger.size);
  const joistBottomIn = -getDepthIn(section.structure.joistSize);
  const boardTopIn = getBoardThicknessIn(section);
  const rowHeightsIn = getRowHeightsIn(ledger);
  const tieHeightIn = bottomIn - SHEATHING_IN - faceIn / 2;
  const createBoltLayers = (heightIn: number, tipIn: number, headIn: number): DrawingLayer[] => [
    createBoxLayer(
      'hardware',
      [tipIn, headIn],
      [heightIn - FASTENER_RADIUS_IN, heightIn + FASTENER_RADIUS_IN],
    ),
    createBoxLayer(
      'hardware',
      [headIn, headIn + FASTENER_RADIUS_IN],
      [heightIn - WASHER_RADIUS_IN, heightIn + WASHER_RADIUS_IN],
    ),
  ];
  return createDetail(
    t('documents.details.titles.ledger'),
    [
      ...createWallLayers(isFramed, bottomIn),
      createBoxLayer('joist', [faceIn, JOIST_END_IN], [joistBottomIn, 0]),
      createBoxLayer('ledger', [0, faceIn], [bottomIn, 0]),
      createBoxLayer('stair', [SHEATHING_IN, JOIST_END_IN], [0, boardTopIn]),
      createBoxLayer('hardware', [faceIn, HANGER_END_IN], [joistBottomIn, -1]),
      createBoxLayer(
        'hardware',
        [TIE_END_IN / 2, TIE_END_IN],
        [tieHeightIn - WASHER_RADIUS_IN, joistBottomIn],
      ),
      createPathLayer('datum', [WALL_BACK_IN + faceIn, tieHeightIn], [TIE_END_IN / 2, tieHeightIn]),
      ...rowHeightsIn.flatMap((heightIn) =>
        createBoltLayers(heightIn, BAND_BACK_IN - SHEATHING_IN, faceIn),
      ),
      createPathLayer('datum', [0, FLASHING_TOP_IN], [0, 0], [faceIn, 0], [faceIn, -SHEATHING_IN]),
    ],
    createHeightDimensions(WALL_BACK_IN, [0, bottomIn], units),
    [
      createCallout(0, FLASHING_TOP_IN, t('documents.details.flashing')),
      createCallout(
        BAND_BACK_IN + faceIn / 2,
        HOUSE_FLOOR_IN / 2,
        t(`checks.ledger_wall.${site.houseWallType}`),
      ),
      createCallout(JOIST_END_IN - 1, -1, describeJoists(source, section)),
      createCallout(
        faceIn / 2,
        rowHeightsIn[0],
        `${t('documents.details.ledger', { size: ledger.size })} ${describeLedgerFasteners(source, section, ledger)}`,
      ),
      createCallout(
        HANGER_END_IN,
        joistBottomIn + 1,
        t('documents.details.hanger', { size: section.structure.joistSize }),
      ),
      createCallout(TIE_END_IN, tieHeightIn, describeLateralTies(source)),
    ],
  );
}

export function describeLateralTies({ project, t }: DrawingSource): string {
  return t('documents.details.lateralTies', {
    tieCount: LATERAL_TIE_COUNT,
    load: formatLoad(LATERAL_TIE_LOAD_LB, project.units),
  });
}

/** The face of the ledger at one end. It applies to a wood band joist only. */
export function drawLedgerPattern(
  source: DrawingSource,
  section: Section,
  ledger: LedgerLayout,
  spacingMm: number,
): Detail {
  const { t } = source;
  const { units } = source.project;
  const [topRowIn, bottomRowIn] = getRowHeightsIn(ledger);
  const bottomIn = -getDepthIn(ledger.size);
  const [firstIn, secondIn, thirdIn] = [0, 1, 2].map((index) =>
    convertToInches(FASTENER_END_DISTANCE_MM + index * spacingMm),
  );
  const centers = [
    createInchPoint(firstIn, topRowIn),
    createInchPoint(firstIn, bottomRowIn),
    createInchPoint(secondIn, bottomRowIn),
    createInchPoint(thirdIn, topRowIn),
  ];
  const stations = [0, firstIn, secondIn, thirdIn].map((xIn) => createInchPoint(xIn, 0));
  const limits = Object.fromEntries(
    Object.entries(FASTENER_PLACEMENT_IN).map(([name, lengthIn]) => [
      name,
      formatShortLength(lengthIn * MM_PER_INCH, units),
    ]),
  ) as Record<keyof typeof FASTENER_PLACEMENT_IN, string>;
  return createDetail(
    t('documents.details.titles.ledgerPattern'),
    [
      createBoxLayer('rim', [0, thirdIn + firstIn], [bottomIn, 0]),
      createLayer('hardware', {
        circles: centers.map((center) => ({ center, radiusMm: WASHER_RADIUS_IN * MM_PER_INCH })),
      }),
    ],
    [
      ...stations
        .slice(1)
        .map((end, index) => createShortDimension(stations[index], end, UP, units)),
      ...[topRowIn, bottomRowIn].flatMap((heightIn) =>
        createHeightDimensions(0, [0, heightIn], units),
      ),
    ],
    [
      createCallout(thirdIn, topRowIn, describeLedgerFasteners(source, section, ledger)),
      createCallout(
        thirdIn + firstIn,
        bottomRowIn,
        t('documents.details.fastenerPlacement', limits),
      ),
    ],
  );
}
