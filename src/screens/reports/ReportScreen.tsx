import {ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {PillScroller} from '../../components/Pill';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {TextButton} from '../../components/TextButton';
import {useFormatter} from '../../context/BusinessContext';
import {useToday} from '../../context/PlatformContext';
import {useBooksQuery} from '../../context/useBooksQuery';
import type {ScreenProps} from '../../navigation/types';
import {ReportRequest, buildReport} from '../../services/reports/buildReport';
import {REPORT_DEFINITIONS} from '../../services/reports/reportDefinitions';
import {ExportButtons} from './ExportButtons';
import {ReportEmptyState} from './ReportEmptyState';
import {ReportList} from './ReportList';
import {BasisPill, DatePill, PeriodPill} from './ScopePills';
import {SummaryCard} from './SummaryCard';
import {UncategorisedNotice} from './UncategorisedNotice';
import {useReportScope} from './useReportScope';

/** The frame of every report. */
export function ReportScreen({route}: ScreenProps<'Report'>): ReactNode {
  const {reportId} = route.params;
  const {title, dateComparisonUnit, isAccrualOnly} = REPORT_DEFINITIONS[reportId];
  const formatter = useFormatter();
  const scope = useReportScope();
  const [date, setDate] = useState(useToday());
  const [isCompareSelected, setIsCompareSelected] = useState(false);
  const period = dateComparisonUnit ? {from: date, to: date} : scope.period;
  const isComparable = period !== 'allTime';
  const request: ReportRequest = {
    reportId,
    period,
    basis: scope.basis,
    isCompared: isComparable && isCompareSelected,
  };
  const query = useBooksQuery(
    ['report', request],
    session => buildReport(session, formatter, request),
    {
      isEnabled: scope.isLoaded,
      keepsPreviousData: true,
    },
  );
  const report = query.data && !query.data.isEmpty && !query.error ? query.data : null;
  // While another period loads, the previous one is still on screen and must not be exported.
  const exportedReport = query.isPlaceholderData ? null : report;

  const header = (
    <View style={styles.header}>
      <PillScroller>
        {dateComparisonUnit ? <DatePill date={date} onChange={setDate} /> : <PeriodPill />}
        {!isAccrualOnly && <BasisPill />}
      </PillScroller>
      <QueryView query={query}>
        {data =>
          data.isEmpty ? <ReportEmptyState reportId={reportId} /> : <SummaryCard report={data} />
        }
      </QueryView>
      {report?.hasUncategorised && <UncategorisedNotice />}
    </View>
  );
  const compareButton = isComparable && (
    <TextButton
      title={isCompareSelected ? 'Stop comparing' : 'Compare'}
      onPress={() => setIsCompareSelected(!isCompareSelected)}
    />
  );
  return (
    <Screen title={title} footer={<ExportButtons report={exportedReport} />}>
      <ReportList report={report} header={header} tableAction={compareButton} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {gap: 12},
});
