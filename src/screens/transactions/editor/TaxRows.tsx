import {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {ValueRow} from '../../../components/forms/FieldRow';
import {AmountField} from '../../../components/forms/fields';
import {ChoiceOption, useChoiceSheet} from '../../../components/sheets/ChoiceSheet';
import {listTaxCodeOptions} from '../../../components/sheets/referenceOptions';
import {useFormatter, useReferenceData} from '../../../context/BusinessContext';
import type {ReferenceData} from '../../../services/settings/referenceData';
import {calculateDraftTax} from '../../../services/transactions/transactionDraft';
import type {Direction} from '../../../types';
import {EditorProps, readAmount, readTaxOverride, setField} from './formValues';

type Choice = number | null | 'amount' | 'default';

/** Lists the tax codes of a category's side of the books; a refund follows its category. */
export function listTaxOptions(
  reference: ReferenceData,
  categoryId: number | null,
  direction: Direction,
): ChoiceOption<number | null>[] {
  const type = reference.categories.get(categoryId ?? 0)?.type;
  const isSale = type ? type === 'income' : direction === 'in';
  return listTaxCodeOptions(reference, isSale ? 'sales' : 'purchase');
}

/** The tax that the amount contains: computed from a code, or entered. */
export function TaxRows({
  form,
  stored,
  isLocked,
  categoryId,
}: EditorProps & {categoryId: number | null}): ReactNode {
  const reference = useReferenceData();
  const formatter = useFormatter();
  const chooseOption = useChoiceSheet();
  const [amountText, direction, taxChoice, taxAmount] = useWatch({
    control: form.control,
    name: ['amount', 'direction', 'taxChoice', 'taxAmount'],
  });
  const tax = calculateDraftTax(reference, stored, {
    amount: readAmount(formatter, amountText),
    categoryId,
    taxOverride: readTaxOverride(formatter, {taxChoice, taxAmount}),
  });
  const code = reference.taxCodes.get(tax.taxCodeId ?? 0)?.code;
  const hasTax = code !== undefined || tax.taxAmount > 0;

  async function chooseTax(): Promise<void> {
    const options: ChoiceOption<Choice>[] = [
      ...listTaxOptions(reference, categoryId, direction),
      {value: 'amount', label: 'Enter the tax amount', subtitle: 'For a receipt with mixed rates'},
      ...(taxChoice ? [{value: 'default' as const, label: 'Use the category’s usual tax'}] : []),
    ];
    const choice = await chooseOption<Choice>({
      title: 'Tax',
      options,
      selectedValue: tax.taxCodeId,
    });
    if (choice !== undefined) {
      const taxCodeId = choice === 'amount' ? tax.taxCodeId : choice;
      setField(form, 'taxChoice', taxCodeId === 'default' ? null : {taxCodeId, taxSource: 'user'});
      setField(
        form,
        'taxAmount',
        choice === 'amount' ? formatter.formatAmountInput(tax.taxAmount) : null,
      );
    }
  }

  return (
    <>
      <ValueRow
        label="Tax"
        value={
          hasTax
            ? [code, formatter.formatMoney(tax.taxAmount)].filter(Boolean).join(' · ')
            : 'No tax'
        }
        hint={tax.taxSource === 'receipt' ? 'From the receipt' : undefined}
        onPress={isLocked ? undefined : chooseTax}
      />
      {taxAmount !== null && taxChoice && !isLocked && (
        <AmountField
          control={form.control}
          name="taxAmount"
          label="Tax amount"
          onChangeText={() => setField(form, 'taxChoice', {...taxChoice, taxSource: 'user'})}
        />
      )}
    </>
  );
}
