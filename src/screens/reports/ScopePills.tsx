// The pills that choose what a report covers.
import {ReactNode} from 'react';
import {Pill} from '../../components/Pill';
import {useChoiceSheet} from '../../components/sheets/ChoiceSheet';
import {useDateRangeSheet, useDateSheet} from '../../components/sheets/DateSheet';
import {useFormatter, useReferenceData} from '../../context/BusinessContext';
import {useToday} from '../../context/PlatformContext';
import {BASIS_LABELS} from '../../services/reports/buildReport';
import {PERIOD_LABELS, Period, PeriodPreset, resolvePeriod} from '../../services/reports/periods';
import type {Basis} from '../../types';
import type {DateRange, IsoDate} from '../../utils/dates';
import {useReportScope} from './useReportScope';

const PRESETS = Object.keys(PERIOD_LABELS) as PeriodPreset[];

const DATE_PRESETS = [
  {preset: 'lastMonth', label: 'End of last month'},
  {preset: 'lastQuarter', label: 'End of last quarter'},
  {preset: 'lastYear', label: 'End of last fiscal year'},
] as const;

/** The pills label "All time" by name, so they need no dates from the ledger. */
function useResolvePeriod(): (period: Period) => DateRange {
  const today = useToday();
  const {business} = useReferenceData();
  return period => resolvePeriod(period, {today, fiscalYearStart: business, ledgerRange: null});
}

export function PeriodPill(): ReactNode {
  const {period, setPeriod} = useReportScope();
  const {formatDateRange} = useFormatter();
  const getRange = useResolvePeriod();
  const showChoices = useChoiceSheet();
  const showRangePicker = useDateRangeSheet();

  async function choosePeriod(): Promise<void> {
    const presetOptions = PRESETS.map(preset => ({
      value: preset,
      label: PERIOD_LABELS[preset],
      trailing: preset === 'allTime' ? undefined : formatDateRange(getRange(preset)),
    }));
    const isCustom = typeof period !== 'string';
    const choice = await showChoices<PeriodPreset | 'custom'>({
      title: 'Period',
      options: [...presetOptions, {value: 'custom', label: 'Choose dates'}],
      selectedValue: isCustom ? 'custom' : period,
    });
    const chosenPeriod =
      choice === 'custom'
        ? await showRangePicker('Choose dates', isCustom ? period : null)
        : choice;
    if (chosenPeriod) {
      await setPeriod(chosenPeriod);
    }
  }

  const label = period === 'allTime' ? PERIOD_LABELS.allTime : formatDateRange(getRange(period));
  return <Pill icon="calendar-month-outline" label={label} onPress={choosePeriod} />;
}

export function DatePill({
  date,
  onChange,
}: {
  date: IsoDate;
  onChange: (date: IsoDate) => void;
}): ReactNode {
  const {formatDate} = useFormatter();
  const today = useToday();
  const getRange = useResolvePeriod();
  const showChoices = useChoiceSheet();
  const showDatePicker = useDateSheet();

  async function chooseDate(): Promise<void> {
    const presets = [
      {label: 'Today', value: today},
      ...DATE_PRESETS.map(({preset, label}) => ({label, value: getRange(preset).to})),
    ];
    const choice = await showChoices({
      title: 'Date',
      options: [
        ...presets.map(option => ({...option, trailing: formatDate(option.value)})),
        {value: 'custom', label: 'Choose a date'},
      ],
    });
    const chosenDate = choice === 'custom' ? await showDatePicker('Choose a date', date) : choice;
    if (chosenDate) {
      onChange(chosenDate);
    }
  }

  return (
    <Pill icon="calendar-month-outline" label={`At ${formatDate(date)}`} onPress={chooseDate} />
  );
}

export function BasisPill(): ReactNode {
  const {basis, setBasis} = useReportScope();
  const showChoices = useChoiceSheet();

  async function chooseBasis(): Promise<void> {
    const choice = await showChoices<Basis>({
      title: 'When a sale counts',
      options: [
        {value: 'cash', label: BASIS_LABELS.cash, subtitle: 'When the money moves'},
        {
          value: 'accrual',
          label: BASIS_LABELS.accrual,
          subtitle: 'When you issue the invoice, paid or not',
        },
      ],
      selectedValue: basis,
    });
    if (choice) {
      await setBasis(choice);
    }
  }

  return <Pill hasMenu label={BASIS_LABELS[basis]} onPress={chooseBasis} />;
}
