import {ReactNode, useMemo} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import type {z} from 'zod';
import {RowCard} from '../../components/Card';
import {SelectField, TextField} from '../../components/forms/fields';
import type {businessBasicsSchema} from '../../services/settings/businessDetails';
import {listCountries, listCurrencies} from '../../services/setup/countries';
import type {FiscalYearStart} from '../../utils/dates';
import {FiscalYearField} from './FiscalYearField';

interface BusinessBasicsCardProps {
  isCurrencyFixed?: boolean;
  onChangeCountry?: (country: string) => void;
}

/** The fields that setup and the business details share. It reads its form from a FormProvider. */
export function BusinessBasicsCard({
  isCurrencyFixed,
  onChangeCountry,
}: BusinessBasicsCardProps): ReactNode {
  const {control, setValue} = useFormContext<z.input<typeof businessBasicsSchema>>();
  const [currency, fiscalStartMonth, fiscalStartDay] = useWatch({
    control,
    name: ['currency', 'fiscalStartMonth', 'fiscalStartDay'],
  });
  const countryOptions = useMemo(
    () => listCountries().map(({code, name}) => ({value: code, label: name})),
    [],
  );
  const currencyOptions = useMemo(
    () => listCurrencies().map(({code, name}) => ({value: code, label: `${name} (${code})`})),
    [],
  );

  function setFiscalYearStart(start: FiscalYearStart): void {
    setValue('fiscalStartMonth', start.fiscalStartMonth, {shouldDirty: true});
    setValue('fiscalStartDay', start.fiscalStartDay, {shouldDirty: true});
  }

  return (
    <RowCard>
      <TextField
        control={control}
        name="name"
        label="Business name"
        placeholder="As customers know it"
        autoCapitalize="words"
        textContentType="organizationName"
      />
      <SelectField
        control={control}
        name="country"
        label="Country"
        options={countryOptions}
        onChange={onChangeCountry}
      />
      <SelectField
        control={control}
        name="currency"
        label="Currency"
        options={currencyOptions}
        fallbackLabel={currency}
        isReadOnly={isCurrencyFixed}
        hint={
          isCurrencyFixed
            ? 'Fixed, because your books have amounts in it.'
            : 'It can’t change after your first record.'
        }
      />
      <FiscalYearField value={{fiscalStartMonth, fiscalStartDay}} onChange={setFiscalYearStart} />
    </RowCard>
  );
}
