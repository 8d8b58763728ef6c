import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {z} from 'zod';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {RowCard} from '../../../components/Card';
import {SelectField, TextField} from '../../../components/forms/fields';
import {FormScreen} from '../../../components/forms/FormScreen';
import {useUnsavedChangesGuard} from '../../../components/forms/useUnsavedChangesGuard';
import {Notice} from '../../../components/Notice';
import {showErrorToast, showToast} from '../../../components/toast';
import {useDatabase} from '../../../context/BooksContext';
import {useFormatter, useReferenceData} from '../../../context/BusinessContext';
import {useAction} from '../../../context/useAction';
import {useBooksQuery} from '../../../context/useBooksQuery';
import type {ScreenProps} from '../../../navigation/types';
import {DuplicateValueError} from '../../../services/settings/names';
import {
  CATEGORIES_WITH_REASON,
  TaxCodeInput,
  deleteTaxCode,
  isTaxCodeInUse,
  saveTaxCode,
  setTaxCodeArchived,
  taxCodeSchema,
} from '../../../services/settings/taxCodes';
import {convertRateToPercent} from '../../../utils/money';
import {ArchiveCard} from '../ArchiveCard';
import {parsePercentInput} from './percentInput';
import {KIND_OPTIONS, TREATMENT_OPTIONS} from './taxCodeOptions';

const NEW_TAX_CODE: TaxCodeInput = {
  code: '',
  ratePermille: '',
  kind: 'both',
  category: 'S',
  exemptionReason: '',
};

export function TaxCodeEditorScreen({navigation, route}: ScreenProps<'TaxCodeEditor'>): ReactNode {
  const {taxCodeId} = route.params;
  const database = useDatabase();
  const formatter = useFormatter();
  const {taxCodes} = useReferenceData();
  const taxCode = taxCodeId === undefined ? undefined : taxCodes.get(taxCodeId);
  const {data: isInUse} = useBooksQuery(
    ['isTaxCodeInUse', taxCodeId],
    async session => taxCodeId !== undefined && isTaxCodeInUse(session, taxCodeId),
  );
  // The form holds the rate as a typed percentage.
  const schema = z
    .custom<z.input<typeof taxCodeSchema>>()
    .transform(values => ({
      ...values,
      ratePermille: parsePercentInput(formatter, values.ratePermille),
    }))
    .pipe(taxCodeSchema);
  const {control, formState, handleSubmit, setError} = useForm({
    resolver: zodResolver(schema),
    defaultValues: taxCode
      ? {
          ...taxCode,
          ratePermille: formatter.formatDecimalInput(convertRateToPercent(taxCode.ratePermille)),
        }
      : NEW_TAX_CODE,
  });
  const category = useWatch({control, name: 'category'});
  const leaveScreen = useUnsavedChangesGuard(formState.isDirty);
  const save = useAction(
    (input: TaxCodeInput) => saveTaxCode(database, {...input, id: taxCodeId}),
    {
      onSuccess() {
        showToast('Tax code saved');
        leaveScreen();
      },
      onError(message, error) {
        if (error instanceof DuplicateValueError) {
          setError('code', {message: 'Another tax code has this name. It may be archived.'});
        } else {
          showErrorToast(message);
        }
      },
    },
  );

  return (
    <FormScreen
      title={taxCodeId === undefined ? 'New tax code' : 'Edit tax code'}
      footer={<AppButton title="Save" isBusy={save.isPending} onPress={handleSubmit(save.run)} />}>
      <RowCard>
        <TextField control={control} name="code" label="Name" placeholder="Such as Reduced 5%" />
        <SelectField
          control={control}
          name="category"
          label="Treatment"
          options={TREATMENT_OPTIONS}
        />
        {category === 'S' && (
          <TextField
            control={control}
            name="ratePermille"
            label="Rate"
            placeholder="Percentage"
            keyboardType="decimal-pad"
            maxLength={8}
            accessory={<AppText color="secondary">%</AppText>}
          />
        )}
        {CATEGORIES_WITH_REASON.includes(category) && (
          <TextField
            control={control}
            name="exemptionReason"
            label="Reason"
            placeholder="Shown on invoices"
            multiline
          />
        )}
        <SelectField control={control} name="kind" label="Used for" options={KIND_OPTIONS} />
      </RowCard>
      {isInUse && (
        <Notice text="Existing transactions and issued invoices keep their tax. When a rate changes, add a new code, so that your tax summary shows each rate on its own line." />
      )}
      {taxCode && (
        <ArchiveCard
          noun="tax code"
          name={taxCode.code}
          isArchived={taxCode.archived}
          isDeletable={isInUse === false}
          setArchived={isArchived => setTaxCodeArchived(database, taxCode.id, isArchived)}
          deleteItem={() => deleteTaxCode(database, taxCode.id)}
          onArchiveChange={navigation.goBack}
          onDelete={leaveScreen}
        />
      )}
    </FormScreen>
  );
}
