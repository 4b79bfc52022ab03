import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_NAME_LENGTH } from '../../api/project/limits';
import type { ProjectEntry } from '../../api/storage/projectList';
import type { ProjectStoreState } from '../../api/storage/projectStore';
import { searchProjects } from '../../api/storage/searchProjects';
import { useFocusedValue } from '../../hooks/useFocusedValue';
import { useIsWideWindow } from '../../hooks/useIsWideWindow';
import { useProjectStore } from '../../hooks/useProjectStore';
import { EmptyState } from '../common/EmptyState';
import { SearchField } from '../common/SearchField';
import { MAX_CONTENT_WIDTH, SPACING } from '../common/theme';
import { ProjectActions } from './ProjectActions';
import { ProjectCard } from './ProjectCard';
import { UnreadableProjectCard } from './UnreadableProjectCard';

const SearchableList = memo(function SearchableList({
  entries,
  unreadableEntries,
  readProject,
}: ProjectStoreState): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const columnCount = useIsWideWindow() ? 2 : 1;
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const [managedEntry, setManagedEntry] = useState<ProjectEntry | null>(null);
  const items = useMemo(
    () => [...searchProjects(entries, deferredQuery), ...(deferredQuery ? [] : unreadableEntries)],
    [entries, unreadableEntries, deferredQuery],
  );

  function openProject(projectId: string): void {
    if (readProject(projectId)) navigation.navigate('Editor', { projectId });
  }

  return (
    <View style={[styles.container, { maxWidth: columnCount * MAX_CONTENT_WIDTH }]}>
      <View style={styles.search}>
        <SearchField
          label={t('projects.search')}
          value={query}
          maxLength={MAX_NAME_LENGTH}
          onChange={setQuery}
        />
      </View>
      <FlashList
        data={items}
        numColumns={columnCount}
        contentContainerStyle={styles.list}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Otherwise a project that moves to the top is inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <View style={styles.item}>
            {'error' in item ? (
              <UnreadableProjectCard key={item.id} entry={item} />
            ) : (
              <ProjectCard
                entry={item}
                onOpen={() => openProject(item.id)}
                onManage={() => setManagedEntry(item)}
              />
            )}
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('projects.noMatchesTitle')}
            message={t('projects.noMatchesMessage')}
          />
        }
      />
      {managedEntry && (
        <ProjectActions entry={managedEntry} onClose={() => setManagedEntry(null)} />
      )}
    </View>
  );
});

/** The list does not render while the editor above it saves each edit. */
export function ProjectList(): ReactElement {
  return <SearchableList {...useFocusedValue(useProjectStore((state) => state))} />;
}

const styles = StyleSheet.create({
  container: { flex: 1, width: '100%', alignSelf: 'center' },
  search: { padding: SPACING.lg, paddingBottom: SPACING.md },
  list: { paddingHorizontal: SPACING.sm },
  item: { flexGrow: 1, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.md },
});
