import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Translator } from '../../api/i18n/translator';
import type { DeckModel } from '../../api/model/deckModel';
import type { ModeledProject } from '../../api/suggestions/findSuggestions';
import { formatMoney, type Currency } from '../../api/units/formatMoney';
import { AppText } from '../common/AppText';
import { ROW_STYLE } from '../common/RowLabel';
import { RADIUS, SPACING, useColors } from '../common/theme';
import { Touchable } from '../common/Touchable';

/** Fixed, so that the text beside a price does not wrap again when the price arrives. */
const PRICE_COLUMN_WIDTH = 108;

interface SuggestionRowProps {
  suggestion: ModeledProject;
  originalModel: DeckModel;
  changes: readonly string[];
  /** Undefined while it is being calculated. */
  priceChangeCents: number | undefined;
  onPress: () => void;
}

function describePriceChange(cents: number | undefined, currency: Currency, t: Translator): string {
  if (cents === undefined) return t('suggestions.pricing');
  if (cents === 0) return t('suggestions.samePrice');
  return `${cents > 0 ? '+' : ''}${formatMoney(cents, currency)}`;
}

/** What the price does not say: the problems that remain, and a changed footing count. */
function describeOutcome(
  { checks, footings }: DeckModel,
  originalModel: DeckModel,
  t: Translator,
): string {
  const failureCount = checks.filter(({ status }) => status === 'fail').length;
  const warningCount = checks.filter(({ status }) => status === 'warn').length;
  return [
    failureCount > 0
      ? t('suggestions.remainingFailures', { count: failureCount })
      : t('suggestions.noFailures'),
    warningCount > 0 && t('structure.checks.counts.warn', { count: warningCount }),
    footings.length !== originalModel.footings.length &&
      t('suggestions.footingCount', { count: footings.length }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function SuggestionRow({
  suggestion: { project, model },
  originalModel,
  changes,
  priceChangeCents,
  onPress,
}: SuggestionRowProps): ReactElement {
  const { t } = useTranslation();
  const price = describePriceChange(priceChangeCents, project.priceList.currency, t);
  const outcome = describeOutcome(model, originalModel, t);
  return (
    <Touchable
      aria-label={t('suggestions.applyFix', { changes: changes.join('. '), price })}
      accessibilityHint={outcome}
      onPress={onPress}
      style={[ROW_STYLE, styles.row, { backgroundColor: useColors().primarySoft }]}
    >
      <View style={styles.changes}>
        {changes.map((change) => (
          <AppText key={change} variant="bodyStrong">
            {change}
          </AppText>
        ))}
        <AppText variant="caption" color="textSecondary">
          {outcome}
        </AppText>
      </View>
      <View style={styles.price}>
        <AppText variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
          {price}
        </AppText>
        <AppText variant="bodyStrong" color="primary">
          {t('suggestions.apply')}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md, gap: 0, borderRadius: RADIUS.sm },
  changes: { flex: 1, gap: 2 },
  price: { width: PRICE_COLUMN_WIDTH, alignItems: 'flex-end' },
});
