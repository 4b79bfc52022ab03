import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ROW_STYLE } from './RowLabel';
import { SPACING } from './theme';
import { Touchable } from './Touchable';

interface CollapsibleProps {
  /** Defaults to "More options". */
  title?: string;
  children: ReactNode;
}

export function Collapsible({ title, children }: CollapsibleProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.container}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={ROW_STYLE}
      >
        <AppText variant="bodyStrong" color="primary" style={styles.title}>
          {title ?? t('common.moreOptions')}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primary" />
      </Touchable>
      {isExpanded && children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.md }, title: { flex: 1 } });
