import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createLayer, type Drawing, type DrawingSource } from '../../api/drawing/drawing';
import { drawFramingPlan } from '../../api/drawing/framingPlan';
import { getRings } from '../../api/geometry/polygon';
import type { Section } from '../../api/project/sectionSchema';
import { useDeferredDrawingSource } from '../../hooks/useDeferredDrawingSource';
import { useDrawingHeight } from '../../hooks/useDrawingHeight';
import { useProject } from '../../hooks/useProject';
import { Card } from '../common/Card';
import { DrawingView } from '../drawing/DrawingView';

/** The framing plan, with `section` shaded when the deck has several. */
function drawSectionPlan(source: DrawingSource, section: Section): Drawing {
  const plan = drawFramingPlan(source);
  if (source.project.sections.length === 1) return plan;
  const shading = createLayer('deck', { polygons: getRings(section) });
  return { ...plan, layers: [shading, ...plan.layers] };
}

export function FramingPlanCard(): ReactElement {
  const { selectedSection } = useProject();
  const source = useDeferredDrawingSource();
  const section = useDeferredValue(selectedSection);
  const drawing = useMemo(() => drawSectionPlan(source, section), [source, section]);
  return (
    <Card style={styles.card}>
      <DrawingView drawing={drawing} height={useDrawingHeight()} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
