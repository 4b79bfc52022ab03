import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import type { Check } from '../../api/model/checks/check';
import { describeCheck, describeCheckSource } from '../../api/model/checks/describeCheck';
import type { UnitSystem } from '../../api/units/conversion';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { TONES } from '../common/Banner';
import { SPACING } from '../common/theme';
import { UtilizationBar } from './UtilizationBar';

interface CheckRowProps {
  check: Check;
  units: UnitSystem;
}

/** Every rebuild of the model creates new checks, and most of them read as they did before. */
function arePropsEqual(first: CheckRowProps, second: CheckRowProps): boolean {
  const shownKeys = [
    'messageKey',
    'status',
    'values',
    'comparison',
    'codeSection',
    'isEstimate',
  ] as const;
  return (
    first.units === second.units &&
    shownKeys.every((key) => shallow(first.check[key], second.check[key]))
  );
}

export const CheckRow = memo(function CheckRow({ check, units }: CheckRowProps): ReactElement {
  const { t } = useTranslation();
  const { status, comparison, isEstimate } = check;
  const { title, message, actual, allowable } = describeCheck(check, t, units);
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.line}>
        <AppText variant="bodyStrong" style={styles.lead}>
          {title}
        </AppText>
        <Badge
          label={t(`structure.checks.status.${status}`)}
          color={status}
          icon={TONES[status].icon}
        />
      </View>
      {comparison && (
        <>
          <View style={styles.line}>
            <AppText
              variant="heading"
              color={status === 'pass' ? 'text' : status}
              style={styles.lead}
            >
              {actual}
            </AppText>
            <AppText variant="label" color="textSecondary">
              {t(`structure.checks.${comparison.bound}`, { allowable })}
            </AppText>
          </View>
          <UtilizationBar comparison={comparison} status={status} />
        </>
      )}
      <AppText variant={status === 'pass' ? 'caption' : 'body'}>{message}</AppText>
      <View style={styles.line}>
        <AppText variant="caption" color="textSecondary">
          {describeCheckSource(check, t)}
        </AppText>
        {isEstimate && <Badge label={t('structure.checks.estimate')} color="accent" />}
      </View>
    </View>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  row: { gap: SPACING.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  lead: { flex: 1 },
});
