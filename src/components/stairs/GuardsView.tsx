import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listSectionEdges } from '../../api/drawing/sectionEdges';
import { MAX_UNGUARDED_DROP_MM } from '../../api/irc/guardLimits';
import type { Check } from '../../api/model/checks/check';
import { getGuardMode } from '../../api/model/guards/guardDimensions';
import { setGuardMode } from '../../api/project/edits/guardEdits';
import { GUARD_MODES } from '../../api/project/sectionSchema';
import { formatShortLength } from '../../api/units/formatLength';
import { useDeckModel } from '../../hooks/useDeckModel';
import { useProject } from '../../hooks/useProject';
import { CheckedForm } from '../checks/CheckedForm';
import { SectionSelector } from '../checks/SectionSelector';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { createOptions } from '../common/field';
import { SegmentedControl } from '../common/SegmentedControl';
import { BayMarks } from './BayMarks';
import { EdgePicker } from './EdgePicker';
import { GuardCard } from './GuardCard';

interface GuardsViewProps {
  header: ReactNode;
  /** The guard checks of every section. */
  checks: readonly Check[];
}

export function GuardsView({ header, checks }: GuardsViewProps): ReactElement {
  const { t } = useTranslation();
  const { project, selectedSection, selectSection, editProject } = useProject();
  const [selectedEdgeId, setSelectedEdgeId] = useState<string>();
  const { units } = project;
  const runs = useDeckModel().guardRuns.filter(({ sectionId }) => sectionId === selectedSection.id);
  const openEdges = listSectionEdges([selectedSection]).filter(({ isHouseEdge }) => !isHouseEdge);
  const edge = openEdges.find(({ id }) => id === selectedEdgeId) ?? openEdges.at(0);
  const edgeBays = runs.filter(({ edgeId }) => edgeId === edge?.id).flatMap(({ bays }) => bays);
  return (
    <CheckedForm checks={checks.filter(({ sectionId }) => sectionId === selectedSection.id)}>
      {header}
      <SectionSelector checks={checks} />
      <GuardCard key={selectedSection.id} runs={runs} />
      <Card title={t('stairs.guards.byEdge')}>
        <EdgePicker
          instruction={t('stairs.guards.instruction')}
          edge={edge}
          onChange={({ sectionId, id }) => {
            selectSection(sectionId);
            setSelectedEdgeId(id);
          }}
        />
        {edge && (
          <SegmentedControl
            label={t('stairs.guards.mode')}
            hint={t('stairs.guards.modeHint', {
              limit: formatShortLength(MAX_UNGUARDED_DROP_MM, units),
            })}
            value={getGuardMode(selectedSection, edge.id)}
            options={createOptions(GUARD_MODES, (mode) => t(`stairs.guards.modes.${mode}`))}
            onChange={(mode) => editProject(setGuardMode(selectedSection.id, edge.id, mode))}
          />
        )}
      </Card>
      <Card title={t('stairs.guards.edgeMarks')}>
        <AppText variant="caption" color="textSecondary">
          {t(edgeBays.length > 0 ? 'stairs.guards.edgeMarksNote' : 'stairs.guards.noGuard')}
        </AppText>
        <BayMarks bays={edgeBays} units={units} />
      </Card>
    </CheckedForm>
  );
}
