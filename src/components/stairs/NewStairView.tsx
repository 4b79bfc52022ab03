import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { proposeStairEdge } from '../../api/drawing/edgePlan';
import { findEdge, listSectionEdges, type SectionEdge } from '../../api/drawing/sectionEdges';
import { addPositionedStair } from '../../api/model/stairs/positionStair';
import { MAX_STAIR_COUNT } from '../../api/project/limits';
import type { Stair } from '../../api/project/projectSchema';
import { useProject } from '../../hooks/useProject';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FormScreen } from '../common/FormScreen';
import { ScreenFooter } from '../common/ScreenFooter';
import { EdgePicker } from './EdgePicker';
import { GuardRequiredNotice } from './GuardRequiredNotice';

interface NewStairViewProps {
  header: ReactNode;
  onAdded: () => void;
}

export function NewStairView({ header, onAdded }: NewStairViewProps): ReactElement {
  const { t } = useTranslation();
  const { project, editProject } = useProject();
  const [chosenEdge, setChosenEdge] = useState<Pick<Stair, 'sectionId' | 'edgeId'>>();
  const edge =
    (chosenEdge && findEdge(listSectionEdges(project.sections), chosenEdge)) ??
    proposeStairEdge(project);

  function addStair({ sectionId, id }: SectionEdge): void {
    editProject(addPositionedStair(project, sectionId, id));
    onAdded();
  }

  return (
    <>
      <FormScreen>
        {header}
        <Card title={t(project.stairs.length === 0 ? 'stairs.noStairs' : 'stairs.newStair')}>
          <EdgePicker
            instruction={t('stairs.addInstruction')}
            edge={edge}
            onChange={({ sectionId, id }) => setChosenEdge({ sectionId, edgeId: id })}
          />
        </Card>
        {edge && <GuardRequiredNotice sectionId={edge.sectionId} />}
      </FormScreen>
      <ScreenFooter>
        {edge && project.stairs.length < MAX_STAIR_COUNT ? (
          <Button icon="plus" label={t('stairs.add')} onPress={() => addStair(edge)} />
        ) : (
          <Banner
            tone="info"
            message={edge ? t('stairs.limit', { max: MAX_STAIR_COUNT }) : t('stairs.noOpenEdge')}
          />
        )}
      </ScreenFooter>
    </>
  );
}
