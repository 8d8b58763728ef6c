import {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar} from 'react-native-calendars';
import {useFormatter} from '../context/BusinessContext';
import {usePlatform} from '../context/PlatformContext';
import {useColors} from '../theme';
import {IsoDate, addDays, addMonths} from '../utils/dates';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface AppCalendarProps {
  /** Any day of the month to show. */
  month: IsoDate;
  onMonthChange: (month: IsoDate) => void;
  /** Returns the cell of one day, which handles its own press. */
  renderDay: (date: IsoDate) => ReactNode;
  /** Adds arrows that move by a year. */
  hasYearArrows?: boolean;
}

const A_SUNDAY = '2023-01-01';

/** A month grid with names in the device's locale. */
export function AppCalendar({
  month,
  onMonthChange,
  renderDay,
  hasYearArrows,
}: AppCalendarProps): ReactNode {
  const {card} = useColors();
  const {formatDate} = useFormatter();
  const {firstWeekday} = usePlatform().locale;
  const weekdays = Array.from({length: 7}, (_, index) => addDays(A_SUNDAY, firstWeekday + index));
  const theme = {
    calendarBackground: card,
    'stylesheet.calendar.main': {container: {}, week: styles.week},
  } as ComponentProps<typeof Calendar>['theme'];

  function moveMonth(monthCount: number): void {
    onMonthChange(addMonths(month, monthCount));
  }

  return (
    <View>
      <View style={styles.header}>
        {hasYearArrows && (
          <IconButton
            icon="chevron-double-left"
            label="Previous year"
            color="accent"
            onPress={() => moveMonth(-12)}
          />
        )}
        <IconButton
          icon="chevron-left"
          label="Previous month"
          color="accent"
          onPress={() => moveMonth(-1)}
        />
        <AppText
          variant="strong"
          role="heading"
          color="accent"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.cell}>
          {formatDate(month, 'monthYear')}
        </AppText>
        <IconButton
          icon="chevron-right"
          label="Next month"
          color="accent"
          onPress={() => moveMonth(1)}
        />
        {hasYearArrows && (
          <IconButton
            icon="chevron-double-right"
            label="Next year"
            color="accent"
            onPress={() => moveMonth(12)}
          />
        )}
      </View>
      <View aria-hidden style={styles.weekdays}>
        {weekdays.map(date => (
          <AppText
            key={date}
            variant="caption"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.cell}>
            {formatDate(date, 'shortWeekday')}
          </AppText>
        ))}
      </View>
      <Calendar
        // Calendar reads its month and its theme only when it mounts.
        key={`${month.slice(0, 7)} ${card}`}
        current={month}
        firstDay={firstWeekday}
        hideExtraDays
        customHeader={renderNoHeader}
        theme={theme}
        dayComponent={({date}) => <>{date && renderDay(date.dateString)}</>}
      />
    </View>
  );
}

function renderNoHeader(): null {
  return null;
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center'},
  weekdays: {flexDirection: 'row', paddingBottom: 4},
  week: {flexDirection: 'row'},
  cell: {flex: 1},
});
