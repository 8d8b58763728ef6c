import {ReactNode} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {RowCard} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {SectionHeader} from '../../../components/SectionHeader';
import {TextButton} from '../../../components/TextButton';
import {ValueRow} from '../../../components/forms/FieldRow';
import {AmountField, SelectField} from '../../../components/forms/fields';
import {listCategoryOptions} from '../../../components/sheets/referenceOptions';
import {useFormatter, useReferenceData} from '../../../context/BusinessContext';
import type {ReferenceData} from '../../../services/settings/referenceData';
import {getUnlinkedAmount} from '../../../services/transactions/amounts';
import {completeSplitAmounts} from '../../../services/transactions/transactionDraft';
import {DIRECTIONS} from './AmountHeader';
import {listTaxOptions} from './TaxRows';
import {describeRemainder} from './formSchema';
import {EditorProps, SplitLineValues, readAmount, readLineAmounts} from './formValues';

const MIN_LINE_COUNT = 2;

export const EMPTY_LINE: SplitLineValues = {
  amount: '',
  isReversed: false,
  categoryId: null,
  taxCodeId: null,
};

/** Returns an empty line in a category, with the category's default tax code. */
export function createLine(
  {categories}: ReferenceData,
  categoryId: number | null,
): SplitLineValues {
  return {
    ...EMPTY_LINE,
    categoryId,
    taxCodeId: categories.get(categoryId ?? 0)?.defaultTaxCodeId ?? null,
  };
}

interface LineCardProps extends EditorProps {
  index: number;
  /** The line's signed amount, or what it would take while it is empty. */
  amount: number;
}

function LineCard({form, isLocked, index, amount}: LineCardProps): ReactNode {
  const reference = useReferenceData();
  const {formatAmountInput, formatMoney} = useFormatter();
  const {control} = form;
  const [direction, line = EMPTY_LINE] = useWatch({control, name: ['direction', `lines.${index}`]});
  const category = reference.categories.get(line.categoryId ?? 0);
  const isRest = line.amount === '' && amount !== 0 && amount < 0 === line.isReversed;
  return (
    <RowCard>
      <SelectField
        control={control}
        name={`lines.${index}.categoryId`}
        label="Category"
        placeholder="Choose a category"
        options={listCategoryOptions(reference, direction)}
        fallbackLabel={category?.name}
        isReadOnly={isLocked}
        onChange={categoryId =>
          form.setValue(`lines.${index}.taxCodeId`, createLine(reference, categoryId).taxCodeId)
        }
      />
      {isLocked ? (
        <ValueRow label="Amount" value={formatMoney(Math.abs(amount))} />
      ) : (
        <AmountField
          control={control}
          name={`lines.${index}.amount`}
          label="Amount"
          aria-label={`Amount of part ${index + 1}`}
          placeholder={
            isRest ? `${formatAmountInput(Math.abs(amount))} (the rest)` : formatAmountInput(0)
          }
        />
      )}
      <SelectField
        control={control}
        name={`lines.${index}.isReversed`}
        label="Direction"
        options={DIRECTIONS.map(({value, label}) => ({value: value !== direction, label}))}
        isReadOnly={isLocked}
      />
      {reference.taxCodes.size > 0 && category?.type !== 'transfer' && (
        <SelectField
          control={control}
          name={`lines.${index}.taxCodeId`}
          label="Tax"
          options={listTaxOptions(reference, line.categoryId, direction)}
          fallbackLabel={reference.taxCodes.get(line.taxCodeId ?? 0)?.code}
          isReadOnly={isLocked}
        />
      )}
    </RowCard>
  );
}

/** One card for each part of a split, and whether the parts add up. */
export function SplitCards(props: EditorProps): ReactNode {
  const {form, stored, isLocked} = props;
  const formatter = useFormatter();
  const {fields, append, remove} = useFieldArray({control: form.control, name: 'lines'});
  const [amountText, lines] = useWatch({control: form.control, name: ['amount', 'lines']});
  const grossAmount = getUnlinkedAmount(readAmount(formatter, amountText), stored);
  const {amounts, remainder} = completeSplitAmounts(grossAmount, readLineAmounts(formatter, lines));
  const isRemovable = fields.length > MIN_LINE_COUNT && !isLocked;
  return (
    <>
      {fields.map((field, index) => (
        <View key={field.id}>
          <SectionHeader
            title={`Part ${index + 1}`}
            trailing={
              isRemovable && (
                <TextButton
                  title="Remove"
                  label={`Remove part ${index + 1}`}
                  color="error"
                  onPress={() => remove(index)}
                />
              )
            }
          />
          <LineCard {...props} index={index} amount={amounts[index] ?? 0} />
        </View>
      ))}
      {remainder !== 0 && <Notice tone="warning" text={describeRemainder(formatter, remainder)} />}
      {!isLocked && (
        <AppButton
          kind="secondary"
          icon="plus"
          title="Add a part"
          onPress={() => append(EMPTY_LINE)}
        />
      )}
    </>
  );
}
