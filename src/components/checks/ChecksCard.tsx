import { useDeferredValue, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sortBySeverity, type Check } from '../../api/model/checks/check';
import { useOpenCheck } from '../../hooks/useOpenCheck';
import { useProject } from '../../hooks/useProject';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { SPACING, useColors } from '../common/theme';
import { hasRemedies } from './checkList';
import { CheckRow } from './CheckRow';

interface ChecksCardProps {
  ref: Ref<View>;
  checks: readonly Check[];
}

/** Problems first. The screen must also render `FixesSheet`. */
export function ChecksCard({ ref, checks }: ChecksCardProps): ReactElement {
  const { t } = useTranslation();
  const { units } = useProject().project;
  const { openCheck } = useOpenCheck();
  // The result bar shows an edit's outcome first; this list follows in the next render.
  const deferredChecks = useDeferredValue(checks);
  const itemStyle = [styles.item, { borderColor: useColors().border }];
  return (
    <View ref={ref} collapsable={false}>
      <Card title={t('structure.checks.title')}>
        <AppText variant="caption" color="textSecondary">
          {t('structure.checks.note')}
        </AppText>
        <View role="list" style={styles.list}>
          {sortBySeverity(deferredChecks).map((check) => (
            <View key={check.messageKey} style={itemStyle}>
              <CheckRow check={check} units={units} />
              {hasRemedies(check) && (
                <Button
                  variant="secondary"
                  icon="wrench-outline"
                  label={t('suggestions.showFixes')}
                  accessibleLabel={t('suggestions.showFixesFor', {
                    title: t(`checks.${check.code}.title`),
                  })}
                  onPress={() => openCheck(check)}
                />
              )}
            </View>
          ))}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  item: { gap: SPACING.sm, paddingTop: SPACING.md, borderTopWidth: 1 },
});
