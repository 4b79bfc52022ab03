import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_BUSINESS_TEXT_LENGTH } from '../../api/settings/appSettings';
import { useSettings } from '../../hooks/useSettings';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FormScreen } from '../common/FormScreen';
import { Screen } from '../common/Screen';
import { TextField } from '../common/TextField';

const BUSINESS_FIELDS = [
  { name: 'companyName', autoComplete: 'organization', autoCapitalize: 'words' },
  { name: 'phone', autoComplete: 'tel', inputMode: 'tel' },
  { name: 'email', autoComplete: 'email', inputMode: 'email', autoCapitalize: 'none' },
  { name: 'address', autoComplete: 'street-address', autoCapitalize: 'words' },
  { name: 'licenseNumber', autoCapitalize: 'characters' },
] as const;

export function BusinessDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  return (
    <Screen title={t('settings.businessDetails')}>
      <FormScreen>
        <AppText color="textSecondary">{t('settings.businessDetailsIntro')}</AppText>
        <Card>
          {BUSINESS_FIELDS.map(({ name, ...inputProps }) => (
            <TextField
              key={name}
              {...inputProps}
              label={t(`settings.business.${name}`)}
              value={settings.business[name]}
              maxLength={MAX_BUSINESS_TEXT_LENGTH}
              onCommit={(text) =>
                updateSettings(({ business }) => ({ business: { ...business, [name]: text } }))
              }
            />
          ))}
        </Card>
      </FormScreen>
    </Screen>
  );
}
