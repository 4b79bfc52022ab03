import { sumBy } from '../../collections';
import { shrinkToHeight, stackBlocks, type PageBlock } from './blocks';

/** Keeps a table's 8 pt text above 6.5 pt. */
const MIN_CONDENSED_SCALE = 0.82;

/** Runs of blocks that must share a column. */
function listKeptRuns(blocks: readonly PageBlock[]): PageBlock[][] {
  const runs: PageBlock[][] = [];
  blocks.forEach((block, index) => {
    if (index > 0 && blocks[index - 1].isKeptWithNext) runs[runs.length - 1].push(block);
    else runs.push([block]);
  });
  return runs;
}

/** Fills columns of `heightPt` in order, and returns each as one block. */
export function paginateBlocks(
  blocks: readonly PageBlock[],
  heightPt: number,
  firstHeightPt = heightPt,
): PageBlock[] {
  const columns: PageBlock[][] = [];
  let usedPt = Infinity;
  for (const run of listKeptRuns(blocks)) {
    const runPt = sumBy(run, (block) => (block.spaceBeforePt ?? 0) + block.heightPt);
    const maxHeightPt = columns.length === 1 ? firstHeightPt : heightPt;
    if (run[0].startsColumn || usedPt + runPt > maxHeightPt) {
      const { continuationHeader, spaceBeforePt = 0 } = run[0];
      columns.push(continuationHeader ? [continuationHeader] : []);
      usedPt = continuationHeader ? continuationHeader.heightPt : -spaceBeforePt;
    }
    columns[columns.length - 1].push(...run);
    usedPt += runPt;
  }
  return columns.map(stackBlocks);
}

export function addColumnBreak([first, ...others]: readonly PageBlock[]): PageBlock[] {
  return [{ ...first, startsColumn: true }, ...others];
}

/** Shrinks blocks onto one page when only a few of their rows would reach a second. */
export function condenseBlocks(blocks: PageBlock[], heightPt: number): PageBlock[] {
  const stack = stackBlocks(blocks);
  return stack.heightPt * MIN_CONDENSED_SCALE <= heightPt
    ? [shrinkToHeight(stack, heightPt)]
    : blocks;
}

export function splitIntoChunks<T>(items: readonly T[], chunkSize: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
