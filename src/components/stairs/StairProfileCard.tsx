import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { drawStairProfile } from '../../api/drawing/stairProfile';
import type { StairLayout } from '../../api/model/stairs/stairLayout';
import { formatLength, formatShortLength } from '../../api/units/formatLength';
import { useDeckModel } from '../../hooks/useDeckModel';
import { useDrawingHeight } from '../../hooks/useDrawingHeight';
import { useProject } from '../../hooks/useProject';
import { Card } from '../common/Card';
import { FigureGrid } from '../common/FigureGrid';
import { SPACING } from '../common/theme';
import { DrawingView } from '../drawing/DrawingView';

export function StairProfileCard({ layout }: { layout: StairLayout }): ReactElement {
  const { t } = useTranslation();
  const { project } = useProject();
  const model = useDeckModel();
  const drawing = useMemo(
    () => drawStairProfile({ project, model, t }, layout),
    [project, model, t, layout],
  );
  const { units } = project;
  return (
    <Card style={styles.card}>
      <View style={styles.drawing}>
        <DrawingView drawing={drawing} height={useDrawingHeight()} />
      </View>
      <FigureGrid
        figures={[
          { label: t('stairs.riserCount'), value: String(layout.riserCount) },
          { label: t('stairs.riserHeight'), value: formatShortLength(layout.riserMm, units) },
          ...(layout.stringer
            ? [
                { label: t('stairs.treadRun'), value: formatShortLength(layout.treadMm, units) },
                {
                  label: t('stairs.stringerLength'),
                  value: formatLength(layout.stringerLengthMm, units),
                },
              ]
            : []),
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  drawing: { flexGrow: 1, margin: -SPACING.md },
});
