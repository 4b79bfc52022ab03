import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../api/i18n/formatDate';
import type { Backup } from '../../api/storage/backupFormat';
import { getRestoreMode } from '../../api/subscription/restoreMode';
import type { RestoreSelection } from '../../hooks/useBackup';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useProjectStore } from '../../hooks/useProjectStore';
import { useSettings } from '../../hooks/useSettings';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { PickerField } from '../common/PickerField';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';

interface RestoreSheetProps {
  backup: Backup;
  onRestore: (selection: RestoreSelection) => void;
  onCancel: () => void;
}

export function RestoreSheet({ backup, onRestore, onCancel }: RestoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useSettings().settings;
  const { isLocked, requirePremium } = usePremiumGate();
  const storedEntries = useProjectStore((state) => state.entries);
  const [projectIndex, setProjectIndex] = useState(0);
  const [includesSettings, setIncludesSettings] = useState(true);
  const [isConfirming, setIsConfirming] = useState(false);

  const { projects } = backup;
  const settings = includesSettings ? backup.settings : undefined;
  const mode = projects.length > 0 ? getRestoreMode(!isLocked, storedEntries.length) : 'none';
  const oneProject = { projects: projects.slice(projectIndex, projectIndex + 1), settings };

  if (isConfirming) {
    return (
      <ConfirmDialog
        title={t('backup.replaceTitle', { name: storedEntries[0].name })}
        message={t('backup.replaceMessage', { name: projects[projectIndex].name })}
        confirmLabel={t('common.replace')}
        isDestructive
        onConfirm={() => onRestore({ ...oneProject, replacedId: storedEntries[0].id })}
        onCancel={() => setIsConfirming(false)}
      />
    );
  }

  const date = formatDate(backup.createdAt, language);
  return (
    <Sheet title={t('backup.summary', { date, count: projects.length })} onClose={onCancel}>
      {projects.length > 0 && <AppText color="textSecondary">{t(`backup.modes.${mode}`)}</AppText>}
      <SwitchRow
        label={t('backup.includeSettings')}
        hint={t('backup.includeSettingsHint')}
        value={includesSettings}
        onChange={setIncludesSettings}
      />
      {(mode === 'add_one' || mode === 'replace_one') && (
        <>
          <PickerField
            label={t('backup.project')}
            value={projectIndex}
            options={projects.map(({ name }, index) => ({ value: index, label: name }))}
            onChange={setProjectIndex}
          />
          <Button
            label={t('backup.restoreOne')}
            onPress={() => (mode === 'replace_one' ? setIsConfirming(true) : onRestore(oneProject))}
          />
        </>
      )}
      {mode === 'none' && (
        <Button
          label={t('backup.restoreSettings')}
          isDisabled={!includesSettings}
          onPress={() => onRestore({ projects: [], settings })}
        />
      )}
      {projects.length > 0 && (
        <Button
          variant={isLocked ? 'secondary' : 'primary'}
          label={t('backup.restoreAll')}
          isLocked={isLocked}
          onPress={() => requirePremium(() => onRestore({ projects, settings }))}
        />
      )}
    </Sheet>
  );
}
