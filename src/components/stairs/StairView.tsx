import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findEdge, listSectionEdges } from '../../api/drawing/sectionEdges';
import { describeCheck } from '../../api/model/checks/describeCheck';
import { repositionStair } from '../../api/model/stairs/positionStair';
import { removeStair } from '../../api/project/edits/stairEdits';
import type { Stair } from '../../api/project/projectSchema';
import { useDeckModel } from '../../hooks/useDeckModel';
import { useIsWideWindow } from '../../hooks/useIsWideWindow';
import { useProject } from '../../hooks/useProject';
import { CheckedForm } from '../checks/CheckedForm';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { Collapsible } from '../common/Collapsible';
import { RemoveButton } from '../common/RemoveButton';
import { SplitView } from '../common/SplitView';
import { BayMarks } from './BayMarks';
import { EdgePicker } from './EdgePicker';
import { GuardRequiredNotice } from './GuardRequiredNotice';
import { StairFieldsCard } from './StairFieldsCard';
import { StairProfileCard } from './StairProfileCard';
import { StringerMarksCard } from './StringerMarksCard';

interface StairViewProps {
  header: ReactNode;
  stair: Stair;
}

export function StairView({ header, stair }: StairViewProps): ReactElement {
  const { t } = useTranslation();
  const { project, editProject } = useProject();
  const model = useDeckModel();
  const isWide = useIsWideWindow();
  const { units } = project;
  const layout = model.stairs.find(({ stairId }) => stairId === stair.id);
  const checks = model.checks.filter(({ stairId }) => stairId === stair.id);
  const edge = findEdge(listSectionEdges(project.sections), stair);
  const profileCard = layout && <StairProfileCard layout={layout} />;
  const fieldsCard = (
    <StairFieldsCard key="fields" stair={stair} layout={layout} edgeLengthMm={edge?.lengthMm} />
  );
  const locationCard = (
    <Card key="location" title={t('stairs.location')}>
      <EdgePicker
        instruction={t('stairs.moveInstruction')}
        edge={edge}
        highlight={layout?.opening}
        onChange={({ sectionId, id }) =>
          editProject(repositionStair(project, stair, { sectionId, edgeId: id }))
        }
      />
    </Card>
  );
  return (
    <SplitView pane={isWide && profileCard}>
      <CheckedForm checks={checks}>
        {header}
        {!isWide && profileCard}
        {!layout &&
          checks.map((check) => (
            <Banner
              key={check.code}
              tone={check.status}
              message={describeCheck(check, t, units).message}
            />
          ))}
        {layout && <GuardRequiredNotice sectionId={stair.sectionId} />}
        {/* A stair with no usable edge needs a new one before anything else. */}
        {edge && !edge.isHouseEdge ? [fieldsCard, locationCard] : [locationCard, fieldsCard]}
        {layout?.stringer && (
          <StringerMarksCard
            stringer={layout.stringer}
            stepMarks={layout.stepMarks}
            units={units}
          />
        )}
        {layout && layout.guards.length > 0 && (
          <Card title={t('stairs.guards.stairMarks')}>
            <AppText variant="caption" color="textSecondary">
              {t('stairs.guards.stairMarksNote')}
            </AppText>
            {layout.guards.map(({ side, bays }) => (
              <Collapsible key={side} title={t(`stairs.guards.sides.${side}`)}>
                <BayMarks bays={bays} units={units} />
              </Collapsible>
            ))}
          </Card>
        )}
        <RemoveButton
          label={t('stairs.remove', { number: project.stairs.indexOf(stair) + 1 })}
          confirmMessage={t('stairs.removeMessage')}
          onRemove={() => editProject(removeStair(stair.id))}
        />
      </CheckedForm>
    </SplitView>
  );
}
