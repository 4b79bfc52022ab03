import { getBoundsRing } from '../../geometry/localAxes';
import type { Bounds } from '../../geometry/polygon';
import { ACTUAL_SIZES, BOARD_THICKNESS_MM } from '../../lumber/sizes';
import { getBoardStock } from '../decking/boardStock';
import { getRipWidthMm, type MemberList, type MemberStock } from '../memberList';
import { createCrosswiseSolid } from '../solids';
import type { Flight } from './flight';
import type { StepMark } from './stairLayout';
import { getTreadSeatMm, RISER_BOARD_SIZE, RISER_BOARD_THICKNESS_MM } from './stringers';

const RISER_BOARD_DEPTH_MM = ACTUAL_SIZES[RISER_BOARD_SIZE].depthMm;

export function getStepMarks({ riserCount, riseMm, stair }: Flight): StepMark[] {
  return Array.from({ length: riserCount }, (_, index) => {
    const stepRiseMm = riseMm * ((index + 1) / riserCount);
    return {
      riseMm: stepRiseMm,
      runMm: index * stair.treadMm,
      diagonalMm: Math.hypot(stepRiseMm, (index + 1) * stair.treadMm),
    };
  });
}

/** Adds the tread boards and riser boards. The rim is the top riser. */
export function addSteps(list: MemberList, flight: Flight): void {
  const { axes, section, stair, riserCount, bottomMm } = flight;
  const { decking } = section;
  const { nosingMm, widthsMm } = flight.treadBoards;

  function addBoard(stock: MemberStock, sideBounds: Bounds): void {
    const spanMm = { min: 0, max: stair.widthMm };
    list.addMember(stock, createCrosswiseSolid(axes, getBoundsRing(sideBounds), spanMm));
  }

  function addTreadBoard(maxX: number, widthMm: number, seatMm: number): void {
    const maxY = seatMm + BOARD_THICKNESS_MM[decking.boardThickness];
    addBoard(getBoardStock(decking, 'tread', widthMm), {
      minX: maxX - widthMm,
      minY: seatMm,
      maxX,
      maxY,
    });
  }

  // The deck's boards end at the rim. Without this strip the top tread would be deeper than the
  // others by a whole nosing, where R311.7.5.2 allows 3/8 in.
  addTreadBoard(nosingMm, nosingMm, getTreadSeatMm(flight, 0));

  for (let stepNumber = 1; stepNumber < riserCount; stepNumber++) {
    const riserFaceX = stepNumber * stair.treadMm;
    const seatMm = getTreadSeatMm(flight, stepNumber);
    let frontX = riserFaceX + nosingMm;
    for (const widthMm of widthsMm) {
      addTreadBoard(frontX, widthMm, seatMm);
      frontX -= widthMm + decking.gapMm;
    }
    const heightMm = Math.min(RISER_BOARD_DEPTH_MM, flight.riserMm, seatMm - bottomMm);
    const ripWidthMm = getRipWidthMm(heightMm, RISER_BOARD_DEPTH_MM);
    addBoard(
      { type: 'riser', material: decking.boardMaterial, size: RISER_BOARD_SIZE, ripWidthMm },
      {
        minX: riserFaceX - RISER_BOARD_THICKNESS_MM,
        minY: seatMm - heightMm,
        maxX: riserFaceX,
        maxY: seatMm,
      },
    );
  }
}
