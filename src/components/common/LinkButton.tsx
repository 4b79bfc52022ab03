import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from './Banner';
import { Button } from './Button';

interface LinkButtonProps {
  label: string;
  url: string;
  variant?: 'secondary' | 'text';
}

/** Opens `url` in another app, or shows it when the device has none that can. */
export function LinkButton({ label, url, variant = 'text' }: LinkButtonProps): ReactElement {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);

  function openUrl(): void {
    setHasFailed(false);
    Linking.openURL(url).catch(() => setHasFailed(true));
  }

  return (
    <>
      <Button variant={variant} icon="open-in-new" label={label} onPress={openUrl} />
      {hasFailed && <Banner tone="warn" message={t('common.linkFailed', { url })} />}
    </>
  );
}
