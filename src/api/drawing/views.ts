import { drawDeckPlan } from './deckPlan';
import type { Drawing, DrawingSource } from './drawing';
import { drawElevation } from './elevation';
import { drawFramingPlan } from './framingPlan';

export const DRAWING_VIEWS = ['deck', 'framing', 'front', 'side'] as const;
export type DrawingViewName = (typeof DRAWING_VIEWS)[number];

export function drawView(view: DrawingViewName, source: DrawingSource): Drawing {
  if (view === 'deck') return drawDeckPlan(source);
  if (view === 'framing') return drawFramingPlan(source);
  return drawElevation(source, view);
}
