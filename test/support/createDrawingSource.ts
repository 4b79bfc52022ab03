import type { DrawingSource } from '../../src/api/drawing/drawing';
import { createTranslator } from '../../src/api/i18n/translator';
import { buildDeckModel } from '../../src/api/model/buildDeckModel';
import { createTestProject, type TestProjectOptions } from './createTestProject';

export function createDrawingSource(options?: TestProjectOptions): DrawingSource {
  const project = createTestProject(options);
  return { project, model: buildDeckModel(project), t: createTranslator('en') };
}
