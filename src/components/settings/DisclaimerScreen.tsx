import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useSettings } from '../../hooks/useSettings';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { BrandMark } from '../common/BrandMark';
import { Button } from '../common/Button';
import { ScreenFooter } from '../common/ScreenFooter';
import { MAX_CONTENT_WIDTH, SPACING } from '../common/theme';
import { DisclaimerCard } from './DisclaimerCard';

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation();
  const { settings, wereSettingsReset, updateSettings } = useSettings();
  const otherLanguage = settings.language === 'en' ? 'es' : 'en';
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <BrandMark size={64} />
        <View>
          <AppText variant="display" role="heading">
            {t('common.appName')}
          </AppText>
          <AppText color="textSecondary">{t('common.tagline')}</AppText>
        </View>
        {wereSettingsReset && <Banner tone="warn" message={t('settings.wereReset')} />}
        <DisclaimerCard />
      </ScrollView>
      <ScreenFooter>
        <Button
          label={t('settings.acceptDisclaimer')}
          onPress={() => updateSettings({ hasAcceptedDisclaimer: true })}
        />
        <Button
          variant="text"
          icon="web"
          label={t(`settings.languages.${otherLanguage}`)}
          onPress={() => updateSettings({ language: otherLanguage })}
        />
      </ScreenFooter>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: SPACING.lg,
    gap: SPACING.lg,
  },
});
