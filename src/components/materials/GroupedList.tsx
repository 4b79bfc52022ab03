import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../common/AppText';
import { RADIUS, SPACING, useColors } from '../common/theme';

export interface ListGroup<Row> {
  title: string;
  /** Shown at the end of the title's line. */
  trailing: ReactNode;
  rows: readonly Row[];
}

interface GroupedListProps<Row> {
  header: ReactElement;
  groups: readonly ListGroup<Row>[];
  renderRow: (row: Row) => ReactElement;
}

type ListEntry<Row> =
  | { type: 'title'; group: ListGroup<Row> }
  | { type: 'row'; row: Row; isFirst: boolean; isLast: boolean };

function listEntries<Row>(group: ListGroup<Row>): ListEntry<Row>[] {
  const lastIndex = group.rows.length - 1;
  return [
    { type: 'title', group },
    ...group.rows.map((row, index): ListEntry<Row> => ({
      type: 'row',
      row,
      isFirst: index === 0,
      isLast: index === lastIndex,
    })),
  ];
}

/** A virtualized list that draws the rows of each group as one card. */
export function GroupedList<Row>({
  header,
  groups,
  renderRow,
}: GroupedListProps<Row>): ReactElement {
  const colors = useColors();
  const entries = useMemo(() => groups.flatMap(listEntries), [groups]);
  const rowColors = { backgroundColor: colors.surface, borderColor: colors.border };

  function renderEntry({ item }: { item: ListEntry<Row> }): ReactElement {
    return item.type === 'title' ? (
      <View style={styles.titleLine}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {item.group.title}
        </AppText>
        {item.group.trailing}
      </View>
    ) : (
      <View
        style={[styles.row, rowColors, item.isFirst && styles.first, item.isLast && styles.last]}
      >
        {renderRow(item.row)}
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      getItemType={(entry) => entry.type}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.sm,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
    paddingRight: SPACING.md,
  },
  title: { flex: 1 },
  row: { padding: SPACING.md, borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.md, borderTopRightRadius: RADIUS.md },
  last: { borderBottomLeftRadius: RADIUS.md, borderBottomRightRadius: RADIUS.md },
});
