import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Drawing } from '../api/drawing/drawing';
import { drawView, type DrawingViewName } from '../api/drawing/views';
import { useDeckModel } from './useDeckModel';
import { useProject } from './useProject';

/** One view of the open project. */
export function useDrawing(view: DrawingViewName): Drawing {
  const { t } = useTranslation();
  const { project } = useProject();
  const model = useDeckModel();
  return useMemo(() => drawView(view, { project, model, t }), [view, project, model, t]);
}
