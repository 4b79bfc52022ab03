import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Check } from '../../api/model/checks/check';
import { KeyboardSafeScrollView } from '../common/KeyboardSafeScrollView';
import { MAX_CONTENT_WIDTH, SPACING } from '../common/theme';
import { ChecksCard } from './ChecksCard';
import { ResultBar } from './ResultBar';

interface CheckedFormProps<Row> {
  checks: readonly Check[];
  /** The drawing and the inputs, above the checks. */
  children: ReactNode;
  /** A virtualized table below the checks. */
  table?: { header: ReactElement; rows: readonly Row[]; renderRow: ListRenderItem<Row> };
}

/** A scrolling form, then its checks, with the main result always in view below them. */
export function CheckedForm<Row>({ checks, children, table }: CheckedFormProps<Row>): ReactElement {
  const listRef = useRef<FlashListRef<Row>>(null);
  const formRef = useRef<View>(null);
  const checksRef = useRef<View>(null);

  function scrollToChecks(): void {
    if (!formRef.current) return;
    checksRef.current?.measureLayout(formRef.current, (_left, top) =>
      listRef.current?.scrollToOffset({ offset: top, animated: true }),
    );
  }

  return (
    <>
      <View style={styles.list}>
        <FlashList
          ref={listRef}
          data={table?.rows}
          renderItem={table?.renderRow}
          renderScrollComponent={KeyboardSafeScrollView}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <View ref={formRef} collapsable={false} style={styles.form}>
              {children}
              {checks.length > 0 && <ChecksCard ref={checksRef} checks={checks} />}
              {table?.header}
            </View>
          }
        />
      </View>
      {checks.length > 0 && <ResultBar checks={checks} onViewChecks={scrollToChecks} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { padding: SPACING.lg },
  form: { gap: SPACING.lg },
});
