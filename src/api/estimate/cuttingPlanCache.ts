import { optimizeCuts, type CuttingPlan, type CuttingProblem } from '../cutting/optimizeCuts';

/** A deck has about ten products, so this also covers its recent undo steps. */
const MAX_PLAN_COUNT = 128;

/** Least recently used first. */
const plansByProblem = new Map<string, CuttingPlan>();

/** `optimizeCuts`, memoized, so that an edit costs time only for the products that it changes. */
export async function getCuttingPlan(
  problem: CuttingProblem,
  signal?: AbortSignal,
): Promise<CuttingPlan> {
  const key = JSON.stringify(problem);
  const plan = plansByProblem.get(key) ?? (await optimizeCuts(problem, signal));
  plansByProblem.delete(key);
  plansByProblem.set(key, plan);
  if (plansByProblem.size > MAX_PLAN_COUNT) {
    const [oldestKey] = plansByProblem.keys();
    plansByProblem.delete(oldestKey);
  }
  return plan;
}
