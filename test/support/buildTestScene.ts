import { buildSceneContent, type SceneContent } from '../../src/api/mesh/buildSceneContent';
import { buildDeckModel } from '../../src/api/model/buildDeckModel';
import { createTestProject, type TestProjectOptions } from './createTestProject';

export function buildTestScene(options: TestProjectOptions = {}): SceneContent {
  const project = createTestProject(options);
  return buildSceneContent(project.sections, buildDeckModel(project));
}
