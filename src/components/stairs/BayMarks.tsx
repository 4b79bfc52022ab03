import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeBays } from '../../api/drawing/tapeMarks';
import type { GuardBay } from '../../api/model/guards/guardRun';
import type { UnitSystem } from '../../api/units/conversion';
import { AppText } from '../common/AppText';
import { RADIUS, SPACING, useColors } from '../common/theme';

interface BayMarksProps {
  /** In the order in which they are numbered. */
  bays: readonly GuardBay[];
  units: UnitSystem;
}

/** The baluster count, gap and tape marks of each bay. */
export function BayMarks({ bays, units }: BayMarksProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <>
      {describeBays(bays, t, units).map(({ title, summary, marks }) => (
        <View
          key={title}
          accessible
          role="group"
          style={[styles.bay, { borderColor: colors.border }]}
        >
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="label" color="textSecondary">
            {summary}
          </AppText>
          <View style={styles.marks}>
            {marks.map((mark, index) => (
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
