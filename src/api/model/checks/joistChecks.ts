import type { SectionLayout } from '../framing/chooseLayout';
import type { BuiltJoist } from '../framing/details/frameMembers';
import type { FrameSettings } from '../framing/frameSettings';
import { getCantilevers, getLongestSpanMm } from '../framing/joists/bearings';
import { checkSpans, listMemberIds } from './checkSpans';
import { createFinding, type Finding } from './finding';

export function checkJoists(
  joists: readonly BuiltJoist[],
  { zoneLayouts }: SectionLayout,
  settings: FrameSettings,
): Finding[] {
  const { designLoad, cantileverMm } = settings.structure;
  const details = { codeSection: 'R507.6', isEstimate: designLoad.kind === 'custom' };
  const spans = joists.map((joist) => ({
    actualMm: getLongestSpanMm(joist),
    allowableMm: settings.allowableJoistSpanMm,
    members: joist.members,
  }));
  const spanFindings = checkSpans('joist_span', spans, details);

  if (cantileverMm !== null && zoneLayouts.some(({ doesCantileverFit }) => !doesCantileverFit)) {
    const faultDetails = { ...details, values: { cantileverMm }, memberIds: listMemberIds(joists) };
    return [...spanFindings, createFinding('joist_cantilever', 'fail', 'doesNotFit', faultDetails)];
  }
  const cantilevers = joists.flatMap((joist) =>
    getCantilevers(joist).map(({ lengthMm, backSpanMm }) => ({
      actualMm: lengthMm,
      allowableMm: settings.getAllowableCantileverMm(backSpanMm),
      members: joist.members,
    })),
  );
  return [...spanFindings, ...checkSpans('joist_cantilever', cantilevers, details)];
}
