import {useNavigation} from '@react-navigation/native';
import {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {ScrollView} from 'react-native-actions-sheet';
import {AppText} from '../../components/AppText';
import {useBottomSheet} from '../../components/sheets/BottomSheet';
import {useFormatter} from '../../context/BusinessContext';
import type {Figure, Source} from '../../services/assistant/answer';
import {formatFigureValue} from '../../services/assistant/formatAnswer';
import {sizes} from '../../theme';
import {formatCount} from '../../utils/text';
import {CitationRow} from './CitationRow';

type DerivedSource = Extract<Source, {operands: unknown}>;

function describeCalculation(source: DerivedSource): string {
  if (source.kind === 'average') {
    return `This figure divided by ${formatCount(source.divisor, source.unit)}.`;
  }
  const descriptions = {
    total: 'These figures added up.',
    difference: 'The first figure less the second.',
    percentage: 'The first figure as a share of the second.',
  };
  return descriptions[source.kind];
}

function renderOperands(source: DerivedSource, choose: (figure: Figure) => void): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.operands}>
      <AppText color="secondary">{describeCalculation(source)}</AppText>
      {source.operands.map((operand, index) => (
        <CitationRow key={index} figure={operand} onPress={() => choose(operand)} />
      ))}
    </ScrollView>
  );
}

/** Returns a function that opens the entries behind a figure, or the figures that it is made of. */
export function useOpenCitation(): (figure: Figure) => Promise<void> {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const openSheet = useBottomSheet();

  async function openCitation(figure: Figure): Promise<void> {
    const {label: title, source} = figure;
    if ('operands' in source) {
      const sheetTitle = `${title}: ${formatFigureValue(figure, formatter)}`;
      const operand = await openSheet<Figure>(sheetTitle, choose => renderOperands(source, choose));
      if (operand) {
        await openCitation(operand);
      }
    } else if ('filter' in source) {
      navigation.navigate('LedgerEntries', {title, filter: source.filter, sign: source.sign ?? 1});
    } else {
      const {asOf, invoiceIds} = source;
      const [invoiceId] = invoiceIds;
      if (invoiceId !== undefined && invoiceIds.length === 1) {
        navigation.navigate('InvoiceDetail', {invoiceId});
      } else {
        navigation.navigate('OpenInvoices', {title, asOf, invoiceIds});
      }
    }
  }

  return openCitation;
}

const styles = StyleSheet.create({
  operands: {gap: 4, paddingHorizontal: sizes.cardPadding, paddingBottom: sizes.cardPadding},
});
