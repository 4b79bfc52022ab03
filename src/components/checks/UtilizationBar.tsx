import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CheckComparison, CheckStatus } from '../../api/model/checks/check';
import { useColors } from '../common/theme';

const BAR_HEIGHT = 4;

/** How much of its limit a value uses, from 0 to 1. A value at or past the limit gives 1. */
function getUtilization({ actualMm, allowableMm, bound }: CheckComparison): number {
  const [demandMm, capacityMm] =
    bound === 'maximum' ? [actualMm, allowableMm] : [allowableMm, actualMm];
  return demandMm > 0 ? demandMm / Math.max(demandMm, capacityMm) : 0;
}

interface UtilizationBarProps {
  comparison: CheckComparison;
  status: CheckStatus;
}

export function UtilizationBar({ comparison, status }: UtilizationBarProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
      <View
        style={[
          styles.bar,
          { width: `${100 * getUtilization(comparison)}%`, backgroundColor: colors[status] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 } });
