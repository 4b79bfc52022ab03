import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Entitlement, SubscriptionPlan } from '../../api/services';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useServices } from '../../hooks/useServices';
import { useStoreRequest } from '../../hooks/useStoreRequest';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FeatureRow } from '../common/FeatureRow';
import { FormScreen } from '../common/FormScreen';
import { LoadingState } from '../common/LoadingState';
import { RadioRow } from '../common/RadioRow';
import { ScreenFooter } from '../common/ScreenFooter';
import { SPACING } from '../common/theme';
import { LegalLinks } from './LegalLinks';
import { RestorePurchasesButton } from './RestorePurchasesButton';
import { StoreErrorBanner } from './StoreErrorBanner';

const FEATURES = [
  { name: 'exports', icon: 'file-export-outline' },
  { name: 'projects', icon: 'folder-multiple-outline' },
  { name: 'drawing', icon: 'vector-polygon' },
  { name: 'camera', icon: 'camera-outline' },
] as const;

export function PremiumOffer(): ReactElement {
  const { t } = useTranslation();
  const { subscription } = useServices();
  const { purchasePlan } = useEntitlement();
  const { trackRequest: trackPlans, ...plans } = useStoreRequest<SubscriptionPlan[]>();
  const purchase = useStoreRequest<Entitlement>();
  const [selectedPeriod, setSelectedPeriod] = useState<SubscriptionPlan['period']>('annual');
  const selectedPlan =
    plans.value?.find(({ period }) => period === selectedPeriod) ?? plans.value?.[0];
  const error = plans.error ?? purchase.error;

  const loadPlans = useCallback(
    () => trackPlans(subscription.getPlans()),
    [subscription, trackPlans],
  );
  useEffect(loadPlans, [loadPlans]);

  function buySelectedPlan(): void {
    if (selectedPlan) purchase.trackRequest(purchasePlan(selectedPlan.productId));
  }

  return (
    <>
      <FormScreen>
        <AppText variant="title" role="heading">
          {t('paywall.headline')}
        </AppText>
        <View style={styles.list}>
          {FEATURES.map(({ name, icon }) => (
            <FeatureRow key={name} icon={icon} text={t(`paywall.features.${name}`)} />
          ))}
        </View>
        {plans.isLoading && <LoadingState message={t('paywall.loadingPlans')} />}
        {plans.value && (
          <View role="radiogroup" style={styles.list}>
            {plans.value.map(({ period, priceText, freeTrial }) => (
              <RadioRow
                key={period}
                label={t(`paywall.periods.${period}`)}
                hint={
                  freeTrial
                    ? t(`paywall.trial.${freeTrial.unit}`, { count: freeTrial.count })
                    : undefined
                }
                isSelected={period === selectedPlan?.period}
                onPress={() => setSelectedPeriod(period)}
              >
                <AppText variant="bodyStrong">
                  {t(`paywall.prices.${period}`, { priceText })}
                </AppText>
              </RadioRow>
            ))}
          </View>
        )}
        <RestorePurchasesButton />
        <AppText variant="caption" color="textSecondary">
          {t('paywall.renewalTerms')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('settings.privacy')}
        </AppText>
        <LegalLinks />
      </FormScreen>
      <ScreenFooter>
        {error && <StoreErrorBanner error={error} />}
        {plans.error ? (
          <Button label={t('common.retry')} onPress={loadPlans} />
        ) : (
          <Button
            label={t('paywall.buy')}
            isDisabled={!selectedPlan}
            isBusy={purchase.isLoading}
            onPress={buySelectedPlan}
          />
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });
