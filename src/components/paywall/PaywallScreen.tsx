import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEntitlement } from '../../hooks/useEntitlement';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { Screen } from '../common/Screen';
import { PremiumOffer } from './PremiumOffer';

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPremium } = useEntitlement();
  return (
    <Screen title={t('paywall.title')}>
      {isPremium ? (
        <EmptyState
          illustration={<Icon name="check-decagram" color="primary" size={72} />}
          title={t('paywall.activeTitle')}
          message={t('paywall.activeMessage')}
        >
          <Button label={t('common.continue')} onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <PremiumOffer />
      )}
    </Screen>
  );
}
