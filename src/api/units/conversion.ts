export const UNIT_SYSTEMS = ['imperial', 'metric'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const MM_PER_INCH = 25.4;
export const MM_PER_SIXTEENTH = MM_PER_INCH / 16;
export const MM_PER_FOOT = 304.8;
export const MM_PER_METER = 1000;
export const MM2_PER_SQUARE_FOOT = MM_PER_FOOT * MM_PER_FOOT;
export const MM2_PER_SQUARE_METER = MM_PER_METER * MM_PER_METER;
