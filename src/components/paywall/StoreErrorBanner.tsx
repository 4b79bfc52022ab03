import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoreRequestError } from '../../hooks/useStoreRequest';
import { Banner, type BannerTone } from '../common/Banner';

const TONES: Record<StoreRequestError, BannerTone> = {
  offline: 'warn',
  unavailable: 'warn',
  timeout: 'warn',
  refused: 'fail',
  cancelled: 'info',
  pending: 'info',
};

export function StoreErrorBanner({ error }: { error: StoreRequestError }): ReactElement {
  const { t } = useTranslation();
  return <Banner tone={TONES[error]} message={t(`paywall.errors.${error}`)} />;
}
