import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Project } from '../../api/project/projectSchema';
import { duplicateProject } from '../../api/storage/duplicateProject';
import type { ProjectEntry } from '../../api/storage/projectList';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useProjectStore } from '../../hooks/useProjectStore';
import { useServices } from '../../hooks/useServices';
import { ActionRow } from '../common/ActionRow';
import { Sheet } from '../common/Sheet';
import { DeleteProjectDialog } from './DeleteProjectDialog';
import { RenameProjectDialog } from './RenameProjectDialog';

interface ProjectActionsProps {
  entry: ProjectEntry;
  onClose: () => void;
}

/** The menu of a project card, and the dialogs that it leads to. */
export function ProjectActions({ entry, onClose }: ProjectActionsProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { readProject, saveProject, saveTotal } = useProjectStore((state) => state);
  const { isLocked, requirePremium } = usePremiumGate();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');

  /** Neither renaming nor duplicating changes the total, so it carries over. */
  function saveChangedProject(changeProject: (project: Project) => Project): void {
    const project = readProject(entry.id);
    if (project) {
      const changedProject = changeProject(project);
      saveProject(changedProject);
      if (entry.totalCents !== null) saveTotal(changedProject, entry.totalCents);
    }
    onClose();
  }

  function saveName(name: string): void {
    const updatedAt = services.clock.getDate().toISOString();
    saveChangedProject((project) => ({ ...project, name, updatedAt }));
  }

  function saveDuplicate(): void {
    saveChangedProject((project) => duplicateProject(project, t('projects.copySuffix'), services));
  }

  if (step === 'rename')
    return <RenameProjectDialog currentName={entry.name} onRename={saveName} onCancel={onClose} />;
  if (step === 'delete')
    return <DeleteProjectDialog projectId={entry.id} name={entry.name} onClose={onClose} />;
  return (
    <Sheet title={entry.name} onClose={onClose}>
      <ActionRow
        icon="pencil-outline"
        label={t('projects.rename')}
        isLocked={isLocked}
        onPress={() => requirePremium(() => setStep('rename'))}
      />
      <ActionRow
        icon="content-copy"
        label={t('projects.duplicate')}
        isLocked={isLocked}
        onPress={() => requirePremium(saveDuplicate)}
      />
      <ActionRow
        icon="trash-can-outline"
        label={t('projects.delete')}
        isDestructive
        isLocked={isLocked}
        onPress={() => requirePremium(() => setStep('delete'))}
      />
    </Sheet>
  );
}
