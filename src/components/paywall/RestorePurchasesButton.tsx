import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entitlement } from '../../api/services';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useStoreRequest } from '../../hooks/useStoreRequest';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

export function RestorePurchasesButton(): ReactElement {
  const { t } = useTranslation();
  const { restorePurchases } = useEntitlement();
  const { isLoading, value: entitlement, error, trackRequest } = useStoreRequest<Entitlement>();
  return (
    <>
      {error && (
        <Banner
          tone="warn"
          message={t(error === 'offline' ? 'paywall.restoreOffline' : 'paywall.restoreFailed')}
        />
      )}
      {entitlement && (
        <Banner
          tone={entitlement.premium ? 'pass' : 'info'}
          message={t(entitlement.premium ? 'paywall.restored' : 'paywall.nothingToRestore')}
        />
      )}
      <Button
        variant="text"
        label={t('paywall.restore')}
        isBusy={isLoading}
        onPress={() => trackRequest(restorePurchases())}
      />
    </>
  );
}
