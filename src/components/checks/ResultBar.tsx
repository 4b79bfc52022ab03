import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Translator } from '../../api/i18n/translator';
import { sortBySeverity, STATUSES_BY_SEVERITY, type Check } from '../../api/model/checks/check';
import { describeCheck } from '../../api/model/checks/describeCheck';
import { useOpenCheck } from '../../hooks/useOpenCheck';
import { useProject } from '../../hooks/useProject';
import { AppText } from '../common/AppText';
import { TONES } from '../common/Banner';
import { Icon } from '../common/Icon';
import { ROW_STYLE } from '../common/RowLabel';
import { SPACING, useColors } from '../common/theme';
import { Touchable } from '../common/Touchable';
import { hasRemedies } from './checkList';

interface ResultBarProps {
  /** At least one. */
  checks: readonly Check[];
  onViewChecks: () => void;
}

/** The worst problem, or else the first check that measures something. */
function selectMainCheck(checks: readonly Check[]): Check {
  return (
    sortBySeverity(checks).find(({ status, comparison }) => status !== 'pass' || comparison) ??
    checks[0]
  );
}

/** Counts the problems, or the passes when there are none. */
function describeStatusCounts(checks: readonly Check[], t: Translator): string {
  const problems = checks.filter(({ status }) => status !== 'pass');
  if (problems.length === 0) return t('structure.checks.counts.pass', { count: checks.length });
  return STATUSES_BY_SEVERITY.flatMap((status) => {
    const count = problems.filter((check) => check.status === status).length;
    return count > 0 ? [t(`structure.checks.counts.${status}`, { count })] : [];
  }).join(' · ');
}

/** Stays below a form, so that each edit's result shows without scrolling. */
export function ResultBar({ checks, onViewChecks }: ResultBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { openCheck } = useOpenCheck();
  const check = selectMainCheck(checks);
  const { status, comparison } = check;
  const { title, actual, allowable } = describeCheck(check, t, useProject().project.units);
  const details = [
    comparison && t(`structure.checks.${comparison.bound}`, { allowable }),
    check.isEstimate && t('structure.checks.estimate'),
    describeStatusCounts(checks, t),
  ];
  const isFixable = hasRemedies(check);
  return (
    <Touchable
      aria-live="polite"
      onPress={isFixable ? () => openCheck(check) : onViewChecks}
      style={[
        ROW_STYLE,
        styles.bar,
        { backgroundColor: colors[`${status}Soft`], borderColor: colors.border },
      ]}
    >
      <Icon name={TONES[status].icon} color={status} />
      <View style={styles.text}>
        <AppText variant="label">{actual ? `${title}: ${actual}` : title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <AppText variant="bodyStrong" color={status}>
        {t(isFixable ? 'suggestions.fix' : 'editor.viewCheck')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, borderTopWidth: 1 },
  text: { flex: 1 },
});
