import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { ROW_STYLE, RowLabel } from './RowLabel';
import { useColors } from './theme';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target; the switch only shows the state. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={ROW_STYLE}
    >
      <RowLabel label={label} hint={hint} />
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          thumbColor="white"
          trackColor={{ false: colors.outline, true: colors.primary }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
