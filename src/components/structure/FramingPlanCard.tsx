import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createLayer, type Drawing, type DrawingSource } from '../../api/drawing/drawing';
import { getFootingMark } from '../../api/drawing/framingLabels';
import { drawFramingPlan } from '../../api/drawing/framingPlan';
import { getRings } from '../../api/geometry/polygon';
import type { Section } from '../../api/project/sectionSchema';
import { useDeferredDrawingSource } from '../../hooks/useDeferredDrawingSource';
import { useDrawingHeight } from '../../hooks/useDrawingHeight';
import { useIsWideWindow } from '../../hooks/useIsWideWindow';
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

/** A small plan has no room for part marks, and the form below it gives the sizes. */
function omitPartLabels(plan: Drawing, { model }: DrawingSource): Drawing {
  const footingMarks = new Set(model.footings.map((_footing, index) => getFootingMark(index)));
  return { ...plan, labels: plan.labels.filter(({ text }) => footingMarks.has(text)) };
}

export function FramingPlanCard(): ReactElement {
  const { selectedSection } = useProject();
  const source = useDeferredDrawingSource();
  const section = useDeferredValue(selectedSection);
  const isWide = useIsWideWindow();
  const drawing = useMemo(() => {
    const plan = drawSectionPlan(source, section);
    return isWide ? plan : omitPartLabels(plan, source);
  }, [source, section, isWide]);
  return (
    <Card style={styles.card}>
      <DrawingView drawing={drawing} height={useDrawingHeight()} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, padding: 0 } });
