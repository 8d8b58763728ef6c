import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {AppButton, AppButtonProps} from '../../../components/AppButton';
import {RowCard} from '../../../components/Card';
import type {BarAction} from '../../../components/Screen';
import {ValueRow} from '../../../components/forms/FieldRow';
import {FormScreen} from '../../../components/forms/FormScreen';
import {DateField, SelectField, TextField} from '../../../components/forms/fields';
import {useUnsavedChangesGuard} from '../../../components/forms/useUnsavedChangesGuard';
import {listAccountOptions} from '../../../components/sheets/referenceOptions';
import {showToast} from '../../../components/toast';
import {useDatabase} from '../../../context/BooksContext';
import {useFormatter, useReferenceData} from '../../../context/BusinessContext';
import {useAction} from '../../../context/useAction';
import {isDateLocked} from '../../../services/settings/lockDate';
import type {ReferenceData} from '../../../services/settings/referenceData';
import {isLikelySuggestion} from '../../../services/transactions/likelySuggestion';
import type {EditorData} from '../../../services/transactions/loadEditorData';
import {saveTransaction} from '../../../services/transactions/saveTransaction';
import {getRuleText} from '../../../services/transactions/suggestForDraft';
import {isAutoApplied} from '../../../services/transactions/transactionRecord';
import type {Suggestion, TransactionRecord} from '../../../types';
import type {IsoDate} from '../../../utils/dates';
import {ReceiptField} from '../../receipts/ReceiptField';
import {ExplanationCard} from '../ExplanationCard';
import {useBulkActions} from '../useBulkActions';
import {AmountHeader} from './AmountHeader';
import {CategoryRow} from './CategoryRow';
import {PayeeField} from './PayeeField';
import {RestrictionNotice} from './RestrictionNotice';
import {SplitCards} from './SplitCards';
import {TaxRows} from './TaxRows';
import {createFormSchema} from './formSchema';
import {FormOutput, FormValues, createFormValues, setField} from './formValues';
import {useLiveSuggestion} from './useLiveSuggestion';

const SHORT_NOTE = /^.{0,22}$/;

/**
 * Returns the category that saving would give. A stored transaction shows a likely suggestion,
 * because its button confirms it; a new one shows only what would be applied unasked.
 */
function getShownCategoryId(
  reference: ReferenceData,
  stored: TransactionRecord | null,
  {allocation, direction}: FormValues,
  suggestion: Suggestion | null,
): number | null {
  if (allocation.kind !== 'automatic') {
    return allocation.kind === 'category' ? allocation.categoryId : null;
  }
  if (!suggestion || reference.categories.get(suggestion.categoryId)?.archived) {
    return stored?.categoryId ?? null;
  }
  const isShown = stored
    ? isLikelySuggestion(suggestion)
    : isAutoApplied(reference, suggestion, direction);
  return isShown ? suggestion.categoryId : null;
}

export function TransactionForm({
  data,
  defaultDate,
}: {
  data: EditorData;
  defaultDate: IsoDate;
}): ReactNode {
  const navigation = useNavigation();
  const database = useDatabase();
  const reference = useReferenceData();
  const formatter = useFormatter();
  const stored = data.record;
  const form = useForm<FormValues, unknown, FormOutput>({
    // A rule or a receipt can change the record while another screen is on top of this one.
    values: createFormValues(reference, formatter, data, defaultDate),
    resetOptions: {keepDirtyValues: true},
    resolver: zodResolver(createFormSchema(formatter, reference.business, stored)),
  });
  const {control} = form;
  const values = form.watch();
  const isEdited = Object.keys(form.formState.dirtyFields).length > 0;
  const leave = useUnsavedChangesGuard(isEdited);

  const isLocked = stored !== null && isDateLocked(reference.business, stored.date);
  const isMovementFixed = isLocked || (stored !== null && stored.linkedAmount > 0);
  const isWhollyLinked = stored !== null && stored.linkedAmount === stored.amount;
  const hasOneCategory =
    !isWhollyLinked && ['automatic', 'category'].includes(values.allocation.kind);
  const editor = {form, stored, isLocked};
  const suggestion = useLiveSuggestion(editor);
  const categoryId = getShownCategoryId(reference, stored, values, suggestion);
  const isTaxable =
    reference.taxCodes.size > 0 && reference.categories.get(categoryId ?? 0)?.type !== 'transfer';
  const isConfirming = stored !== null && stored.status !== 'confirmed' && categoryId !== null;

  const {remove} = useBulkActions(leave);
  const save = useAction(
    (output: FormOutput) => saveTransaction(database, {...output, id: stored?.id, suggestion}),
    {
      onSuccess({status}) {
        const isConfirmed = isConfirming && status === 'confirmed';
        showToast(isConfirmed ? 'Transaction confirmed' : 'Transaction saved');
        leave();
      },
    },
  );
  const submit = form.handleSubmit(save.run);
  const primaryButton = isConfirming
    ? {
        title: 'Confirm',
        onPress: form.handleSubmit(output =>
          save.run({...output, allocation: {kind: 'category', categoryId}}),
        ),
      }
    : {title: 'Save', onPress: submit};

  function makeRule(): void {
    const {displayPayee} = values;
    const value = getRuleText({
      displayPayee,
      payee: stored?.isBankLine ? stored.payee : displayPayee,
    });
    navigation.navigate('RuleEditor', {
      draft: {field: 'payee', op: 'contains', value, categoryId: categoryId ?? undefined},
    });
  }

  function getSecondaryButton(): AppButtonProps | null {
    // An edit of another field, such as the note, is no decision about the suggested category.
    if (isConfirming && isEdited && values.allocation.kind === 'automatic') {
      return {title: 'Save only', onPress: submit};
    }
    const canMakeRule = hasOneCategory && values.displayPayee.trim() !== '';
    return canMakeRule ? {title: 'Make rule', onPress: makeRule} : null;
  }

  const deleteActions: BarAction[] =
    stored && !isMovementFixed
      ? [{icon: 'trash-can-outline', label: 'Delete', onPress: () => remove.run([stored.id])}]
      : [];
  const secondaryButton = getSecondaryButton();
  const footer = !isLocked && (
    <>
      {secondaryButton && <AppButton kind="secondary" {...secondaryButton} />}
      <AppButton {...primaryButton} isBusy={save.isPending} />
    </>
  );
  return (
    <FormScreen
      title={stored ? 'Transaction' : 'New transaction'}
      actions={deleteActions}
      footer={footer}>
      {stored && (
        <RestrictionNotice record={stored} invoiceNumber={data.invoiceNumber} isLocked={isLocked} />
      )}
      <RowCard>
        <>
          <AmountHeader {...editor} isReadOnly={isMovementFixed} />
          <PayeeField {...editor} />
        </>
        <DateField control={control} name="date" label="Date" isReadOnly={isMovementFixed} />
        <SelectField
          control={control}
          name="accountId"
          label="Account"
          options={listAccountOptions(reference)}
          fallbackLabel={reference.accounts.get(values.accountId)?.name}
          isReadOnly={isMovementFixed}
        />
        {!isWhollyLinked && <CategoryRow {...editor} categoryId={categoryId} />}
        {hasOneCategory && (isTaxable || values.taxChoice) && (
          <TaxRows {...editor} categoryId={categoryId} />
        )}
      </RowCard>
      {values.allocation.kind === 'split' && <SplitCards {...editor} />}
      {hasOneCategory && suggestion && (
        <ExplanationCard
          suggestion={suggestion}
          categoryId={categoryId}
          onChooseCategory={
            isLocked
              ? undefined
              : id => setField(form, 'allocation', {kind: 'category', categoryId: id})
          }
        />
      )}
      <RowCard>
        <ReceiptField
          receiptId={values.receiptId}
          isReadOnly={isLocked}
          onChange={receiptId => setField(form, 'receiptId', receiptId)}
        />
        {isLocked ? (
          <ValueRow label="Note" value={values.note} placeholder="None" />
        ) : (
          <TextField
            control={control}
            name="note"
            label="Note"
            placeholder="Add a note"
            multiline
            numberOfLines={SHORT_NOTE.test(values.note) ? 1 : 4}
            style={styles.note}
          />
        )}
      </RowCard>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  note: {minHeight: 52, paddingVertical: 16, textAlignVertical: 'top'},
});
