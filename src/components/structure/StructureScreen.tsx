import { Fragment, type ReactElement } from 'react';

import { listScheduledFootings } from '../../api/drawing/footingSchedule';
import { useDeckModel } from '../../hooks/useDeckModel';
import { useIsWideWindow } from '../../hooks/useIsWideWindow';
import { useProject } from '../../hooks/useProject';
import { CheckedForm } from '../checks/CheckedForm';
import { FixesSheet } from '../checks/FixesSheet';
import { SectionSelector } from '../checks/SectionSelector';
import { SplitView } from '../common/SplitView';
import { getCheckTab } from '../navigation/getCheckTab';
import { DeckingCard } from './DeckingCard';
import { FramingCard } from './FramingCard';
import { FramingPlanCard } from './FramingPlanCard';
import { PostTableHeader, PostTableRow } from './PostTable';
import { SupportCard } from './SupportCard';

export function StructureScreen(): ReactElement {
  const { project, selectedSection, editProject } = useProject();
  const model = useDeckModel();
  const isWide = useIsWideWindow();
  const { units } = project;
  const checks = model.checks.filter(({ code }) => getCheckTab(code) === 'Structure');
  const footings = listScheduledFootings(model, selectedSection);
  return (
    <SplitView pane={isWide && <FramingPlanCard />}>
      <CheckedForm
        checks={checks.filter(({ sectionId }) => sectionId === selectedSection.id)}
        table={{
          header: <PostTableHeader footings={footings} />,
          rows: footings,
          renderRow: ({ item }) => (
            <PostTableRow footing={item} units={units} isLast={item === footings.at(-1)} />
          ),
        }}
      >
        <SectionSelector checks={checks} />
        {!isWide && <FramingPlanCard />}
        {/* The key discards text that a field refused on another level. */}
        <Fragment key={selectedSection.id}>
          <FramingCard />
          <SupportCard />
          <DeckingCard
            sectionId={selectedSection.id}
            decking={selectedSection.decking}
            units={units}
            editProject={editProject}
          />
        </Fragment>
      </CheckedForm>
      <FixesSheet />
    </SplitView>
  );
}
