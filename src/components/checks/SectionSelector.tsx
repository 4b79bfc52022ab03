import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Check } from '../../api/model/checks/check';
import { useProject } from '../../hooks/useProject';
import { ChipGroup } from '../common/ChipGroup';
import { hasFailure } from './checkList';

/** Chooses a level of a multi-level deck, and marks each level that fails one of `checks`. */
export function SectionSelector({ checks }: { checks: readonly Check[] }): ReactElement | null {
  const { t } = useTranslation();
  const { project, selectedSection, selectSection } = useProject();
  if (project.sections.length === 1) return null;
  return (
    <ChipGroup
      label={t('common.levels')}
      value={selectedSection.id}
      options={project.sections.map(({ id }, index) => ({
        value: id,
        label: t('common.level', { number: index + 1 }),
        isFailing: hasFailure(checks.filter(({ sectionId }) => sectionId === id)),
      }))}
      onChange={selectSection}
    />
  );
}
