import {useNavigation} from '@react-navigation/native';
import {ReactNode} from 'react';
import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import type {IconName} from '../../components/Icon';
import {useBooksQuery} from '../../context/useBooksQuery';
import {findLedgerRange} from '../../services/ledger/ledgerTotals';
import {REPORT_DEFINITIONS, ReportId} from '../../services/reports/reportDefinitions';
import {useReportScope} from './useReportScope';

/** Offers an import while the books are empty, and otherwise a wider period. */
export function ReportEmptyState({reportId}: {reportId: ReportId}): ReactNode {
  const {icon, emptyMessage, dateComparisonUnit} = REPORT_DEFINITIONS[reportId];
  const navigation = useNavigation();
  const {period, setPeriod} = useReportScope();
  const {data: ledgerRange} = useBooksQuery(['ledgerRange'], findLedgerRange);
  const canWiden = ledgerRange && dateComparisonUnit === undefined && period !== 'allTime';
  return (
    <EmptyState illustration={icon as IconName} title="Nothing to report" message={emptyMessage}>
      {canWiden && <AppButton title="Show all time" onPress={() => setPeriod('allTime')} />}
      {reportId === 'receivablesAgeing' ? (
        <AppButton
          kind="secondary"
          title="Go to invoices"
          onPress={() => navigation.navigate('Tabs', {screen: 'Invoices'}, {pop: true})}
        />
      ) : (
        ledgerRange === null && (
          <AppButton
            title="Import statement"
            onPress={() => navigation.navigate('ImportStatement', {})}
          />
        )
      )}
    </EmptyState>
  );
}
