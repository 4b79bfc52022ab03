// Fails if the iOS or Android bundle in dist/ holds development code. Run after `expo export`.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const BUNDLE_DIRECTORY = join('dist', '_expo', 'static', 'js');
const APP_SOURCE_PATTERN = /^\/?src\/App\.tsx$/;
const FORBIDDEN_SOURCE_PATTERN =
  /^\/?(?:dev|test)\/|\.test\.tsx?$|node_modules\/(?:react-native-web|react-dom)\//;

function checkBundle(platform: string): void {
  const directory = join(BUNDLE_DIRECTORY, platform);
  const mapFileName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  if (!mapFileName) throw new Error(`directory ${directory} has no source map`);
  const { sources } = JSON.parse(readFileSync(join(directory, mapFileName), 'utf8')) as {
    sources: string[];
  };
  // Proves that source paths have the form that the forbidden pattern expects.
  if (!sources.some((source) => APP_SOURCE_PATTERN.test(source)))
    throw new Error(`The ${platform} source map does not list src/App.tsx`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or the web preview`);
}

for (const platform of ['ios', 'android']) checkBundle(platform);
