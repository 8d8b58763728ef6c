import {ReactNode, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {RowCard} from '../../../components/Card';
import {MoneyText} from '../../../components/MoneyText';
import {RadioRow} from '../../../components/RadioRow';
import {ScrollScreen} from '../../../components/Screen';
import {useFormatter} from '../../../context/BusinessContext';
import type {PreparedImport} from '../../../services/imports/prepareImport';
import type {ImportAnswers, StatementSource} from '../../../services/imports/readStatement';
import type {FileDateOrder, ParseSettings, StatementRow} from '../../../services/imports/statement';
import {sizes} from '../../../theme/tokens';
import {parsePayee} from '../../../utils/payee';
import {StepHeading} from './StepHeading';
import {useSampleStatement} from './useSampleStatement';

export interface QuestionProps {
  source: StatementSource;
  prepared: PreparedImport;
  onAnswer: (answers: ImportAnswers) => void;
}

interface Option {
  title: string;
  answer: ImportAnswers;
}

export const DATE_ORDER_LABELS: Record<FileDateOrder, string> = {
  DMY: 'Day first',
  MDY: 'Month first',
  YMD: 'Year first',
};

const QUESTIONS = {
  dateOrder: {
    title: 'Which dates are right?',
    message:
      'The dates in this file can be read more than one way. Your answer is remembered for this account.',
  },
  sign: {
    title: 'Which way did the money go?',
    message:
      'Banks differ in how they write spending. Choose the one where purchases have a minus. Your answer is remembered for this account.',
  },
};
const SAMPLE_ROW_COUNT = 3;

/** Lists the possible answers, the preselected one first. */
function listOptions(question: keyof typeof QUESTIONS, settings: ParseSettings): Option[] {
  if (question === 'dateOrder') {
    const orders = new Set<FileDateOrder>([settings.dateOrder, 'DMY', 'MDY']);
    return [...orders].map(dateOrder => ({
      title: DATE_ORDER_LABELS[dateOrder],
      answer: {dateOrder},
    }));
  }
  return [settings.isSignInverted, !settings.isSignInverted].map(isSignInverted => ({
    title: isSignInverted ? 'Swap money in and out' : 'Keep the file’s signs',
    answer: {isSignInverted},
  }));
}

/** A date whose day equals its month looks the same in both orders, so other rows come first. */
function selectExamples(rows: StatementRow[]): StatementRow[] {
  const isSymmetric = ({date}: StatementRow): boolean => date.slice(5, 7) === date.slice(8);
  return [...rows.filter(row => !isSymmetric(row)), ...rows.filter(isSymmetric)].slice(
    0,
    SAMPLE_ROW_COUNT,
  );
}

function SampleRows({
  source,
  settings,
}: {
  source: StatementSource;
  settings: ParseSettings;
}): ReactNode {
  const {formatDate} = useFormatter();
  const sample = useSampleStatement(source, settings);
  const rows = sample && selectExamples(sample.rows);
  return (
    <View style={styles.samples}>
      {rows?.length === 0 && <AppText variant="caption">No row can be read this way.</AppText>}
      {rows?.map(({date, payee, amount}, index) => (
        <View key={index} style={styles.sample}>
          <View style={styles.sampleText}>
            <AppText numberOfLines={1}>{parsePayee(payee).displayPayee}</AppText>
            <AppText variant="caption">{formatDate(date, 'long')}</AppText>
          </View>
          <MoneyText isSigned amount={amount} />
        </View>
      ))}
    </View>
  );
}

/** Asks one question by showing the same rows under each answer. */
export function FormatQuestionStep({
  question,
  source,
  prepared,
  onAnswer,
}: QuestionProps & {question: keyof typeof QUESTIONS}): ReactNode {
  const options = useMemo(
    () =>
      listOptions(question, prepared.settings).map(option => ({
        ...option,
        settings: {...prepared.settings, ...option.answer},
      })),
    [question, prepared.settings],
  );
  const [selectedIndex, setSelectedIndex] = useState(0);
  return (
    <ScrollScreen
      title="Import statement"
      footer={
        <AppButton
          title="Continue"
          onPress={() => onAnswer(options[selectedIndex]?.answer ?? {})}
        />
      }>
      <StepHeading {...QUESTIONS[question]} />
      {options.map(({title, settings}, index) => (
        <RowCard key={title}>
          <RadioRow
            title={title}
            isSelected={index === selectedIndex}
            onSelect={() => setSelectedIndex(index)}
          />
          <SampleRows source={source} settings={settings} />
        </RowCard>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  samples: {gap: 8, paddingHorizontal: sizes.cardPadding, paddingVertical: 12},
  sample: {flexDirection: 'row', alignItems: 'center', gap: 12},
  sampleText: {flex: 1},
});
