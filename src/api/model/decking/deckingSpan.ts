import { getSignedDistance } from '../../geometry/segment';
import { getAllowableDeckingSpanMm, type DeckingSpanQuery } from '../../irc/deckingSpans';
import type { Decking } from '../../project/sectionSchema';
import { isAtMost } from '../../units/tolerance';
import { getJoistSpacingMm, type JoistLayer } from '../blocking/fitBlock';
import { checkLimit, type Finding } from '../checks/finding';
import type { UnmarkedMember } from '../member';
import { getMemberIds } from '../memberList';

export function getDeckingSpanMm(
  decking: Decking,
  spanCondition: DeckingSpanQuery['spanCondition'],
): number {
  return getAllowableDeckingSpanMm({
    thickness: decking.boardThickness,
    orientation: decking.boardAngleDeg === 45 ? 'diagonal' : 'perpendicular',
    spanCondition,
  });
}

/** R507.7. The single-span limit applies to a deck so narrow that its two side joists carry every board. */
export function checkDeckingSpan(
  { section, frame }: JoistLayer,
  boards: readonly UnmarkedMember[],
): Finding {
  const joistLines = frame.layout.zones.flatMap((zone) => zone.joistLines);
  const spacingMm = getJoistSpacingMm(section);
  const isSingleSpan =
    joistLines.length === 2 &&
    joistLines.every((line) =>
      section.outline.every((vertex) =>
        isAtMost(Math.abs(getSignedDistance(vertex, line)), spacingMm),
      ),
    );
  const actualMm = isSingleSpan
    ? Math.min(spacingMm, Math.abs(getSignedDistance(joistLines[0].start, joistLines[1])))
    : spacingMm;
  const allowableMm = getDeckingSpanMm(section.decking, isSingleSpan ? 'single' : 'multiple');
  const isComposite = section.decking.boardMaterial === 'composite';
  const finding = checkLimit(
    'decking_span',
    'R507.7',
    { actualMm, allowableMm, bound: 'maximum' },
    { isEstimate: isComposite, memberIds: getMemberIds(boards, 'board') },
  );
  if (!isComposite) return finding;
  const message = finding.status === 'pass' ? 'composite_within' : 'composite_beyond';
  return { ...finding, messageKey: `checks.decking_span.${message}` };
}
