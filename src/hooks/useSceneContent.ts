import { useDeferredValue, useMemo } from 'react';

import { buildSceneContent, type SceneContent } from '../api/mesh/buildSceneContent';
import { useDeckModel } from './useDeckModel';
import { useProject } from './useProject';

/** The meshes, built one render late so that a spinner is drawn first. Null until the first build. */
export function useSceneContent(): { content: SceneContent | null; isOutdated: boolean } {
  const { sections } = useProject().project;
  const model = useDeckModel();
  const source = useMemo(() => ({ sections, model }), [sections, model]);
  const builtSource = useDeferredValue<typeof source | null>(source, null);
  const content = useMemo(
    () => builtSource && buildSceneContent(builtSource.sections, builtSource.model),
    [builtSource],
  );
  return { content, isOutdated: builtSource !== source };
}
