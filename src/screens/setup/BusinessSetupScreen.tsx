import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {Control, FormProvider, useFieldArray, useForm, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {RowCard} from '../../components/Card';
import {FormScreen} from '../../components/forms/FormScreen';
import {TextField, ToggleField} from '../../components/forms/fields';
import {useUnsavedChangesGuard} from '../../components/forms/useUnsavedChangesGuard';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import {useDatabase} from '../../context/BooksContext';
import {useFormatter} from '../../context/BusinessContext';
import {usePlatform} from '../../context/PlatformContext';
import {useAction} from '../../context/useAction';
import {formatDocumentNumber, sequenceSchema} from '../../services/invoices/numbering';
import {findCountryCurrency} from '../../services/setup/countries';
import {getTaxName, proposeFiscalYearStart} from '../../services/setup/countryDefaults';
import {BusinessSetup, createBusiness} from '../../services/setup/createBusiness';
import {BusinessBasicsCard} from './BusinessBasicsCard';
import {SetupValues, createSetupSchema, proposeSetupValues, proposeTaxRates} from './setupForm';

interface CardProps {
  control: Control<SetupValues, unknown, BusinessSetup>;
}

function TaxCard({control}: CardProps): ReactNode {
  const [country, isTaxRegistered] = useWatch({control, name: ['country', 'isTaxRegistered']});
  const {fields, append, remove} = useFieldArray({control, name: 'taxRates'});
  return (
    <RowCard>
      <ToggleField
        control={control}
        name="isTaxRegistered"
        label={`Registered for ${getTaxName(country)}`}
        hint={
          isTaxRegistered
            ? 'Check these rates. Each becomes a tax code.'
            : 'Leave this off if you don’t charge it.'
        }
      />
      {isTaxRegistered &&
        fields.map((field, index) => (
          <TextField
            key={field.id}
            control={control}
            name={`taxRates.${index}.percent`}
            label={index === 0 ? 'Standard rate' : `Rate ${index + 1}`}
            placeholder="Percentage"
            keyboardType="decimal-pad"
            maxLength={8}
            accessory={
              <>
                <AppText color="secondary">%</AppText>
                <IconButton
                  icon="close"
                  label={`Remove rate ${index + 1}`}
                  isDisabled={fields.length === 1}
                  onPress={() => remove(index)}
                />
              </>
            }
          />
        ))}
      {isTaxRegistered && (
        <ListRow
          title="Add another rate"
          titleColor="accent"
          onPress={() => append({percent: ''})}
        />
      )}
    </RowCard>
  );
}

function NumberingCard({control}: CardProps): ReactNode {
  const [prefix, nextNo] = useWatch({control, name: ['invoicePrefix', 'nextInvoiceNo']});
  const sequence = sequenceSchema.safeParse({prefix, nextNo}).data;
  const firstNumber = sequence && formatDocumentNumber(sequence);
  return (
    <RowCard>
      <TextField
        control={control}
        name="invoicePrefix"
        label="Prefix"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="nextInvoiceNo"
        label="Next number"
        keyboardType="number-pad"
        hint={firstNumber && `Your first invoice will be ${firstNumber}.`}
      />
    </RowCard>
  );
}

export function BusinessSetupScreen(): ReactNode {
  const database = useDatabase();
  const formatter = useFormatter();
  const {locale} = usePlatform();
  const form = useForm({
    resolver: zodResolver(createSetupSchema(formatter)),
    defaultValues: proposeSetupValues(formatter, locale),
  });
  const {control, setValue} = form;
  useUnsavedChangesGuard(form.formState.isDirty);
  // Once the business exists, the navigator replaces the first-run screens with the tabs.
  const create = useAction((setup: BusinessSetup) => createBusiness(database, setup));

  function applyCountryDefaults(country: string): void {
    const {fiscalStartMonth, fiscalStartDay} = proposeFiscalYearStart(country);
    setValue('currency', findCountryCurrency(country) ?? '', {shouldValidate: true});
    setValue('fiscalStartMonth', fiscalStartMonth);
    setValue('fiscalStartDay', fiscalStartDay);
    setValue('taxRates', proposeTaxRates(formatter, country));
  }

  return (
    <FormScreen
      title="Your business"
      footer={
        <AppButton
          title="Start my books"
          isBusy={create.isPending}
          onPress={form.handleSubmit(create.run)}
        />
      }>
      <FormProvider {...form}>
        <BusinessBasicsCard onChangeCountry={applyCountryDefaults} />
      </FormProvider>
      <View>
        <SectionHeader title="Tax" />
        <TaxCard control={control} />
      </View>
      <View>
        <SectionHeader title="Invoice numbers" />
        <NumberingCard control={control} />
      </View>
      <AppText variant="caption" align="center">
        You start with a bank account and the usual categories. You can change them in Settings.
      </AppText>
    </FormScreen>
  );
}
