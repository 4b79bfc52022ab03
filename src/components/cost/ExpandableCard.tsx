import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { SPACING } from '../common/theme';
import { Touchable } from '../common/Touchable';

interface ExpandableCardProps {
  title: string;
  /** Shown beside the title, open or closed. */
  summary?: ReactNode;
  children: ReactNode;
}

export function ExpandableCard({ title, summary, children }: ExpandableCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <AppText variant="heading" style={styles.title}>
          {title}
        </AppText>
        {summary}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primary" />
      </Touchable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg },
  title: { flex: 1 },
  content: { padding: SPACING.lg, paddingTop: 0, gap: SPACING.md },
});
