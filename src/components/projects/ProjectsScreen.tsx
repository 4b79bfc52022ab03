import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createShapeDesign } from '../../api/project/shapeDesigns';
import { useProjectLimitGate } from '../../hooks/useProjectLimitGate';
import { useProjectStore } from '../../hooks/useProjectStore';
import { AppText } from '../common/AppText';
import { BrandMark } from '../common/BrandMark';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { PlanThumbnail } from '../common/PlanThumbnail';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScreenHeader } from '../common/ScreenHeader';
import { SPACING } from '../common/theme';
import { ProjectList } from './ProjectList';

function NewProjectButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLocked, requirePremium } = useProjectLimitGate();
  return (
    <Button
      icon="plus"
      label={t('projects.newProject')}
      isLocked={isLocked}
      onPress={() =>
        requirePremium(() => navigation.navigate('NewProject', { initialTab: 'shapes' }))
      }
    />
  );
}

function NoProjects(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<PlanThumbnail sections={createShapeDesign('chamfer').sections} height={168} />}
      title={t('projects.emptyTitle')}
      message={t('projects.emptyMessage')}
    >
      <NewProjectButton />
      <Button
        variant="secondary"
        icon="view-grid-outline"
        label={t('shapes.presetsTab')}
        onPress={() => navigation.navigate('NewProject', { initialTab: 'presets' })}
      />
    </EmptyState>
  );
}

export function ProjectsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEmpty = useProjectStore(
    ({ entries, unreadableEntries }) => entries.length + unreadableEntries.length === 0,
  );
  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.screen}>
      <ScreenHeader
        leading={
          <View style={styles.brandMark}>
            <BrandMark size={32} />
          </View>
        }
        actions={
          <IconButton
            icon="cog-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        }
      >
        <AppText variant="title" role="heading">
          {t('projects.title')}
        </AppText>
      </ScreenHeader>
      {isEmpty ? (
        <NoProjects />
      ) : (
        <>
          <ProjectList />
          <ScreenFooter>
            <NewProjectButton />
          </ScreenFooter>
        </>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  brandMark: { paddingLeft: SPACING.md, paddingRight: SPACING.sm },
});
