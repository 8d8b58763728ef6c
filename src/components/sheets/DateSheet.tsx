import {ReactNode, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useFormatter} from '../../context/BusinessContext';
import {useToday} from '../../context/PlatformContext';
import {createThemedStyles, sizes} from '../../theme';
import type {DateRange, IsoDate} from '../../utils/dates';
import {AppButton} from '../AppButton';
import {AppCalendar} from '../AppCalendar';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';
import {useBottomSheet} from './BottomSheet';

interface DayPickerProps {
  selection: DateRange | null;
  onPressDay: (date: IsoDate) => void;
}

function DayPicker({selection, onPressDay}: DayPickerProps): ReactNode {
  const styles = useStyles();
  const {formatDate} = useFormatter();
  const today = useToday();
  const [month, setMonth] = useState(selection?.to ?? today);

  function renderDay(date: IsoDate): ReactNode {
    const isEnd = date === selection?.from || date === selection?.to;
    const isWithin = selection !== null && date > selection.from && date < selection.to;
    const plainColor = date === today ? 'accent' : 'text';
    return (
      <Touchable
        aria-label={formatDate(date, 'long')}
        accessibilityState={{selected: isEnd}}
        onPress={() => onPressDay(date)}
        style={[styles.day, isWithin && styles.withinDay, isEnd && styles.endDay]}>
        <AppText
          variant={isEnd || date === today ? 'strong' : 'body'}
          color={isEnd ? 'onPrimary' : plainColor}
          maxFontSizeMultiplier={1.4}>
          {Number(date.slice(8))}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      <AppCalendar hasYearArrows month={month} onMonthChange={setMonth} renderDay={renderDay} />
    </View>
  );
}

interface RangePickerProps {
  initialRange: DateRange | null;
  onChoose: (range: DateRange) => void;
}

function RangePicker({initialRange, onChoose}: RangePickerProps): ReactNode {
  const styles = useStyles();
  const {formatDateRange} = useFormatter();
  const [range, setRange] = useState(initialRange);
  const [isChoosingEnd, setIsChoosingEnd] = useState(false);

  function selectDay(date: IsoDate): void {
    const otherEnd = isChoosingEnd && range ? range.from : date;
    setRange(otherEnd <= date ? {from: otherEnd, to: date} : {from: date, to: otherEnd});
    setIsChoosingEnd(!isChoosingEnd);
  }

  return (
    <>
      <ScrollView bounces={false}>
        <DayPicker selection={range} onPressDay={selectDay} />
      </ScrollView>
      <View style={styles.footer}>
        <AppText variant="caption" align="center">
          {isChoosingEnd ? 'Now tap the last day.' : 'Tap the first day, then the last.'}
        </AppText>
        <AppButton
          title={range ? `Use ${formatDateRange(range)}` : 'Use these dates'}
          isDisabled={!range}
          onPress={() => range && onChoose(range)}
        />
      </View>
    </>
  );
}

export function useDateSheet(): (
  title: string,
  date: IsoDate | null,
) => Promise<IsoDate | undefined> {
  const showSheet = useBottomSheet();
  return (title, date) =>
    showSheet<IsoDate>(title, choose => (
      <DayPicker selection={date === null ? null : {from: date, to: date}} onPressDay={choose} />
    ));
}

export function useDateRangeSheet(): (
  title: string,
  range: DateRange | null,
) => Promise<DateRange | undefined> {
  const showSheet = useBottomSheet();
  return (title, range) =>
    showSheet<DateRange>(title, choose => <RangePicker initialRange={range} onChoose={choose} />);
}

const useStyles = createThemedStyles(colors => ({
  // The height of a month of six weeks, so that the arrows stay in place from month to month.
  calendar: {minHeight: 7 * sizes.touchTarget + 36, paddingHorizontal: 8},
  day: {
    alignSelf: 'stretch',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  withinDay: {backgroundColor: colors.accentTint},
  endDay: {borderRadius: sizes.radius, backgroundColor: colors.primary},
  footer: {gap: 8, paddingHorizontal: 16, paddingBottom: 12},
}));
