import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH } from '../../api/project/limits';
import { useProject } from '../../hooks/useProject';
import { useSettings } from '../../hooks/useSettings';
import { ActionRow } from '../common/ActionRow';
import { Card } from '../common/Card';
import { TextField } from '../common/TextField';

const CLIENT_FIELDS = [
  { name: 'clientName', maxLength: MAX_NAME_LENGTH },
  { name: 'siteAddress', maxLength: MAX_ADDRESS_LENGTH },
] as const;

export function ClientCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { project, editProject } = useProject();
  const { business } = useSettings().settings;
  return (
    <Card title={t('exports.client')}>
      {CLIENT_FIELDS.map(({ name, maxLength }) => (
        <TextField
          key={name}
          label={t(`exports.${name}`)}
          value={project[name]}
          maxLength={maxLength}
          autoCapitalize="words"
          onCommit={(text) =>
            editProject((draft) => {
              draft[name] = text;
            })
          }
        />
      ))}
      <ActionRow
        icon="briefcase-outline"
        label={t('settings.businessDetails')}
        hint={business.companyName || t('settings.businessDetailsHint')}
        onPress={() => navigation.navigate('BusinessDetails')}
      />
    </Card>
  );
}
