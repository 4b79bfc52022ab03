import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { UnreadableEntry } from '../../api/storage/projectList';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ROW_STYLE, RowLabel } from '../common/RowLabel';
import { DeleteProjectDialog } from './DeleteProjectDialog';

export function UnreadableProjectCard({ entry }: { entry: UnreadableEntry }): ReactElement {
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);
  const name = t('projects.unreadableTitle');
  return (
    <Card style={[ROW_STYLE, styles.card]}>
      <Icon name="file-alert-outline" color="warn" />
      <RowLabel label={name} hint={t(`projects.unreadable.${entry.error}`)} />
      <IconButton
        icon="trash-can-outline"
        color="textSecondary"
        label={t('projects.delete')}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && (
        <DeleteProjectDialog
          projectId={entry.id}
          name={name}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingRight: 0 } });
