import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findEdge } from '../../api/drawing/sectionEdges';
import type { OutlineSelection } from '../../api/editor/findTapTarget';
import { findInsertionPoint, listOutlineEdges } from '../../api/editor/vertexDrag';
import { MAX_VERTEX_COUNT } from '../../api/geometry/outlineLimits';
import { deleteVertex, insertVertex, setHouseEdge } from '../../api/project/edits/outlineEdits';
import { getSection } from '../../api/project/getSection';
import { useBackButton } from '../../hooks/useBackButton';
import { useEditAction } from '../../hooks/useEditAction';
import { useProject } from '../../hooks/useProject';
import { Button } from '../common/Button';
import { ToolButton } from './Toolbar';
import { ToolLayout } from './ToolLayout';
import { VertexCanvas } from './VertexCanvas';

/** Moves, inserts and deletes vertices, and marks house edges. Each change is one undo step. */
export function VertexTool({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { project } = useProject();
  const { refusal, runEdit } = useEditAction();
  const [selection, setSelection] = useState<OutlineSelection | null>(null);
  const edges = useMemo(() => listOutlineEdges(project.sections), [project.sections]);
  const edge = selection?.kind === 'edge' ? findEdge(edges, selection) : undefined;
  const vertexEdge = selection?.kind === 'vertex' ? findEdge(edges, selection) : undefined;
  const isAtVertexLimit =
    edge && getSection(project, edge.sectionId).outline.length >= MAX_VERTEX_COUNT;

  useBackButton(onClose);

  function getInstruction(): string {
    if (isAtVertexLimit)
      return t('outline.too_many_vertices', { maxVertexCount: MAX_VERTEX_COUNT });
    if (edge) return t('plan.corners.instructions.edge');
    return t(vertexEdge ? 'plan.corners.instructions.vertex' : 'plan.corners.instructions.none');
  }

  return (
    <ToolLayout
      instruction={getInstruction()}
      error={refusal}
      toolbar={
        <>
          <ToolButton
            icon="plus-circle-outline"
            label={t('plan.corners.add')}
            isDisabled={!edge || isAtVertexLimit}
            onPress={() =>
              edge &&
              runEdit(insertVertex(edge.sectionId, edge.id, findInsertionPoint(project, edge)))
            }
          />
          <ToolButton
            icon="minus-circle-outline"
            label={t('plan.corners.delete')}
            isDisabled={!vertexEdge}
            onPress={() => vertexEdge && runEdit(deleteVertex(vertexEdge.sectionId, vertexEdge.id))}
          />
          <ToolButton
            icon={edge?.isHouseEdge ? 'home' : 'home-outline'}
            label={t('plan.corners.houseWall')}
            isDisabled={!edge}
            isChecked={edge?.isHouseEdge ?? false}
            onPress={() =>
              edge && runEdit(setHouseEdge(edge.sectionId, edge.id, !edge.isHouseEdge))
            }
          />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <VertexCanvas
        edges={edges}
        selectedEdge={edge}
        selectedVertex={vertexEdge?.start}
        onSelect={setSelection}
      />
    </ToolLayout>
  );
}
