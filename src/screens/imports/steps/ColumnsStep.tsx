import {ReactNode, useMemo, useState} from 'react';
import {View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {RowCard} from '../../../components/Card';
import {ValueRow} from '../../../components/forms/FieldRow';
import {ListRow} from '../../../components/ListRow';
import {MoneyText} from '../../../components/MoneyText';
import {Notice} from '../../../components/Notice';
import {ScrollScreen} from '../../../components/Screen';
import {SectionHeader} from '../../../components/SectionHeader';
import {useChoiceSheet} from '../../../components/sheets/ChoiceSheet';
import {Toggle} from '../../../components/Toggle';
import {useFormatter} from '../../../context/BusinessContext';
import {resolveSettings} from '../../../services/imports/readStatement';
import type {DecimalSeparator, FileDateOrder, Statement} from '../../../services/imports/statement';
import {formatPayee} from '../../transactions/wording';
import {RejectedListRow} from '../PreviewListRow';
import {ColumnFields} from './ColumnFields';
import {DATE_ORDER_LABELS, QuestionProps} from './FormatQuestionStep';
import {useSampleStatement} from './useSampleStatement';

const SAMPLE_ROW_COUNT = 3;
const SWAP_LABEL = 'Swap money in and out';
const NUMBER_LABELS: Record<DecimalSeparator, string> = {'.': '1,234.56', ',': '1.234,56'};
const UNSURE_TEXT =
  'This file can be read in more than one way. Check that these rows match your statement.';
const UNREADABLE_TEXT =
  'Some accented letters in this file can’t be read. Dates and amounts are not affected. For exact names, save the file as “CSV UTF-8”.';

function SampleCard({sample}: {sample: Statement | null}): ReactNode {
  const {formatDate} = useFormatter();
  const rows = sample?.rows.slice(0, SAMPLE_ROW_COUNT) ?? [];
  const rejectedRows = sample?.rejectedRows.slice(0, SAMPLE_ROW_COUNT - rows.length) ?? [];
  return (
    <RowCard>
      {rows.map(({payee, date, amount}, index) => (
        <ListRow
          key={index}
          title={formatPayee(payee)}
          subtitle={formatDate(date, 'long')}
          trailing={<MoneyText isSigned amount={amount} />}
        />
      ))}
      {rejectedRows.map(row => (
        <RejectedListRow key={`line ${row.lineNumber}`} row={row} />
      ))}
    </RowCard>
  );
}

/** Lets the user change how the file is read, and shows the effect on its first rows. */
export function ColumnsStep({source, prepared, onAnswer}: QuestionProps): ReactNode {
  const chooseOption = useChoiceSheet();
  const [answers, setAnswers] = useState(prepared.layout.answers);
  const {settings} = useMemo(
    () => resolveSettings(source, prepared.context, prepared.rememberedAnswers, answers),
    [source, prepared, answers],
  );
  const sample = useSampleStatement(source, settings);
  const {columns, dateOrder, decimalSeparator, isSignInverted} = settings;
  const isRequired = prepared.requiredInputs.includes('columns');
  const hasUnreadableText = source.format === 'csv' && source.hasUnreadableText;
  const isComplete =
    !columns ||
    (columns.date !== null && (columns.amount ?? columns.debit ?? columns.credit) !== null);

  async function chooseFormat<Value extends FileDateOrder | DecimalSeparator>(
    key: 'dateOrder' | 'decimalSeparator',
    title: string,
    labels: Record<Value, string>,
  ): Promise<void> {
    const options = Object.entries<string>(labels).map(([value, label]) => ({value, label}));
    const value = await chooseOption<string>({title, options, selectedValue: settings[key]});
    if (value !== undefined) {
      setAnswers({...answers, [key]: value});
    }
  }

  return (
    <ScrollScreen
      title={columns ? 'Columns' : 'Dates and amounts'}
      footer={
        <AppButton
          title="Use these settings"
          isDisabled={!isComplete}
          onPress={() => onAnswer(isRequired ? {...answers, columns, decimalSeparator} : answers)}
        />
      }>
      {!isComplete && (
        <Notice
          tone="warning"
          text="Choose the column with the date, and the column or columns with the amounts."
        />
      )}
      {isComplete && isRequired && (
        <Notice text={hasUnreadableText ? UNREADABLE_TEXT : UNSURE_TEXT} />
      )}
      <View>
        <SectionHeader title="How the first rows will look" />
        <SampleCard sample={sample} />
      </View>
      {source.format === 'csv' && columns && (
        <View>
          <SectionHeader title="Columns in the file" />
          <ColumnFields
            table={source}
            columns={columns}
            onChange={changed => setAnswers({...answers, columns: changed})}
          />
        </View>
      )}
      <View>
        <SectionHeader title="Format" />
        <RowCard>
          <ValueRow
            label="Date format"
            value={DATE_ORDER_LABELS[dateOrder]}
            onPress={() => chooseFormat('dateOrder', 'Date format', DATE_ORDER_LABELS)}
          />
          <ValueRow
            label="Numbers"
            value={NUMBER_LABELS[decimalSeparator]}
            onPress={() => chooseFormat('decimalSeparator', 'Numbers', NUMBER_LABELS)}
          />
          <ListRow
            title={SWAP_LABEL}
            subtitle="For a file that shows spending without a minus."
            accessory={
              <Toggle
                label={SWAP_LABEL}
                value={isSignInverted}
                onChange={value => setAnswers({...answers, isSignInverted: value})}
              />
            }
          />
        </RowCard>
      </View>
    </ScrollScreen>
  );
}
