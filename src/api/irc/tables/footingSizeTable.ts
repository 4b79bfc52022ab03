import type { TableLoadPsf } from '../designLoad';
import type { SoilBearingPsf } from '../tableInputs';

interface FootingRows {
  diameterIn: number[];
  thicknessIn: number[];
}

export const FOOTING_AREA_COLUMNS_SQFT = [5, 20, 40, 60, 80, 100, 120, 140, 160];

/** Table R507.3.1, minimum size of a round footing, by tributary area. */
export const FOOTING_SIZE_TABLE: Record<TableLoadPsf, Record<SoilBearingPsf, FootingRows>> = {
  40: {
    1500: {
      diameterIn: [8, 12, 16, 19, 22, 25, 27, 29, 31],
      thicknessIn: [6, 6, 6, 6, 7, 8, 9, 10, 11],
    },
    2000: {
      diameterIn: [8, 9, 14, 17, 19, 21, 23, 25, 27],
      thicknessIn: [6, 6, 6, 6, 6, 6, 7, 8, 9],
    },
    3000: {
      diameterIn: [8, 8, 12, 14, 16, 17, 19, 21, 22],
      thicknessIn: [6, 6, 6, 6, 6, 6, 6, 6, 7],
    },
  },
  50: {
    1500: {
      diameterIn: [8, 13, 17, 21, 24, 27, 30, 32, 34],
      thicknessIn: [6, 6, 6, 6, 8, 9, 10, 11, 12],
    },
    2000: {
      diameterIn: [8, 11, 15, 18, 21, 23, 26, 28, 30],
      thicknessIn: [6, 6, 6, 6, 6, 7, 8, 9, 10],
    },
    3000: {
      diameterIn: [8, 9, 13, 15, 17, 19, 21, 23, 24],
      thicknessIn: [6, 6, 6, 6, 6, 6, 6, 7, 8],
    },
  },
  60: {
    1500: {
      diameterIn: [8, 14, 19, 23, 26, 29, 32, 35, 37],
      thicknessIn: [6, 6, 6, 7, 9, 10, 11, 12, 13],
    },
    2000: {
      diameterIn: [8, 12, 16, 20, 23, 25, 28, 30, 32],
      thicknessIn: [6, 6, 8, 6, 7, 8, 9, 10, 11],
    },
    3000: {
      diameterIn: [8, 10, 14, 16, 19, 21, 23, 24, 26],
      thicknessIn: [6, 6, 6, 6, 6, 6, 7, 8, 9],
    },
  },
  70: {
    1500: {
      diameterIn: [8, 14, 20, 24, 28, 31, 34, 37, 40],
      thicknessIn: [6, 6, 6, 8, 9, 11, 12, 13, 15],
    },
    2000: {
      diameterIn: [8, 13, 17, 21, 24, 27, 30, 32, 34],
      thicknessIn: [6, 6, 6, 6, 8, 9, 10, 11, 12],
    },
    3000: {
      diameterIn: [8, 10, 14, 17, 20, 22, 24, 26, 28],
      thicknessIn: [6, 6, 6, 6, 6, 7, 8, 9, 9],
    },
  },
};
