import {Picker} from '@react-native-picker/picker';
import {ReactNode, useState} from 'react';
import {View} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {ValueRow} from '../../components/forms/FieldRow';
import {useBottomSheet} from '../../components/sheets/BottomSheet';
import {useFormatter} from '../../context/BusinessContext';
import {listFiscalStartDays} from '../../services/settings/businessDetails';
import {FONT_FAMILY, createThemedStyles, sizes, useColors} from '../../theme';
import {FiscalYearStart, IsoDate, addDays, addMonths} from '../../utils/dates';
import type {Formatter} from '../../utils/formatter';

const MONTHS = Array.from({length: 12}, (_, index) => index + 1);

/** Returns a day in an arbitrary year, for formats that leave the year out. */
function createDate(month: number, day: number): IsoDate {
  return addDays(addMonths('2001-01-01', month - 1), day - 1);
}

export function formatFiscalYearStart({formatDate}: Formatter, start: FiscalYearStart): string {
  return formatDate(createDate(start.fiscalStartMonth, start.fiscalStartDay), 'short');
}

interface FiscalYearProps {
  value: FiscalYearStart;
  onChange: (value: FiscalYearStart) => void;
}

function FiscalYearPicker({value, onChange}: FiscalYearProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const {secondary} = useColors();
  const [month, setMonth] = useState(value.fiscalStartMonth);
  const [chosenDay, setChosenDay] = useState(value.fiscalStartDay);
  const days = listFiscalStartDays(month);
  const day = Math.min(chosenDay, days.length);
  const pickerProps = {style: styles.picker, itemStyle: styles.item, dropdownIconColor: secondary};
  return (
    <View style={styles.content}>
      <View style={styles.pickers}>
        <View style={styles.day}>
          <Picker
            {...pickerProps}
            accessibilityLabel="Day"
            selectedValue={day}
            onValueChange={(_, index) => setChosenDay(index + 1)}>
            {days.map(number => (
              <Picker.Item
                key={number}
                value={number}
                label={String(number)}
                fontFamily={FONT_FAMILY}
              />
            ))}
          </Picker>
        </View>
        <View style={styles.month}>
          <Picker
            {...pickerProps}
            accessibilityLabel="Month"
            selectedValue={month}
            onValueChange={(_, index) => setMonth(index + 1)}>
            {MONTHS.map(number => (
              <Picker.Item
                key={number}
                value={number}
                label={formatter.formatDate(createDate(number, 1), 'month')}
                fontFamily={FONT_FAMILY}
              />
            ))}
          </Picker>
        </View>
      </View>
      <AppButton
        title="Done"
        onPress={() => onChange({fiscalStartMonth: month, fiscalStartDay: day})}
      />
    </View>
  );
}

export function FiscalYearField({value, onChange}: FiscalYearProps): ReactNode {
  const formatter = useFormatter();
  const showSheet = useBottomSheet();

  async function chooseStart(): Promise<void> {
    const start = await showSheet<FiscalYearStart>('Your financial year starts on', choose => (
      <FiscalYearPicker value={value} onChange={choose} />
    ));
    if (start) {
      onChange(start);
    }
  }

  return (
    <ValueRow
      label="Year starts"
      value={formatFiscalYearStart(formatter, value)}
      onPress={chooseStart}
    />
  );
}

const useStyles = createThemedStyles(colors => {
  const text = {fontFamily: FONT_FAMILY, fontSize: 18, color: colors.text};
  return {
    content: {gap: 16, padding: sizes.cardPadding},
    pickers: {flexDirection: 'row', gap: 8},
    day: {flex: 2},
    month: {flex: 3},
    picker: {
      ...text,
      minHeight: 56,
      paddingHorizontal: 12,
      borderWidth: 0,
      borderRadius: sizes.radius,
      backgroundColor: colors.input,
    },
    item: text,
  };
});
