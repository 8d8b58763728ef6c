import {useNavigation} from '@react-navigation/native';
import {ReactNode, useState} from 'react';
import {ScrollView} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconAvatar} from '../../components/Avatar';
import {RowCard} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {PillScroller} from '../../components/Pill';
import {QueryView} from '../../components/QueryView';
import {contentStyles} from '../../components/Screen';
import {TabScreen} from '../../components/TabScreen';
import {TopTabs} from '../../components/TopTabs';
import {useFormatter} from '../../context/BusinessContext';
import {useBooksQuery} from '../../context/useBooksQuery';
import {Highlight, buildOverview} from '../../services/reports/overview';
import {REPORT_DEFINITIONS, REPORT_IDS} from '../../services/reports/reportDefinitions';
import {TAX_DISCLAIMER} from '../../services/reports/taxDisclaimer';
import {ReportEmptyState} from './ReportEmptyState';
import {BasisPill, PeriodPill} from './ScopePills';
import {SummaryCard} from './SummaryCard';
import {UncategorisedNotice} from './UncategorisedNotice';
import {useReportScope} from './useReportScope';

const TABS = [
  {value: 'overview' as const, label: 'Overview'},
  {value: 'all' as const, label: 'All reports'},
];

const ALL_REPORTS: Highlight[] = REPORT_IDS.map(reportId => ({
  reportId,
  title: REPORT_DEFINITIONS[reportId].title,
  text: REPORT_DEFINITIONS[reportId].description,
}));

function ReportLinks({links}: {links: Highlight[]}): ReactNode {
  const navigation = useNavigation();
  return (
    <RowCard>
      {links.map(({reportId, title, text}) => {
        const {icon, color} = REPORT_DEFINITIONS[reportId];
        return (
          <ListRow
            key={reportId}
            title={title}
            subtitle={text}
            leading={<IconAvatar icon={icon as IconName} color={color} />}
            hasChevron
            onPress={() => navigation.navigate('Report', {reportId})}
          />
        );
      })}
    </RowCard>
  );
}

function OverviewTab(): ReactNode {
  const formatter = useFormatter();
  const {period, basis, isLoaded} = useReportScope();
  const query = useBooksQuery(
    ['reportsOverview', period, basis],
    session => buildOverview(session, formatter, {period, basis}),
    {isEnabled: isLoaded, keepsPreviousData: true},
  );
  return (
    <>
      <PillScroller>
        <PeriodPill />
        <BasisPill />
      </PillScroller>
      <QueryView query={query}>
        {({profitAndLoss, highlights}) =>
          profitAndLoss.isEmpty ? (
            <ReportEmptyState reportId="profitAndLoss" />
          ) : (
            <>
              <SummaryCard report={profitAndLoss} />
              <ReportLinks links={highlights} />
              {profitAndLoss.hasUncategorised && <UncategorisedNotice />}
              {highlights.some(({reportId}) => REPORT_DEFINITIONS[reportId].statesTax) && (
                <AppText variant="caption" align="center">
                  {TAX_DISCLAIMER}
                </AppText>
              )}
            </>
          )
        }
      </QueryView>
    </>
  );
}

export function ReportsScreen(): ReactNode {
  const [tab, setTab] = useState<'overview' | 'all'>('overview');
  return (
    <TabScreen title="Reports">
      <TopTabs tabs={TABS} value={tab} onChange={setTab} />
      <ScrollView key={tab} contentContainerStyle={contentStyles.tabColumn}>
        {tab === 'overview' ? <OverviewTab /> : <ReportLinks links={ALL_REPORTS} />}
      </ScrollView>
    </TabScreen>
  );
}
