import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../common/IconButton';
import type { EditorTabName } from '../navigation/routes';
import { TourSheet } from './TourSheet';

export const HelpButton = memo(function HelpButton({ tab }: { tab: EditorTabName }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="help-circle-outline"
        label={t('tour.help')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TourSheet tab={tab} onClose={() => setIsOpen(false)} />}
    </>
  );
});
