import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STANDARD_STOCK_LENGTHS_FT, type StockLengthsFt } from '../../api/lumber/stockLengths';
import type { PriceEditor } from '../../hooks/usePriceList';
import { AppText } from '../common/AppText';
import { FieldFrame, INPUT_BOX_STYLE } from '../common/FieldFrame';
import { Icon } from '../common/Icon';
import { SPACING, useColors } from '../common/theme';
import { Touchable } from '../common/Touchable';

interface StockLengthsFieldProps {
  editor: PriceEditor;
  stockKind: keyof StockLengthsFt;
}

export function StockLengthsField({ editor, stockKind }: StockLengthsFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [wasRefused, setWasRefused] = useState(false);
  const allLengthsFt = STANDARD_STOCK_LENGTHS_FT[stockKind];
  const stockedLengthsFt = editor.priceList.stockLengthsFt[stockKind];

  function toggleLength(toggledFt: number): void {
    const lengthsFt = allLengthsFt.filter((lengthFt) =>
      lengthFt === toggledFt
        ? !stockedLengthsFt.includes(lengthFt)
        : stockedLengthsFt.includes(lengthFt),
    );
    setWasRefused(lengthsFt.length === 0);
    if (lengthsFt.length === 0) return;
    editor.editPrices((draft) => {
      draft.stockLengthsFt[stockKind] = lengthsFt;
    });
  }

  const error = wasRefused && stockedLengthsFt.length === 1 ? t('cost.yard.lastLength') : undefined;
  return (
    <FieldFrame label={t(`cost.yard.${stockKind}`)} error={error}>
      <View style={styles.options}>
        {allLengthsFt.map((lengthFt) => {
          const isStocked = stockedLengthsFt.includes(lengthFt);
          const color = isStocked ? 'primary' : 'textSecondary';
          const length = t('items.measure.ft', { quantity: lengthFt });
          return (
            <Touchable
              key={lengthFt}
              role="checkbox"
              aria-label={`${t(`cost.yard.${stockKind}`)}: ${length}`}
              aria-checked={isStocked}
              onPress={() => toggleLength(lengthFt)}
              style={[
                INPUT_BOX_STYLE,
                styles.option,
                { borderColor: colors.border },
                isStocked && { backgroundColor: colors.primarySoft },
              ]}
            >
              <Icon
                name={isStocked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                color={color}
                size={18}
              />
              <AppText variant="bodyStrong" color={color}>
                {length}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: { minWidth: 92, paddingHorizontal: 6, gap: SPACING.xs, justifyContent: 'center' },
});
