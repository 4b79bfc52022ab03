import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

export function DisclaimerCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('settings.disclaimerTitle')}>
      <AppText>{t('settings.disclaimer')}</AppText>
      <AppText color="textSecondary">{t('settings.codeEdition')}</AppText>
    </Card>
  );
}
