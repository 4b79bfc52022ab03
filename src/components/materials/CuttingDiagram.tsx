import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { StockPattern } from '../../api/estimate/estimate';
import {
  describeOffcut,
  describePatternCuts,
  describeStockLength,
} from '../../api/estimate/labels';
import { MM_PER_FOOT, type UnitSystem } from '../../api/units/conversion';
import { AppText } from '../common/AppText';
import { MAX_CONTENT_WIDTH, SPACING, useColors } from '../common/theme';

/** The padding of the list and of its row, on both sides. */
const BOARD_INSET = 2 * (SPACING.lg + SPACING.md);
const MARK_CHARACTER_WIDTH = 9;

interface CuttingDiagramProps {
  pattern: StockPattern;
  units: UnitSystem;
}

/** One board with its pieces to scale. A piece too narrow for its mark is named only below. */
export function CuttingDiagram({ pattern, units }: CuttingDiagramProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const boardWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - BOARD_INSET;
  const pointsPerMm = boardWidth / (pattern.stockLengthFt * MM_PER_FOOT);
  const stockLength = describeStockLength(pattern.stockLengthFt, t, units);
  const offcut = describeOffcut(pattern, t, units);
  const cuts = describePatternCuts(pattern, t, units);
  const pieceColors = { backgroundColor: colors.accentSoft, borderColor: colors.accent };

  return (
    <View style={styles.diagram}>
      <View style={styles.caption}>
        <AppText variant="heading">
          {stockLength} · {t('materials.boards', { count: pattern.boardCount })}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {offcut}
        </AppText>
      </View>
      {pattern.isSpecialOrder && (
        <AppText variant="label" color="warn">
          {t('items.specialOrder')}
        </AppText>
      )}
      <View
        accessible
        role="img"
        aria-label={t('materials.diagramSummary', {
          stockLength,
          offcut,
          cuts: cuts.map(({ label }) => label).join(', '),
        })}
        style={[styles.board, { backgroundColor: colors.border }]}
      >
        {pattern.slots.map(({ mark, lengthMm }, index) => (
          <View key={index} style={[styles.piece, pieceColors, { flex: lengthMm }]}>
            {lengthMm * pointsPerMm >= mark.length * MARK_CHARACTER_WIDTH && (
              <AppText variant="caption" allowFontScaling={false} numberOfLines={1}>
                {mark}
              </AppText>
            )}
          </View>
        ))}
        <View style={{ flex: pattern.offcutMm }} />
      </View>
      <View style={styles.legend}>
        {cuts.map(({ label, length }) => (
          <AppText key={label} variant="label">
            <AppText variant="label" color="accent">
              {label}
            </AppText>{' '}
            · {length}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { gap: SPACING.sm },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  board: { flexDirection: 'row', height: 32 },
  piece: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.xs },
});
