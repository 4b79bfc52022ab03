import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Check } from '../../api/model/checks/check';
import { describeSuggestion } from '../../api/suggestions/describeSuggestion';
import { useSuggestions } from '../../hooks/useSuggestions';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { LoadingState } from '../common/LoadingState';
import { SPACING, TOUCH_TARGET_SIZE } from '../common/theme';
import { SuggestionRow } from './SuggestionRow';

/** Rows never move on their own: prices that arrive late fill in, and a button sorts by them. */
export function SuggestionList({ check }: { check: Check }): ReactElement {
  const { t } = useTranslation();
  const { original, suggestions, pricedSuggestions, hasFailed, acceptSuggestion } =
    useSuggestions(check);
  const [isSortRequested, setIsSortRequested] = useState(false);
  if (hasFailed) return <Banner tone="fail" message={t('suggestions.error')} />;
  if (!suggestions) return <LoadingState message={t('suggestions.searching')} />;
  if (suggestions.length === 0) return <Banner tone="info" message={t('suggestions.none')} />;

  const rows = isSortRequested && pricedSuggestions ? pricedSuggestions : suggestions;
  const isUnsorted = pricedSuggestions?.some(({ model }, index) => model !== rows[index].model);
  return (
    <View style={styles.list}>
      {rows.map((suggestion) => {
        const changes = describeSuggestion(original, suggestion, t);
        const priced = pricedSuggestions?.find(({ model }) => model === suggestion.model);
        return (
          <SuggestionRow
            key={changes.join()}
            suggestion={suggestion}
            originalModel={original.model}
            changes={changes}
            priceChangeCents={priced?.priceChangeCents}
            onPress={() => acceptSuggestion(suggestion)}
          />
        );
      })}
      <View style={styles.footer}>
        {isUnsorted ? (
          <Button
            variant="text"
            icon="sort-ascending"
            label={t('suggestions.sortByPrice')}
            onPress={() => setIsSortRequested(true)}
          />
        ) : (
          <AppText variant="caption" color="textSecondary" style={styles.note}>
            {t('suggestions.priceNote')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  // The sheet grows upward, so a footer that changed its height would move every row.
  footer: { height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  note: { textAlign: 'center' },
});
