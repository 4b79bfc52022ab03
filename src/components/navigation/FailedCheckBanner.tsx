import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeCheck } from '../../api/model/checks/describeCheck';
import { useDeckModel } from '../../hooks/useDeckModel';
import { useProject } from '../../hooks/useProject';
import { Banner } from '../common/Banner';
import { Sheet } from '../common/Sheet';
import { EDITOR_TABS } from './editorTabs';
import { getCheckTab } from './getCheckTab';
import type { EditorTabName, EditorTabParamList } from './routes';

interface FailedCheckBannerProps {
  onOpenTab: (name: EditorTabName, params: EditorTabParamList[EditorTabName]) => void;
}

/** Opens the first failing check on its tab, or in a sheet when no registered tab lists it. */
export function FailedCheckBanner({ onOpenTab }: FailedCheckBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { project, selectSection } = useProject();
  const failedChecks = useDeckModel().checks.filter(({ status }) => status === 'fail');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (failedChecks.length === 0) return null;

  const { title, message } = describeCheck(failedChecks[0], t, project.units);

  function openCheck(): void {
    const { code, sectionId, stairId } = failedChecks[0];
    const tabName = getCheckTab(code);
    selectSection(sectionId);
    if (EDITOR_TABS.some(({ name }) => name === tabName))
      onOpenTab(tabName, { check: { code, sectionId, stairId } });
    else setIsSheetOpen(true);
  }

  return (
    <>
      <Banner
        tone="fail"
        variant="bar"
        message={t('editor.failedChecks', { count: failedChecks.length, title })}
        actionLabel={t('editor.viewCheck')}
        onPress={openCheck}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <Banner tone="fail" message={message} />
        </Sheet>
      )}
    </>
  );
}
