import { listMarkedFootings } from '../drawing/siteLayout';
import { buildCutList } from '../estimate/cutList';
import { describeCuts, describeProduct } from '../estimate/labels';
import { getDistance } from '../geometry/point';
import type { Translator } from '../i18n/translator';
import type { DeckModel } from '../model/deckModel';
import type { UnitSystem } from '../units/conversion';
import { formatLength, formatShortLength } from '../units/formatLength';
import type { DeckPart } from './mesh';

interface PartDescription {
  /** As on the plans and in the cut list; null for a part that has none there. */
  mark: string | null;
  title: string;
  details: string[];
}

export function describePart(
  part: DeckPart,
  model: DeckModel,
  t: Translator,
  units: UnitSystem,
): PartDescription {
  switch (part.kind) {
    case 'member': {
      // The cut list's own row, so that the two never differ by a rounding step.
      const { mark, type } = part.member;
      const [row] = buildCutList(model.members.filter((member) => member.mark === mark))[0].rows;
      return {
        mark,
        title: `${t(`lumber.member.${type}`)} · ${formatLength(row.lengthMm, units)}`,
        details: [describeProduct(row.product, t, units), ...describeCuts(row, t, units)],
      };
    }
    case 'footing': {
      const { id, diameterMm, thicknessMm, depthMm } = part.footing;
      return {
        mark: listMarkedFootings(model).find((footing) => footing.id === id)?.mark ?? null,
        title: t('viewer.footing', { diameter: formatShortLength(diameterMm, units) }),
        details: [
          t('viewer.thickness', { thickness: formatShortLength(thicknessMm, units) }),
          t('viewer.depth', { depth: formatShortLength(depthMm, units) }),
        ],
      };
    }
    case 'landing_pad': {
      const { outline, thicknessMm } = part.pad;
      const sides = [outline[0], outline[2]].map((corner) =>
        formatLength(getDistance(corner, outline[1]), units),
      );
      return {
        mark: null,
        title: t('viewer.landingPad'),
        details: [
          sides.join(' × '),
          t('viewer.thickness', { thickness: formatShortLength(thicknessMm, units) }),
        ],
      };
    }
  }
}
