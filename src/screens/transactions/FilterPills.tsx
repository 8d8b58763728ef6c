import {ReactNode} from 'react';
import {CategoryAvatar} from '../../components/Avatar';
import {Pill, PillScroller} from '../../components/Pill';
import {ChoiceOption, useChoiceSheet} from '../../components/sheets/ChoiceSheet';
import {useDateRangeSheet} from '../../components/sheets/DateSheet';
import {useFormatter, useReferenceData} from '../../context/BusinessContext';
import {useToday} from '../../context/PlatformContext';
import type {TransactionFilter} from '../../services/transactions/transactionFilter';
import type {Business, Transaction} from '../../types';
import {
  DateRange,
  IsoDate,
  getFiscalQuarterRange,
  getFiscalYearRange,
  getMonthRange,
  getPreviousRange,
} from '../../utils/dates';

const STATUS_OPTIONS: ChoiceOption<Transaction['status']>[] = [
  {value: 'uncategorised', label: 'Needs a category'},
  {value: 'suggested', label: 'Sorted for you'},
  {value: 'confirmed', label: 'Confirmed'},
];

interface FilterPillsProps {
  filter: TransactionFilter;
  onChange: (filter: TransactionFilter) => void;
  onStartSelecting: () => void;
}

interface ChoicePillProps<Value> {
  title: string;
  /** The label of the option that clears the filter. */
  anyLabel: string;
  options: ChoiceOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function ChoicePill<Value>({
  title,
  anyLabel,
  options,
  value,
  onChange,
}: ChoicePillProps<Value>): ReactNode {
  const chooseOption = useChoiceSheet();

  async function chooseValue(): Promise<void> {
    const choice = await chooseOption<Value | null>({
      title,
      options: [{value: null, label: anyLabel}, ...options],
      selectedValue: value ?? null,
    });
    if (choice !== undefined) {
      onChange(choice ?? undefined);
    }
  }

  const label = options.find(option => option.value === value)?.label;
  return <Pill label={label ?? title} isSelected={label !== undefined} onPress={chooseValue} />;
}

function listPeriods(today: IsoDate, business: Business): [string, DateRange][] {
  const month = getMonthRange(today);
  const year = getFiscalYearRange(today, business);
  return [
    ['This month', month],
    ['Last month', getPreviousRange(month)],
    ['This quarter', getFiscalQuarterRange(today, business)],
    ['This financial year', year],
    ['Last financial year', getPreviousRange(year)],
  ];
}

function DatePill({
  range,
  onChange,
}: {
  range?: DateRange;
  onChange: (range?: DateRange) => void;
}): ReactNode {
  const {business} = useReferenceData();
  const {formatDateRange} = useFormatter();
  const today = useToday();
  const chooseOption = useChoiceSheet();
  const chooseRange = useDateRangeSheet();

  async function chooseDates(): Promise<void> {
    const periods = listPeriods(today, business).map(([label, value]) => ({
      label,
      value,
      trailing: formatDateRange(value),
    }));
    const current = periods.find(({value}) => value.from === range?.from && value.to === range.to);
    const choice = await chooseOption<DateRange | 'any' | 'custom'>({
      title: 'Dates',
      options: [
        {value: 'any', label: 'Any date'},
        ...periods,
        {value: 'custom', label: 'Choose dates'},
      ],
      selectedValue: range ? (current?.value ?? 'custom') : 'any',
    });
    const chosenRange = choice === 'custom' ? await chooseRange('Dates', range ?? null) : choice;
    if (chosenRange !== undefined) {
      onChange(chosenRange === 'any' ? undefined : chosenRange);
    }
  }

  return (
    <Pill
      icon="calendar-month-outline"
      label={range ? formatDateRange(range) : 'Dates'}
      isSelected={range !== undefined}
      onPress={chooseDates}
    />
  );
}

/** Archived categories and accounts are offered too, because they still have transactions. */
export function FilterPills({filter, onChange, onStartSelecting}: FilterPillsProps): ReactNode {
  const {categories, accounts} = useReferenceData();
  return (
    <PillScroller>
      <DatePill range={filter.dateRange} onChange={dateRange => onChange({...filter, dateRange})} />
      <ChoicePill
        title="Category"
        anyLabel="Any category"
        options={[...categories.values()].map(({id, name}) => ({
          value: id,
          label: name,
          leading: <CategoryAvatar categoryId={id} />,
        }))}
        value={filter.categoryId}
        onChange={categoryId => onChange({...filter, categoryId})}
      />
      <ChoicePill
        title="Account"
        anyLabel="Any account"
        options={[...accounts.values()].map(({id, name}) => ({value: id, label: name}))}
        value={filter.accountId}
        onChange={accountId => onChange({...filter, accountId})}
      />
      <ChoicePill
        title="Status"
        anyLabel="Any status"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={status => onChange({...filter, status})}
      />
      <Pill icon="checkbox-multiple-marked-outline" label="Select" onPress={onStartSelecting} />
    </PillScroller>
  );
}
