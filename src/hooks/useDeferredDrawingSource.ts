import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { DrawingSource } from '../api/drawing/drawing';
import { useDeckModel } from './useDeckModel';
import { useProject } from './useProject';

/** The open project, one render late, so that a large plan does not delay the pressed control. */
export function useDeferredDrawingSource(): DrawingSource {
  const { t } = useTranslation();
  const { project } = useProject();
  const model = useDeckModel();
  return useDeferredValue(useMemo(() => ({ project, model, t }), [project, model, t]));
}
