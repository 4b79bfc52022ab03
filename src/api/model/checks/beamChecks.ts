import { MAX_CANTILEVER_RATIO } from '../../irc/joistCantilevers';
import { ACTUAL_SIZES } from '../../lumber/sizes';
import { isAtMost } from '../../units/tolerance';
import type { BuiltBeam } from '../framing/details/frameMembers';
import type { FrameSettings } from '../framing/frameSettings';
import { getBeamCantileverMm } from '../framing/posts/postSpacing';
import { checkSpans, listMemberIds, type SpanMeasurement } from './checkSpans';
import { checkLimit, createFinding, type Finding } from './finding';

const CODE_SECTION = 'R507.5';

function listBaysMm({ postDistancesMm }: BuiltBeam): number[] {
  return postDistancesMm.slice(1).map((distanceMm, index) => distanceMm - postDistancesMm[index]);
}

function checkBeamSpans(beams: readonly BuiltBeam[], { structure }: FrameSettings): Finding[] {
  const details = {
    codeSection: CODE_SECTION,
    isEstimate: structure.designLoad.kind === 'custom' || beams.some(({ isDerived }) => isDerived),
  };
  const spans: SpanMeasurement[] = [];
  const untabulatedBeams: BuiltBeam[] = [];
  for (const beam of beams) {
    if (beam.allowableSpanMm === null) untabulatedBeams.push(beam);
    else
      spans.push({
        actualMm: Math.max(...listBaysMm(beam)),
        allowableMm: beam.allowableSpanMm,
        members: beam.members,
      });
  }
  if (untabulatedBeams.length === 0) return checkSpans('beam_span', spans, details);
  return [
    createFinding('beam_span', 'fail', 'outsideTable', {
      ...details,
      memberIds: listMemberIds(untabulatedBeams),
    }),
  ];
}

function measureCantilevers(beam: BuiltBeam, { postWidthMm }: FrameSettings): SpanMeasurement[] {
  const { postDistancesMm, lengthMm, members } = beam;
  const baysMm = listBaysMm(beam);
  return [
    { overhangMm: postDistancesMm[0], bayMm: baysMm[0] },
    { overhangMm: lengthMm - postDistancesMm[baysMm.length], bayMm: baysMm[baysMm.length - 1] },
  ].map(({ overhangMm, bayMm }) => ({
    actualMm: getBeamCantileverMm(overhangMm, postWidthMm),
    allowableMm: bayMm * MAX_CANTILEVER_RATIO,
    members,
  }));
}

/** A shallower beam would leave the bottom of each hanger with nothing to nail to. */
function checkFlushBeamDepth(beams: readonly BuiltBeam[], { structure }: FrameSettings): Finding {
  return checkLimit(
    'flush_beam_depth',
    'R507.6.1',
    {
      actualMm: ACTUAL_SIZES[structure.beamSize].depthMm,
      allowableMm: ACTUAL_SIZES[structure.joistSize].depthMm,
      bound: 'minimum',
    },
    { memberIds: listMemberIds(beams) },
  );
}

/** A beam must bear across its whole width. Nothing when it does, which is with all but the narrowest post. */
function checkBeamBearing(
  beams: readonly BuiltBeam[],
  { beamWidthMm, postWidthMm }: FrameSettings,
): Finding[] {
  if (beams.length === 0 || isAtMost(beamWidthMm, postWidthMm)) return [];
  return [
    createFinding('beam_bearing', 'fail', 'fail', {
      codeSection: 'R507.5.1',
      comparison: { actualMm: beamWidthMm, allowableMm: postWidthMm, bound: 'maximum' },
      memberIds: listMemberIds(beams),
    }),
  ];
}

export function checkBeams(beams: readonly BuiltBeam[], settings: FrameSettings): Finding[] {
  const cantilevers = beams.flatMap((beam) => measureCantilevers(beam, settings));
  return [
    ...checkBeamSpans(beams, settings),
    ...checkSpans('beam_cantilever', cantilevers, { codeSection: CODE_SECTION, isEstimate: false }),
    ...checkBeamBearing(beams, settings),
    ...(settings.beamStyle === 'flush' && beams.length > 0
      ? [checkFlushBeamDepth(beams, settings)]
      : []),
  ];
}
