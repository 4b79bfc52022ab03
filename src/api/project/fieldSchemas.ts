import * as v from 'valibot';

import type { Range } from '../units/range';
import { LENGTH_TOLERANCE_MM } from '../units/tolerance';

export const IdSchema = v.pipe(v.string(), v.nonEmpty());

export function createNumberSchema({ min, max }: Range): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export function createLengthSchema({ min, max }: Range): v.GenericSchema<number> {
  return createNumberSchema({ min: min - LENGTH_TOLERANCE_MM, max: max + LENGTH_TOLERANCE_MM });
}

/** Counts code points, so that a name of 60 emoji fits a limit of 60. */
export function createTextSchema({ min, max }: Range): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check((text) => {
      const codePointCount = Array.from(text).length;
      return codePointCount >= min && codePointCount <= max;
    }, `Expected ${min} to ${max} code points`),
  );
}
