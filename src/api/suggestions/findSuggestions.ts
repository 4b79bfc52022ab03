import { createTimeSlicer, type YieldIfDue } from '../cutting/timeSlice';
import { buildDeckModel } from '../model/buildDeckModel';
import type { Check } from '../model/checks/check';
import type { DeckModel } from '../model/deckModel';
import { applyEdit, type ProjectEdit } from '../project/applyEdit';
import { getSection } from '../project/getSection';
import type { Project } from '../project/projectSchema';
import { REMEDIES_BY_CHECK } from './remediesByCheck';
import type { Remedy } from './remedy';
import { deleteStair } from './surfaceRemedies';

export interface ModeledProject {
  project: Project;
  model: DeckModel;
}

interface Search {
  original: ModeledProject;
  check: Check;
  yieldIfDue: YieldIfDue;
}

/** One edit, plus up to two that repair the failures which it would introduce. */
const MAX_EDIT_COUNT = 3;

function isSameCheck(first: Check, second: Check): boolean {
  return (
    first.code === second.code &&
    first.sectionId === second.sectionId &&
    first.stairId === second.stairId
  );
}

function isCleared(check: Check, { checks }: DeckModel): boolean {
  return checks.every((other) => other.status === 'pass' || !isSameCheck(check, other));
}

function findNewFailure(model: DeckModel, originalModel: DeckModel): Check | undefined {
  return model.checks.find(
    (check) =>
      check.status === 'fail' &&
      !originalModel.checks.some(
        (original) => original.status === 'fail' && isSameCheck(check, original),
      ),
  );
}

/** The result of the first edit of `remedies` that clears `check` and leaves no new failure. */
async function tryRemedies(
  remedies: readonly Remedy[],
  check: Check,
  current: ModeledProject,
  search: Search,
  editCount = 1,
): Promise<ModeledProject | null> {
  const context = { ...current, check, section: getSection(current.project, check.sectionId) };
  for (const edit of remedies.flatMap((remedy) => remedy(context))) {
    await search.yieldIfDue();
    const result = applyEdit(current.project, edit);
    if (!result.ok || result.value === current.project) continue;

    const edited = { project: result.value, model: buildDeckModel(result.value) };
    if (!isCleared(check, edited.model) || !isCleared(search.check, edited.model)) continue;
    const failure = findNewFailure(edited.model, search.original.model);
    if (!failure) return edited;
    const repaired =
      editCount < MAX_EDIT_COUNT &&
      (await tryRemedies(REMEDIES_BY_CHECK[failure.code], failure, edited, search, editCount + 1));
    if (repaired) return repaired;
  }
  return null;
}

/** A remedy that also sets an input with no effect builds the same deck as a simpler one. */
function isSameDeck({ members: first }: DeckModel, { members: second }: DeckModel): boolean {
  return (
    first.length === second.length &&
    first.every((member, index) => JSON.stringify(member) === JSON.stringify(second[index]))
  );
}

/**
 * Edited projects in which `check` passes and nothing new fails, each verified by rebuilding its
 * model. Yields to the UI between rebuilds, and rejects when `signal` aborts.
 */
export async function findSuggestions(
  original: ModeledProject,
  check: Check,
  signal?: AbortSignal,
): Promise<ModeledProject[]> {
  const search = { original, check, yieldIfDue: createTimeSlicer(signal) };
  const suggestions: ModeledProject[] = [];
  for (const remedy of REMEDIES_BY_CHECK[check.code]) {
    const suggestion = await tryRemedies([remedy], check, original, search);
    if (suggestion && !suggestions.some(({ model }) => isSameDeck(model, suggestion.model)))
      suggestions.push(suggestion);
  }
  if (suggestions.length > 0) return suggestions;

  // Removing a stair is always the cheapest fix, so it is offered only when it is the only one.
  const withoutStair = await tryRemedies([deleteStair], check, original, search);
  return withoutStair ? [withoutStair] : [];
}

/** One edit, and so one undo step, however many fields the suggestion changes. */
export function applySuggestion({ project }: ModeledProject): ProjectEdit {
  return (draft) => {
    draft.sections = project.sections;
    draft.stairs = project.stairs;
  };
}
