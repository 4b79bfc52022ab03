import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** The methods that expo-gl's C++ source implements, with the fewest arguments that each reads. */
export function readExpoGlMethods(): Map<string, { minArgumentCount: number }> {
  const directory = join(dirname(require.resolve('expo-gl/package.json')), 'common');
  const definitions = readdirSync(directory)
    .filter((fileName) => /^EXWebGLMethods\w*\.cpp$/.test(fileName))
    .flatMap((fileName) =>
      readFileSync(join(directory, fileName), 'utf8').split(/^(?=\w*NATIVE_METHOD\()/m),
    );
  return new Map(
    definitions.flatMap((definition) => {
      const name = /^(?:SIMPLE_)?NATIVE_METHOD\(\s*(\w+)/.exec(definition)?.[1];
      if (!name) return [];
      // A method that inspects `argc` is overloaded and checks its own arguments.
      const reads = definition.includes('argc') ? [] : [...definition.matchAll(/ARG\((\d+)/g)];
      const minArgumentCount = Math.max(0, ...reads.map(([, index]) => Number(index) + 1));
      return [[name, { minArgumentCount }] as const];
    }),
  );
}
