import { MM_PER_INCH, MM_PER_METER, type UnitSystem } from './conversion';
import { divideRoundingDown } from './tolerance';

const SIXTEENTHS_PER_INCH = 16;
const SIXTEENTHS_PER_FOOT = 12 * SIXTEENTHS_PER_INCH;
const METER_FRACTION_DIGIT_COUNT = 3;

const DISPLAY_STEP_MM: Record<UnitSystem, number> = {
  imperial: MM_PER_INCH / SIXTEENTHS_PER_INCH,
  metric: 1,
};

function formatInches(sixteenthCount: number): string {
  const wholeInches = Math.floor(sixteenthCount / SIXTEENTHS_PER_INCH);
  let numerator = sixteenthCount % SIXTEENTHS_PER_INCH;
  if (numerator === 0) return `${wholeInches}"`;
  let denominator = SIXTEENTHS_PER_INCH;
  while (numerator % 2 === 0) {
    numerator /= 2;
    denominator /= 2;
  }
  return `${wholeInches} ${numerator}/${denominator}"`;
}

/** Rounds half up to whole display steps before splitting, so 11.999 ft never reads 11'-12". */
function formatRounded(
  lengthMm: number,
  units: UnitSystem,
  formatSteps: (stepCount: number) => string,
): string {
  const stepMm = DISPLAY_STEP_MM[units];
  const stepCount = divideRoundingDown(Math.abs(lengthMm) + stepMm / 2, stepMm);
  return `${lengthMm < 0 && stepCount > 0 ? '-' : ''}${formatSteps(stepCount)}`;
}

/** `12'-3 5/16"` or `3.742 m`. */
export function formatLength(lengthMm: number, units: UnitSystem): string {
  return formatRounded(lengthMm, units, (stepCount) => {
    if (units === 'metric')
      return `${(stepCount / MM_PER_METER).toFixed(METER_FRACTION_DIGIT_COUNT)} m`;
    const feet = Math.floor(stepCount / SIXTEENTHS_PER_FOOT);
    return `${feet}'-${formatInches(stepCount % SIXTEENTHS_PER_FOOT)}`;
  });
}

/** `7 1/2"`, `1/8"` or `191 mm`: for small lengths and for marks read off a tape. */
export function formatShortLength(lengthMm: number, units: UnitSystem): string {
  return formatRounded(lengthMm, units, (stepCount) =>
    units === 'metric' ? `${stepCount} mm` : formatInches(stepCount).replace(/^0 /, ''),
  );
}
