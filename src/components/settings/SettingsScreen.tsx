import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '../../api/i18n/catalog';
import { useSettings } from '../../hooks/useSettings';
import { ActionRow } from '../common/ActionRow';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FormScreen } from '../common/FormScreen';
import { Screen } from '../common/Screen';
import { SegmentedControl } from '../common/SegmentedControl';
import { SwitchRow } from '../common/SwitchRow';
import { UnitsControl } from '../common/UnitsControl';
import { LegalLinks } from '../paywall/LegalLinks';
import { BackupCard } from './BackupCard';
import { DisclaimerCard } from './DisclaimerCard';
import { SubscriptionCard } from './SubscriptionCard';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings, updateSettings } = useSettings();
  return (
    <Screen title={t('settings.title')}>
      <FormScreen>
        <Card>
          <SegmentedControl
            label={t('settings.language')}
            value={settings.language}
            options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
            onChange={(language) => updateSettings({ language })}
          />
          <UnitsControl
            hint={t('settings.unitsHint')}
            value={settings.defaultUnits}
            onChange={(defaultUnits) => updateSettings({ defaultUnits })}
          />
        </Card>
        <Card title={t('settings.quotesTitle')}>
          <ActionRow
            icon="tag-outline"
            label={t('settings.defaultPrices')}
            hint={t('settings.defaultPricesHint')}
            onPress={() => navigation.navigate('DefaultPrices')}
          />
          <ActionRow
            icon="card-account-details-outline"
            label={t('settings.businessDetails')}
            hint={settings.business.companyName || t('settings.businessDetailsHint')}
            onPress={() => navigation.navigate('BusinessDetails')}
          />
          <SwitchRow
            label={t('settings.inkSaving')}
            hint={t('settings.inkSavingHint')}
            value={settings.inkSaving}
            onChange={(inkSaving) => updateSettings({ inkSaving })}
          />
        </Card>
        <SubscriptionCard />
        <BackupCard />
        <DisclaimerCard />
        <Card title={t('settings.privacyTitle')}>
          <AppText>{t('settings.privacy')}</AppText>
          <LegalLinks />
        </Card>
      </FormScreen>
    </Screen>
  );
}
