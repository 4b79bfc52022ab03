export const FULL_TURN_DEG = 360;
export const DEGREES_PER_RADIAN = 180 / Math.PI;

/** Directions that differ by less than this are the same; at this size an angle equals its sine. */
export const ANGLE_TOLERANCE_RAD = 1e-6;
