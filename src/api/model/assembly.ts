import type { Check } from './checks/check';
import type { Connection } from './connection';
import type { UnmarkedMember } from './member';

/** What each part of the deck (frame, decking, stair, guard) contributes to the model. */
export interface Assembly {
  members: UnmarkedMember[];
  connections: Connection[];
  checks: Check[];
}

export function mergeAssemblies(assemblies: readonly Assembly[]): Assembly {
  return {
    members: assemblies.flatMap((assembly) => assembly.members),
    connections: assemblies.flatMap((assembly) => assembly.connections),
    checks: assemblies.flatMap((assembly) => assembly.checks),
  };
}
