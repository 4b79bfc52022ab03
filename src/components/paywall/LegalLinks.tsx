import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { LinkButton } from '../common/LinkButton';

export function LegalLinks(): ReactElement | null {
  const { t } = useTranslation();
  const { privacyPolicy, termsOfUse } = useServices().legalUrls;
  if (!privacyPolicy && !termsOfUse) return null;
  return (
    <View>
      {privacyPolicy ? <LinkButton label={t('paywall.privacyPolicy')} url={privacyPolicy} /> : null}
      {termsOfUse ? <LinkButton label={t('paywall.termsOfUse')} url={termsOfUse} /> : null}
    </View>
  );
}
