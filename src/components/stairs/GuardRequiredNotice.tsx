import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeCheck } from '../../api/model/checks/describeCheck';
import { useDeckModel } from '../../hooks/useDeckModel';
import { useProject } from '../../hooks/useProject';
import { Banner } from '../common/Banner';

/** Shown whenever a drop from the section needs a guard, whether or not it has one. */
export function GuardRequiredNotice({ sectionId }: { sectionId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { units } = useProject().project;
  const check = useDeckModel().checks.find(
    (item) => item.code === 'guard_required' && item.sectionId === sectionId,
  );
  if (!check) return null;
  const { title, message } = describeCheck(check, t, units);
  return (
    <Banner
      tone={check.status === 'pass' ? 'info' : check.status}
      message={`${title}. ${message}`}
    />
  );
}
