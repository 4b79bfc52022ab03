import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { formatDate } from '../../api/i18n/formatDate';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useSettings } from '../../hooks/useSettings';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { LinkButton } from '../common/LinkButton';
import { RestorePurchasesButton } from '../paywall/RestorePurchasesButton';

const MANAGE_SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export function SubscriptionCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = useSettings().settings;
  const { isPremium, entitlement } = useEntitlement();

  function describeStatus(): string {
    if (!entitlement?.premium) return t('settings.freePlan');
    if (!isPremium) return t('settings.premiumUnconfirmed');
    return entitlement.expiresAt
      ? t('settings.premiumUntil', { date: formatDate(entitlement.expiresAt, language) })
      : t('paywall.activeTitle');
  }

  return (
    <Card title={t('settings.subscription')}>
      <AppText>{describeStatus()}</AppText>
      {isPremium ? (
        <LinkButton
          variant="secondary"
          label={t('settings.manageSubscription')}
          url={MANAGE_SUBSCRIPTIONS_URL}
        />
      ) : (
        <Button label={t('settings.getPremium')} onPress={() => navigation.navigate('Paywall')} />
      )}
      <RestorePurchasesButton />
    </Card>
  );
}
