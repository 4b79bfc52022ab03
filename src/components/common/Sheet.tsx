import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, useColors } from './theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Turn off for content that handles vertical drags itself, such as a wheel. */
  isDraggable?: boolean;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, shown while it is mounted. */
export function Sheet({ title, onClose, isDraggable = true, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2);
  return (
    <Overlay onDismiss={onClose}>
      {/* The library's handle and background have English-only accessibility labels. */}
      <BottomSheet
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole="none"
        handleComponent={null}
        backgroundComponent={null}
        enablePanDownToClose
        enableOverDrag={false}
        enableContentPanningGesture={isDraggable}
        containerStyle={{ marginHorizontal }}
        topInset={insets.top + SPACING.xxl}
        onClose={onClose}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          style={[styles.sheet, { backgroundColor: colors.surface }]}
        >
          <View
            role="dialog"
            style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            <View style={styles.header}>
              <AppText variant="heading" role="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADIUS.md, borderTopRightRadius: RADIUS.md },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  title: { flex: 1 },
});
