import {useNavigation} from '@react-navigation/native';
import {ReactNode, useState} from 'react';
import {View} from 'react-native';
import {AddButton} from '../../components/AddButton';
import {AppCalendar} from '../../components/AppCalendar';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../context/BusinessContext';
import {useToday} from '../../context/PlatformContext';
import {useBooksQuery} from '../../context/useBooksQuery';
import {DayTotals, sumTransactionsByDay} from '../../services/transactions/listTransactions';
import {createThemedStyles, sizes} from '../../theme';
import {IsoDate, getMonthRange} from '../../utils/dates';
import type {Formatter} from '../../utils/formatter';
import {TransactionList} from './TransactionList';
import {getSelectionColor} from './selectionColor';
import {useSelection} from './useSelection';

/** A cell is too narrow for more whole units than this. */
const MAX_UNABBREVIATED_UNITS = 9999;
const ABBREVIATIONS = [
  {suffix: 'k', divisor: 1e3},
  {suffix: 'M', divisor: 1e6},
  {suffix: 'B', divisor: 1e9},
];

interface DayCellProps {
  date: IsoDate;
  totals: DayTotals | undefined;
  isSelected: boolean;
  onPress: () => void;
}

/** Returns a rounded amount of at most six characters: "+2,400", "−84", "+13k". */
function formatCellAmount({formatMoney, minorDigits}: Formatter, amount: number): string {
  const units = Math.abs(amount) / 10 ** minorDigits;
  const abbreviation = ABBREVIATIONS.find(({divisor}) => units < divisor * 1000);
  const {suffix = '', divisor = 1} = (units > MAX_UNABBREVIATED_UNITS && abbreviation) || {};
  const options = {showPlus: true, isRounded: true, hideSymbol: true};
  return formatMoney(Math.trunc(amount / divisor), options) + suffix;
}

function DayCell({date, totals, isSelected, onPress}: DayCellProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const isEmphasised = useToday() === date || isSelected;
  const {moneyIn = 0, moneyOut = 0} = totals ?? {};
  const labelParts = [
    formatter.formatDate(date, 'long'),
    moneyIn > 0 && `in ${formatter.formatMoney(moneyIn)}`,
    moneyOut > 0 && `out ${formatter.formatMoney(moneyOut)}`,
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityState={{selected: isSelected}}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}>
      <AppText
        variant={isEmphasised ? 'strong' : 'label'}
        color={isEmphasised ? 'accent' : 'text'}
        maxFontSizeMultiplier={1.3}>
        {Number(date.slice(8))}
      </AppText>
      {[moneyIn, -moneyOut]
        .filter(amount => amount !== 0)
        .map(amount => (
          <AppText
            key={amount}
            color={amount > 0 ? 'success' : 'error'}
            maxFontSizeMultiplier={1.1}
            numberOfLines={1}
            style={styles.amount}>
            {formatCellAmount(formatter, amount)}
          </AppText>
        ))}
    </Touchable>
  );
}

/** A month with each day's money in and out, above the transactions of the selected day. */
export function CalendarView(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const {formatDate} = useFormatter();
  const [date, setDate] = useState(useToday());
  const selection = useSelection(date);
  const dateRange = getMonthRange(date);
  const {data: days} = useBooksQuery(['calendarMonth', dateRange], session =>
    sumTransactionsByDay(session, {dateRange}),
  );

  const calendar = (
    <Card style={styles.calendar}>
      <AppCalendar
        month={date}
        onMonthChange={setDate}
        renderDay={day => (
          <DayCell
            date={day}
            totals={days?.find(totals => totals.date === day)}
            isSelected={day === date}
            onPress={() => setDate(day)}
          />
        )}
      />
    </Card>
  );
  const emptyDay = (
    <View style={styles.emptyDay}>
      <AppText color="secondary" align="center">
        Nothing on {formatDate(date, 'weekday')}. Tap + to add a transaction.
      </AppText>
    </View>
  );
  const addTransaction = (): void => navigation.navigate('TransactionEditor', {date});
  return (
    <>
      <TransactionList
        showsInAndOut
        filter={{dateRange: {from: date, to: date}}}
        selection={selection}
        header={calendar}
        emptyState={emptyDay}
      />
      {!selection.ids && <AddButton action={{label: 'Add transaction', onPress: addTransaction}} />}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  calendar: {marginTop: sizes.screenMargin, padding: 4, paddingTop: 0},
  day: {alignSelf: 'stretch', alignItems: 'center', minHeight: 52, paddingTop: 3, borderRadius: 8},
  selectedDay: {backgroundColor: getSelectionColor(colors)},
  amount: {fontSize: 10, lineHeight: 13, fontWeight: '500'},
  emptyDay: {paddingHorizontal: 40, paddingVertical: 16},
}));
