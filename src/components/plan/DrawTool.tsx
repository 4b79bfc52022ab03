import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  addDraftEdge,
  addDraftPoint,
  canCloseDraft,
  EMPTY_DRAFT,
  getDraftStatus,
  proposeEdgeAngleDeg,
  removeDraftPoint,
  type OutlineDraft,
} from '../../api/editor/outlineDraft';
import { describeProjectError } from '../../api/project/projectError';
import { useBackButton } from '../../hooks/useBackButton';
import { useProject } from '../../hooks/useProject';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { IconButton } from '../common/IconButton';
import { DraftCanvas } from './DraftCanvas';
import { NextEdgeDialog } from './NextEdgeDialog';
import { ToolButton } from './Toolbar';
import { ToolLayout } from './ToolLayout';

function getInstructionKey(draft: OutlineDraft): 'first' | 'next' | 'open' | 'closed' {
  if (draft.isClosed) return 'closed';
  if (canCloseDraft(draft)) return 'open';
  return draft.points.length === 0 ? 'first' : 'next';
}

interface DrawToolProps {
  /** The level whose outline the drawing replaces. */
  sectionId: string;
  onClose: () => void;
}

/** Freehand drawing. The project changes only on Confirm. */
export function DrawTool({ sectionId, onClose }: DrawToolProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { project, editProject } = useProject();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [isTypingEdge, setIsTypingEdge] = useState(false);
  const [pendingExit, setPendingExit] = useState<{ exitTool: () => void } | null>(null);
  const status = useMemo(
    () => getDraftStatus(project, sectionId, draft),
    [project, sectionId, draft],
  );
  const hasEdges = draft.points.length > 1;

  usePreventRemove(hasEdges, ({ data }) =>
    setPendingExit({ exitTool: () => navigation.dispatch(data.action) }),
  );

  function cancelDrawing(): void {
    if (hasEdges) setPendingExit({ exitTool: onClose });
    else onClose();
  }

  useBackButton(cancelDrawing);

  function confirmOutline(): void {
    if (status.kind === 'valid' && editProject(status.edit) === null) onClose();
  }

  return (
    <ToolLayout
      instruction={t(`plan.draw.instructions.${getInstructionKey(draft)}`)}
      error={
        status.kind === 'invalid' ? describeProjectError(status.error, t, project.units) : null
      }
      statusAction={
        <IconButton icon="close" label={t('plan.draw.cancel')} onPress={cancelDrawing} />
      }
      toolbar={
        <>
          <ToolButton
            icon="backspace-outline"
            label={t('plan.draw.removeLast')}
            isDisabled={draft.points.length === 0}
            onPress={() => setDraft(removeDraftPoint)}
          />
          <ToolButton
            icon="ruler"
            label={t('plan.draw.typeEdge')}
            isDisabled={draft.isClosed}
            onPress={() => setIsTypingEdge(true)}
          />
          <ToolButton
            icon="vector-polygon"
            label={t('plan.draw.close')}
            isDisabled={!canCloseDraft(draft)}
            onPress={() => setDraft({ ...draft, isClosed: true })}
          />
          <Button
            label={t('plan.draw.confirm')}
            isDisabled={status.kind !== 'valid'}
            onPress={confirmOutline}
          />
        </>
      }
    >
      <DraftCanvas
        sectionId={sectionId}
        draft={draft}
        faultyEdges={status.kind === 'invalid' ? status.faultyEdges : []}
        onAddPoint={(point) => setDraft((current) => addDraftPoint(current, point))}
      />
      {isTypingEdge && (
        <NextEdgeDialog
          units={project.units}
          initialAngleDeg={proposeEdgeAngleDeg(draft)}
          onAdd={({ lengthMm, angleDeg }) => {
            setDraft(addDraftEdge(draft, lengthMm, angleDeg));
            setIsTypingEdge(false);
          }}
          onCancel={() => setIsTypingEdge(false)}
        />
      )}
      {pendingExit && (
        <ConfirmDialog
          title={t('plan.draw.discardTitle')}
          message={t('plan.draw.discardMessage')}
          confirmLabel={t('plan.draw.discard')}
          isDestructive
          onConfirm={pendingExit.exitTool}
          onCancel={() => setPendingExit(null)}
        />
      )}
    </ToolLayout>
  );
}
