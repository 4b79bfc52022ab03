import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { DrawingViewName } from '../../api/drawing/views';
import { useIsWideWindow } from '../../hooks/useIsWideWindow';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useProject } from '../../hooks/useProject';
import { KeyboardSafeScrollView } from '../common/KeyboardSafeScrollView';
import { SplitView } from '../common/SplitView';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, useColors } from '../common/theme';
import { ShapeForm } from '../shapes/ShapeForm';
import { DrawTool } from './DrawTool';
import { EdgeLengthsCard } from './EdgeLengthsCard';
import { PlanActions, type PlanTool } from './PlanActions';
import { ResizeCanvas } from './ResizeCanvas';
import { VertexTool } from './VertexTool';
import { ViewSwitcher } from './ViewSwitcher';

/** Of the window's height. The top of the form stays in sight below the canvas, to scroll by. */
const CANVAS_HEIGHT_RATIO = 0.5;

export function PlanScreen(): ReactElement {
  const { project } = useProject();
  const { isLocked } = usePremiumGate();
  const { height } = useWindowDimensions();
  const isWide = useIsWideWindow();
  const { border } = useColors();
  const [view, setView] = useState<DrawingViewName>('deck');
  const [requestedTool, setRequestedTool] = useState<PlanTool | null>(null);
  const tool = isLocked ? null : requestedTool;

  function closeTool(): void {
    setRequestedTool(null);
  }

  if (tool?.name === 'vertices') return <VertexTool onClose={closeTool} />;
  // Undo can remove the level that is being redrawn.
  if (tool && project.sections.some(({ id }) => id === tool.sectionId))
    return <DrawTool sectionId={tool.sectionId} onClose={closeTool} />;
  const drawing = (
    <View style={[isWide ? styles.pane : styles.band, { borderColor: border }]}>
      <ViewSwitcher view={view} onChange={setView} />
      <ResizeCanvas key={view} view={view} height={Math.round(height * CANVAS_HEIGHT_RATIO)} />
      <PlanActions onOpenTool={setRequestedTool} />
    </View>
  );

  return (
    <SplitView pane={isWide && drawing}>
      <KeyboardSafeScrollView>
        {!isWide && drawing}
        <View style={styles.form}>
          {project.shape.type === 'freehand' && <EdgeLengthsCard />}
          <ShapeForm />
        </View>
      </KeyboardSafeScrollView>
    </SplitView>
  );
}

const styles = StyleSheet.create({
  band: { borderBottomWidth: 1 },
  pane: { flex: 1, borderWidth: 1, borderRadius: RADIUS.md, overflow: 'hidden' },
  form: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
});
