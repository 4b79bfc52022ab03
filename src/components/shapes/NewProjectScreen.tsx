import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createProject } from '../../api/project/createProject';
import { useProjectStore } from '../../hooks/useProjectStore';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { Button } from '../common/Button';
import { FormScreen } from '../common/FormScreen';
import { Screen } from '../common/Screen';
import { ScreenFooter } from '../common/ScreenFooter';
import { UnitsControl } from '../common/UnitsControl';
import type { RootStackParamList } from '../navigation/routes';
import { ProjectNameInput } from '../projects/ProjectNameInput';
import { createFirstDesign, DesignPicker } from './DesignPicker';

export function NewProjectScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'NewProject'>): ReactElement {
  const { t } = useTranslation();
  const { ids, clock } = useServices();
  const { defaultUnits, defaultPriceList } = useSettings().settings;
  const saveProject = useProjectStore((state) => state.saveProject);
  const projectCount = useProjectStore((state) => state.entries.length);
  // One id for the screen, so that a double tap cannot create two projects.
  const [id] = useState(() => ids.createId());
  const [units, setUnits] = useState(defaultUnits);
  const [design, setDesign] = useState(() => createFirstDesign(route.params.initialTab));
  const { control, handleSubmit } = useForm({
    defaultValues: { name: t('projects.defaultName', { count: projectCount + 1 }) },
  });

  const submitProject = handleSubmit(({ name }) => {
    const createdAt = clock.getDate().toISOString();
    const fields = { id, name: name.trim(), units, createdAt, priceList: defaultPriceList };
    saveProject(createProject(fields, design));
    navigation.replace('Editor', { projectId: id });
  });

  return (
    <Screen title={t('projects.newProject')}>
      <FormScreen>
        <ProjectNameInput control={control} />
        <UnitsControl value={units} onChange={setUnits} />
        <DesignPicker units={units} selectedDesign={design} onSelect={setDesign} />
      </FormScreen>
      <ScreenFooter>
        <Button label={t('projects.create')} onPress={submitProject} />
      </ScreenFooter>
    </Screen>
  );
}
