import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { convertToFreehand } from '../../api/project/edits/outlineEdits';
import { formatArea } from '../../api/units/formatArea';
import { formatLength } from '../../api/units/formatLength';
import { useDeckModel } from '../../hooks/useDeckModel';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useProject } from '../../hooks/useProject';
import { ActionRow } from '../common/ActionRow';
import { AppText } from '../common/AppText';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Sheet } from '../common/Sheet';
import { SPACING } from '../common/theme';
import { Toolbar, ToolButton } from './Toolbar';

export type PlanTool = { name: 'draw'; sectionId: string } | { name: 'vertices' };

/** The deck's shape and area, and the buttons that open the Premium tools. */
export function PlanActions({
  onOpenTool,
}: {
  onOpenTool: (tool: PlanTool) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { project, editProject } = useProject();
  const { shape, sections, units } = project;
  const { areaMm2 } = useDeckModel();
  const { isLocked, requirePremium } = usePremiumGate();
  const [prompt, setPrompt] = useState<'level' | 'convert' | null>(null);

  function startDrawing(): void {
    if (sections.length > 1) setPrompt('level');
    else onOpenTool({ name: 'draw', sectionId: sections[0].id });
  }

  function startEditingVertices(): void {
    if (shape.type === 'freehand') onOpenTool({ name: 'vertices' });
    else setPrompt('convert');
  }

  return (
    <Toolbar>
      <View style={styles.summary}>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {t(`shapes.types.${shape.type}`)}
        </AppText>
        <AppText variant="heading">{formatArea(areaMm2, units)}</AppText>
      </View>
      <ToolButton
        icon="pencil-outline"
        label={t('plan.drawOutline')}
        isLocked={isLocked}
        onPress={() => requirePremium(startDrawing)}
      />
      <ToolButton
        icon="vector-square-edit"
        label={t('plan.editCorners')}
        isLocked={isLocked}
        onPress={() => requirePremium(startEditingVertices)}
      />
      {prompt === 'level' && (
        <Sheet title={t('plan.chooseLevel')} onClose={() => setPrompt(null)}>
          {sections.map(({ id, elevationMm }, index) => (
            <ActionRow
              key={id}
              icon="layers-outline"
              label={t('common.level', { number: index + 1 })}
              hint={t('drawing.height', { height: formatLength(elevationMm, units) })}
              onPress={() => onOpenTool({ name: 'draw', sectionId: id })}
            />
          ))}
        </Sheet>
      )}
      {prompt === 'convert' && (
        <ConfirmDialog
          title={t('plan.convertTitle')}
          message={t('plan.convertMessage')}
          confirmLabel={t('plan.convert')}
          onConfirm={() => {
            editProject(convertToFreehand);
            onOpenTool({ name: 'vertices' });
          }}
          onCancel={() => setPrompt(null)}
        />
      )}
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 3, maxWidth: '45%', paddingLeft: SPACING.sm },
});
