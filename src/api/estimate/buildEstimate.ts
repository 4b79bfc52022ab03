import { groupBy } from '../collections';
import { createTimeSlicer } from '../cutting/timeSlice';
import { BOARD_THICKNESSES, LUMBER_SIZES } from '../lumber/sizes';
import type { DeckModel } from '../model/deckModel';
import { getProductId } from '../pricing/stockProduct';
import type { Project } from '../project/projectSchema';
import { calculateCost } from './cost';
import { buildCutList } from './cutList';
import {
  CATEGORIES,
  type BillLine,
  type CutListGroup,
  type CutListRow,
  type Estimate,
  type StockPlan,
} from './estimate';
import { createHardwareLines } from './hardware/hardwareLines';
import { createStockLines } from './stockLines';
import { buildStockPlan } from './stockPlan';
import { getTrimByMark } from './trimAllowances';

const SIZE_ORDER = [...LUMBER_SIZES, ...BOARD_THICKNESSES, 'handrail'];

/** By size, as a yard's racks and price lists are. */
function groupRowsByProduct(cutList: readonly CutListGroup[]): CutListRow[][] {
  const rows = cutList.flatMap((group) => group.rows);
  return [...groupBy(rows, ({ product }) => getProductId(product)).values()].sort(
    ([first], [second]) =>
      SIZE_ORDER.indexOf(first.product.size) - SIZE_ORDER.indexOf(second.product.size),
  );
}

/** `model` must be the model of `project`. Yields to the UI, and rejects when `signal` aborts. */
export async function buildEstimate(
  project: Project,
  model: DeckModel,
  signal?: AbortSignal,
): Promise<Estimate> {
  const yieldIfDue = createTimeSlicer(signal);
  const cutList = buildCutList(model.members);
  await yieldIfDue();

  const trimByMark = getTrimByMark(model);
  const stockPlans: StockPlan[] = [];
  const lines: BillLine[] = createHardwareLines(project, model, cutList);
  for (const rows of groupRowsByProduct(cutList)) {
    await yieldIfDue();
    const plan = await buildStockPlan(rows, trimByMark, project.priceList, signal);
    stockPlans.push(plan);
    lines.push(...createStockLines(plan, rows));
  }

  const billOfMaterials = CATEGORIES.flatMap((category) =>
    lines.filter((line) => line.category === category),
  );
  const cost = calculateCost(project, billOfMaterials, model.areaMm2);
  return { cutList, stockPlans, billOfMaterials, cost };
}
