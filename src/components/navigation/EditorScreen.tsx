import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ProjectProvider } from '../../context/ProjectProvider';
import { useProjectStore } from '../../hooks/useProjectStore';
import { OverlayHost } from '../common/Overlay';
import { EditorHeader } from './EditorHeader';
import { EditorTabBar } from './EditorTabBar';
import { EditorTabLayout } from './EditorTabLayout';
import { EDITOR_TABS } from './editorTabs';
import { FailedCheckBanner } from './FailedCheckBanner';
import type { EditorTabParamList, RootStackParamList } from './routes';

const Tabs = createBottomTabNavigator<EditorTabParamList>();

export function EditorScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'Editor'>): ReactElement {
  const { projectId } = route.params;
  const readProject = useProjectStore((state) => state.readProject);
  const [project] = useState(() => readProject(projectId));
  if (!project) throw new RangeError(`projectId ${projectId} is not a readable project`);

  return (
    <ProjectProvider initialProject={project}>
      <OverlayHost>
        <Tabs.Navigator
          backBehavior="none"
          screenOptions={{ headerShown: false }}
          tabBar={(props) => <EditorTabBar {...props} />}
          screenLayout={({ children }) => <EditorTabLayout>{children}</EditorTabLayout>}
          layout={({ children, navigation, state }) => (
            <SafeAreaView edges={['left', 'right']} style={styles.editor}>
              <EditorHeader tab={EDITOR_TABS[state.index].name} />
              <FailedCheckBanner onOpenTab={(name, params) => navigation.navigate(name, params)} />
              {children}
            </SafeAreaView>
          )}
        >
          {EDITOR_TABS.map(({ name, component }) => (
            <Tabs.Screen key={name} name={name} component={component} />
          ))}
        </Tabs.Navigator>
      </OverlayHost>
    </ProjectProvider>
  );
}

const styles = StyleSheet.create({ editor: { flex: 1 } });
