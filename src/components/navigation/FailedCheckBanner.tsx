import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeckModel } from '../../hooks/useDeckModel';
import { useProject } from '../../hooks/useProject';
import { Banner } from '../common/Banner';
import { getCheckTab } from './getCheckTab';
import type { EditorTabName, EditorTabParamList } from './routes';

interface FailedCheckBannerProps {
  onOpenTab: (name: EditorTabName, params: EditorTabParamList[EditorTabName]) => void;
}

/** Opens the first failing check, with its fixes, on its tab. */
export function FailedCheckBanner({ onOpenTab }: FailedCheckBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { selectSection } = useProject();
  const failedChecks = useDeckModel().checks.filter(({ status }) => status === 'fail');
  if (failedChecks.length === 0) return null;

  const [{ code, sectionId, stairId }] = failedChecks;

  function openCheck(): void {
    selectSection(sectionId);
    onOpenTab(getCheckTab(code), { check: { code, sectionId, stairId } });
  }

  return (
    <Banner
      tone="fail"
      variant="bar"
      message={t('editor.failedChecks', {
        count: failedChecks.length,
        title: t(`checks.${code}.title`),
      })}
      actionLabel={t('editor.viewCheck')}
      onPress={openCheck}
    />
  );
}
