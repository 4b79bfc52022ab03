import type { Translator } from '../../i18n/translator';
import { MM_PER_FOOT, type UnitSystem } from '../../units/conversion';
import { formatLength, formatShortLength } from '../../units/formatLength';
import { formatLoad, formatPressure } from '../../units/formatLoad';
import { isAtMost } from '../../units/tolerance';
import type { Check } from './check';

export interface CheckDescription {
  title: string;
  message: string;
  /** Null when the check has no comparison. */
  actual: string | null;
  allowable: string | null;
}

/** Builders give a length up to this in inches or millimeters, and a longer one in feet or meters. */
const MAX_SHORT_LENGTH_MM = 4 * MM_PER_FOOT;

function formatValue(key: string, value: number | string, units: UnitSystem): number | string {
  if (typeof value === 'string') return value;
  if (key.endsWith('Mm'))
    return isAtMost(value, MAX_SHORT_LENGTH_MM)
      ? formatShortLength(value, units)
      : formatLength(value, units);
  if (key.endsWith('Lb')) return formatLoad(value, units);
  return key.endsWith('Psf') ? formatPressure(value, units) : value;
}

/** The text of a check, the same on screen and in documents. */
export function describeCheck(
  { code, messageKey, values, comparison }: Check,
  t: Translator,
  units: UnitSystem,
): CheckDescription {
  const allValues = comparison
    ? { ...values, actualMm: comparison.actualMm, allowableMm: comparison.allowableMm }
    : values;
  const texts = Object.fromEntries(
    Object.entries(allValues).map(([key, value]) => [key, formatValue(key, value, units)]),
  );
  return {
    title: t(`checks.${code}.title`),
    message: t(messageKey, texts),
    actual: comparison && String(texts.actualMm),
    allowable: comparison && String(texts.allowableMm),
  };
}

/** Such as `2021 IRC R507.6`, `DCA 6` or `Trade practice`. */
export function describeCheckSource({ codeSection }: Check, t: Translator): string {
  if (codeSection === null) return t('structure.checks.tradePractice');
  const isIrcSection = /^R\d/.test(codeSection);
  return isIrcSection ? t('structure.checks.ircSection', { codeSection }) : codeSection;
}
