import { MAX_CANTILEVER_RATIO } from '../../../irc/joistCantilevers';
import { WARNING_UTILIZATION } from '../../../project/joistBay';
import { MM_PER_INCH } from '../../../units/conversion';
import { divideRoundingUp, isAtMost, isGreaterThan } from '../../../units/tolerance';

/** Distances are along the beam, from its start. */
export interface PostSpacingRequest {
  lengthMm: number;
  maxBayMm: number;
  /** The posts that are shared with other beams, in ascending order. */
  junctionsMm: readonly number[];
  postWidthMm: number;
  /** In order of preference. */
  overhangsMm: readonly number[];
  isClearOfHouse: (distanceMm: number) => boolean;
}

interface EndOption {
  overhangMm: number;
  /** False when the end post is a junction's. */
  addsPost: boolean;
  preferenceIndex: number;
  isClearOfHouse: boolean;
}

/** In order of preference. 22 in is what remains of 24 in within the limit of an 8 ft bay. */
export const OVERHANGS_MM = [12, 18, 24, 22, 9, 6].map((overhangIn) => overhangIn * MM_PER_INCH);

/** Weights that order the criteria: clear of the house, few posts, then preferred and equal overhangs. */
const HOUSE_CONFLICT_COST = 1000;
const POST_COST = 100;
const UNEQUAL_OVERHANG_COST = 3.5;

/** A beam that ends within a post's width of the post's center has no cantilever to check. */
export function getBeamCantileverMm(overhangMm: number, postWidthMm: number): number {
  return isAtMost(overhangMm, postWidthMm) ? 0 : overhangMm;
}

function listEndOptions(request: PostSpacingRequest, isStart: boolean): EndOption[] {
  const { lengthMm, junctionsMm, postWidthMm } = request;
  const junctionOverhangsMm =
    junctionsMm.length === 0
      ? []
      : [isStart ? junctionsMm[0] : lengthMm - junctionsMm[junctionsMm.length - 1]];
  const flushOverhangMm = Math.min(postWidthMm / 2, lengthMm / 4);
  const newPostOverhangsMm = [...request.overhangsMm, flushOverhangMm].filter((overhangMm) =>
    junctionOverhangsMm.every((junctionMm) => isGreaterThan(junctionMm, overhangMm)),
  );
  return [...junctionOverhangsMm, ...newPostOverhangsMm].map((overhangMm, preferenceIndex) => ({
    overhangMm,
    addsPost: preferenceIndex >= junctionOverhangsMm.length,
    preferenceIndex,
    isClearOfHouse: request.isClearOfHouse(isStart ? overhangMm : lengthMm - overhangMm),
  }));
}

/** The end posts and junctions, between which the bays are equal. */
function listFixedPostsMm(
  start: EndOption,
  end: EndOption,
  { lengthMm, junctionsMm }: PostSpacingRequest,
): number[] {
  return [
    ...(start.addsPost ? [start.overhangMm] : []),
    ...junctionsMm,
    ...(end.addsPost ? [lengthMm - end.overhangMm] : []),
  ];
}

function isOverhangAcceptable(
  { overhangMm }: EndOption,
  adjacentLengthMm: number,
  { maxBayMm, postWidthMm }: PostSpacingRequest,
): boolean {
  const bayMm = adjacentLengthMm / divideRoundingUp(adjacentLengthMm, maxBayMm);
  return (
    isGreaterThan(adjacentLengthMm, 0) &&
    isAtMost(
      getBeamCantileverMm(overhangMm, postWidthMm),
      bayMm * MAX_CANTILEVER_RATIO * WARNING_UTILIZATION,
    )
  );
}

function getCost(start: EndOption, end: EndOption, request: PostSpacingRequest): number {
  const fixedMm = listFixedPostsMm(start, end, request);
  const lastIndex = fixedMm.length - 1;
  const isAcceptable =
    lastIndex >= 1 &&
    isOverhangAcceptable(start, fixedMm[1] - fixedMm[0], request) &&
    isOverhangAcceptable(end, fixedMm[lastIndex] - fixedMm[lastIndex - 1], request);
  if (!isAcceptable) return Infinity;

  let cost = start.preferenceIndex + end.preferenceIndex;
  for (let index = 1; index <= lastIndex; index++)
    cost += POST_COST * divideRoundingUp(fixedMm[index] - fixedMm[index - 1], request.maxBayMm);
  if (start.addsPost && end.addsPost && start.overhangMm !== end.overhangMm)
    cost += UNEQUAL_OVERHANG_COST;
  if (!start.isClearOfHouse) cost += HOUSE_CONFLICT_COST;
  if (!end.isClearOfHouse) cost += HOUSE_CONFLICT_COST;
  return cost;
}

function chooseEnds(request: PostSpacingRequest): { start: EndOption; end: EndOption } {
  const startOptions = listEndOptions(request, true);
  const endOptions = listEndOptions(request, false);
  const [maxStartMm, maxEndMm] = [startOptions, endOptions].map((options) =>
    Math.max(...options.map(({ overhangMm }) => overhangMm)),
  );
  const minPostCost =
    POST_COST * divideRoundingUp(request.lengthMm - maxStartMm - maxEndMm, request.maxBayMm);

  let best = { start: startOptions[0], end: endOptions[0], cost: Infinity };
  for (const start of startOptions) {
    for (const end of endOptions) {
      if (minPostCost + start.preferenceIndex + end.preferenceIndex >= best.cost) break;
      const cost = getCost(start, end, request);
      if (cost < best.cost) best = { start, end, cost };
    }
  }
  return best;
}

/** The fewest posts that keep every bay and overhang within its limit, in ascending order. */
export function choosePostDistancesMm(request: PostSpacingRequest): number[] {
  const { start, end } = chooseEnds(request);

  const fixedMm = listFixedPostsMm(start, end, request);
  return fixedMm.flatMap((distanceMm, index) => {
    if (index === fixedMm.length - 1) return [distanceMm];
    const intervalMm = fixedMm[index + 1] - distanceMm;
    const bayCount = divideRoundingUp(intervalMm, request.maxBayMm);
    return Array.from(
      { length: bayCount },
      (_, bayIndex) => distanceMm + (bayIndex * intervalMm) / bayCount,
    );
  });
}
