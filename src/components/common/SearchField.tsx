import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextEntry } from './TextEntry';
import { SPACING } from './theme';

interface SearchFieldProps {
  label: string;
  value: string;
  maxLength?: number;
  onChange: (query: string) => void;
}

export function SearchField({ onChange, ...entryProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextEntry
      {...entryProps}
      isLabelHidden
      placeholder={entryProps.label}
      inputMode="search"
      onChangeText={onChange}
      trailing={
        entryProps.value === '' ? (
          <View style={styles.icon}>
            <Icon name="magnify" color="textSecondary" />
          </View>
        ) : (
          <IconButton icon="close" label={t('fields.clearSearch')} onPress={() => onChange('')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ icon: { padding: SPACING.md } });
