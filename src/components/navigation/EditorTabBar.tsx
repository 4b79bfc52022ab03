import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsWideWindow } from '../../hooks/useIsWideWindow';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { TAB_BAR_HEIGHT, TOUCH_TARGET_SIZE, useColors } from '../common/theme';
import { Touchable } from '../common/Touchable';
import { EDITOR_TABS, type EditorTab } from './editorTabs';

interface TabButtonProps {
  tab: EditorTab;
  isSelected: boolean;
  onSelect: () => void;
}

function TabButton({ tab, isSelected, onSelect }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { isLocked, requirePremium } = usePremiumGate(tab.isPremium ?? false);
  const isWide = useIsWideWindow();
  const wrappedLabel = t(`editor.tabs.${tab.name}`);
  const label = wrappedLabel.replace('\n', ' ');
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={isLocked ? t('common.lockedAction', { label }) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => requirePremium(onSelect)}
      style={[styles.tab, isSelected && { borderColor: colors.primary }]}
    >
      <View>
        <Icon name={tab.icon} color={color} />
        {isLocked && (
          <View style={styles.lock}>
            <Icon name="lock" color="accent" size={12} />
          </View>
        )}
      </View>
      {/* As in the system's tab bars, large text is shown by a long press and not by scaling. */}
      <AppText
        color={color}
        allowFontScaling={false}
        variant="label"
        style={!isWide && styles.narrowLabel}
      >
        {isWide ? label : wrappedLabel}
      </AppText>
    </Touchable>
  );
}

/** Each tab is as wide as its label, since seven equal ones would truncate on a 360 pt screen. */
export function EditorTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { surface, border } = useColors();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: surface, borderColor: border },
      ]}
    >
      {EDITOR_TABS.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={index === state.index}
          onSelect={() => navigation.navigate(tab.name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET_SIZE,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    paddingTop: 6,
    gap: 2,
    borderTopWidth: 3,
    borderColor: 'transparent',
  },
  lock: { position: 'absolute', left: -6, top: -3 },
  narrowLabel: {
    fontSize: 10,
    lineHeight: 12,
    letterSpacing: -0.1,
    textAlign: 'center',
  },
});
