import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { groupBy } from '../../api/collections';
import type { GuardBay } from '../../api/model/guards/guardRun';
import type { UnitSystem } from '../../api/units/conversion';
import { formatShortLength } from '../../api/units/formatLength';
import { AppText } from '../common/AppText';
import { RADIUS, SPACING, useColors } from '../common/theme';

interface BayMarksProps {
  /** In the order in which they are numbered. */
  bays: readonly GuardBay[];
  units: UnitSystem;
}

/** The baluster count, gap and tape marks of each bay. Bays that read the same share an entry. */
export function BayMarks({ bays, units }: BayMarksProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const formatMark = (lengthMm: number): string => formatShortLength(lengthMm, units);
  const entries = bays.map(({ balusterCount, openingMm, gapMm, balusterMarksMm }, index) => ({
    number: index + 1,
    summary: t('stairs.guards.baySummary', {
      count: balusterCount,
      opening: formatMark(openingMm),
      gap: formatMark(gapMm),
    }),
    marks: balusterMarksMm.map(formatMark),
  }));
  const groups = groupBy(entries, ({ summary, marks }) => [summary, ...marks].join());
  return (
    <>
      {[...groups.values()].map((group, groupIndex) => (
        <View
          key={groupIndex}
          accessible
          role="group"
          style={[styles.bay, { borderColor: colors.border }]}
        >
          <AppText variant="bodyStrong">
            {t('stairs.guards.bays', {
              count: group.length,
              numbers: group.map(({ number }) => number).join(', '),
            })}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {group[0].summary}
          </AppText>
          <View style={styles.marks}>
            {group[0].marks.map((mark, index) => (
              <AppText
                key={index}
                variant="label"
                style={[styles.mark, { backgroundColor: colors.surfaceMuted }]}
              >
                {mark}
              </AppText>
            ))}
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  bay: { gap: SPACING.xs, paddingTop: SPACING.md, borderTopWidth: 1 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  mark: { width: '32%', paddingVertical: SPACING.xs, borderRadius: RADIUS.sm, textAlign: 'center' },
});
