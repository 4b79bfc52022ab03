import type { CheckCode } from '../model/checks/check';
import type { DeckModel } from '../model/deckModel';
import type { Section } from '../project/sectionSchema';
import { buildDeckMesh } from './buildDeckMesh';
import type { ViewFeatures } from './camera/viewPresets';
import { buildContextMesh } from './context/buildContextMesh';
import { findHouseWalls } from './context/houseWalls';
import type { ContextLayer } from './layers';
import type { DeckPart, Mesh } from './mesh';

/** Everything that the viewer shows of one model. */
export interface SceneContent extends ViewFeatures {
  deckMesh: Mesh;
  contextMesh: Mesh<ContextLayer>;
  /** The checks that each member fails, by its id. */
  failedCodesById: Map<string, Set<CheckCode>>;
}

function indexFailedChecks({ checks }: DeckModel): SceneContent['failedCodesById'] {
  const codesById = new Map<string, Set<CheckCode>>();
  for (const { code, memberIds } of checks.filter(({ status }) => status === 'fail'))
    for (const id of memberIds)
      codesById.set(id, (codesById.get(id) ?? new Set<CheckCode>()).add(code));
  return codesById;
}

export function getFailedCodes({ failedCodesById }: SceneContent, part: DeckPart): CheckCode[] {
  return part.kind === 'member' ? [...(failedCodesById.get(part.member.id) ?? [])] : [];
}

export function buildSceneContent(sections: readonly Section[], model: DeckModel): SceneContent {
  const deckMesh = buildDeckMesh(model);
  return {
    deckMesh,
    contextMesh: buildContextMesh(sections, model.stairs, deckMesh.boundsMm),
    houseWalls: findHouseWalls(sections),
    stairOpenings: model.stairs.map(({ opening }) => opening),
    failedCodesById: indexFailedChecks(model),
  };
}
