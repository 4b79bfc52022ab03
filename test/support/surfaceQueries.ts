import { buildDeckModel } from '../../src/api/model/buildDeckModel';
import type { CheckCode } from '../../src/api/model/checks/check';
import type { DeckModel } from '../../src/api/model/deckModel';
import type { MemberType } from '../../src/api/model/member';
import type { ProjectEdit } from '../../src/api/project/applyEdit';
import { MM_PER_INCH } from '../../src/api/units/conversion';
import { parseLength } from '../../src/api/units/parseLength';
import { createTestProject, editTestProject, type TestProjectOptions } from './createTestProject';

/** A length as a user types it, so that it carries the parser's rounding and not the test's. */
export function parseMm(text: string): number {
  const result = parseLength(text, 'in');
  if (!result.ok) throw new RangeError(`text ${text} is not a length`);
  return result.value;
}

/** To the thousandth. */
export function convertToInches(lengthMm: number): number {
  return Math.round((lengthMm / MM_PER_INCH) * 1000) / 1000 + 0;
}

export function buildEditedModel(options: TestProjectOptions, ...edits: ProjectEdit[]): DeckModel {
  return buildDeckModel(edits.reduce(editTestProject, createTestProject(options)));
}

export function findCheck(model: DeckModel, code: CheckCode) {
  return model.checks.find((check) => check.code === code);
}

/** Such as `fail stair_width.narrowed`, for each decking, stair or guard check that does not pass. */
export function listSurfaceProblems(model: DeckModel): string[] {
  return model.checks
    .filter(({ code, status }) => status !== 'pass' && /^(decking|stair|guard)_/.test(code))
    .map(({ status, messageKey }) => `${status} ${messageKey.replace('checks.', '')}`);
}

export function getMembers(model: DeckModel, type: MemberType) {
  return model.members.filter((member) => member.type === type);
}

export function getLengthsIn(model: DeckModel, type: MemberType): number[] {
  return getMembers(model, type).map(({ lengthMm }) => convertToInches(lengthMm));
}
