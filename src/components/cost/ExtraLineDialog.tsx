import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { ExtraLine } from '../../api/pricing/extraLine';
import { EXTRA_AMOUNT_RANGE_CENTS, MAX_EXTRA_LABEL_LENGTH } from '../../api/pricing/limits';
import type { Result } from '../../api/result';
import { formatMoney, formatMoneyAmount, type Currency } from '../../api/units/formatMoney';
import { parseMoney } from '../../api/units/parseMoney';
import type { NumberParseError } from '../../api/units/parseNumber';
import { fitToRange } from '../../api/units/range';
import { Dialog } from '../common/Dialog';
import { DialogActions } from '../common/DialogActions';
import { FormTextEntry } from '../common/FormTextEntry';
import { findTextError } from '../common/TextField';
import { MONEY_EXAMPLE } from './PriceField';

const LABEL_RULES = { maxLength: MAX_EXTRA_LABEL_LENGTH, isRequired: true };

interface ExtraLineDialogProps {
  /** Omitted for a new line. */
  line?: ExtraLine;
  currency: Currency;
  onSave: (fields: Omit<ExtraLine, 'id'>) => void;
  onCancel: () => void;
}

function parseAmount(text: string): Result<number, NumberParseError | 'out_of_range'> {
  const parsed = parseMoney(text);
  return parsed.ok ? fitToRange(parsed.value, EXTRA_AMOUNT_RANGE_CENTS, 0) : parsed;
}

export function ExtraLineDialog({
  line,
  currency,
  onSave,
  onCancel,
}: ExtraLineDialogProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      label: line?.label ?? '',
      amount: line ? formatMoneyAmount(line.amountCents) : '',
    },
  });

  function findAmountError(text: string): string | undefined {
    const result = parseAmount(text);
    if (result.ok) return undefined;
    return t('cost.extras.invalidAmount', {
      cause: t(`fields.errors.${result.error}`, { example: MONEY_EXAMPLE }),
      min: formatMoney(EXTRA_AMOUNT_RANGE_CENTS.min, currency),
      max: formatMoney(EXTRA_AMOUNT_RANGE_CENTS.max, currency),
    });
  }

  const submitLine = handleSubmit((values) => {
    const result = parseAmount(values.amount);
    if (result.ok) onSave({ label: values.label.trim(), amountCents: result.value });
  });

  // A tap outside, meant to close the keyboard, must not discard what was typed.
  const dismissDialog = formState.isDirty ? Keyboard.dismiss : onCancel;
  return (
    <Dialog title={t(line ? 'cost.extras.edit' : 'cost.extras.add')} onDismiss={dismissDialog}>
      <FormTextEntry
        label={t('cost.extras.description')}
        control={control}
        name="label"
        findError={(text) => findTextError(text, LABEL_RULES, t)}
        autoFocus={!line}
      />
      <FormTextEntry
        label={t('cost.extras.amount')}
        control={control}
        name="amount"
        findError={findAmountError}
        inputMode="decimal"
        onSubmitEditing={submitLine}
      />
      <DialogActions confirmLabel={t('common.save')} onConfirm={submitLine} onCancel={onCancel} />
    </Dialog>
  );
}
