import {useNavigation} from '@react-navigation/native';
import {ReactNode, useState} from 'react';
import {AddButton} from '../../components/AddButton';
import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {Pill, PillScroller} from '../../components/Pill';
import {QueryView} from '../../components/QueryView';
import {contentStyles} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {TabScreen} from '../../components/TabScreen';
import {TopTabs} from '../../components/TopTabs';
import {useBooksQuery} from '../../context/useBooksQuery';
import {InvoiceSummary, InvoiceTab, getInvoiceSummary} from '../../services/invoices/documentLists';
import {DocumentList} from './DocumentList';
import {KIND_ICONS} from './kindIcons';
import {OwedCard} from './OwedCard';

const TABS = [
  {value: 'draft', label: 'Draft'},
  {value: 'sent', label: 'Sent'},
  {value: 'overdue', label: 'Overdue'},
  {value: 'paid', label: 'Paid'},
] as const;

const EMPTY_STATES = {
  draft: {
    illustration: 'file-edit-outline',
    title: 'No drafts',
    message: 'An invoice waits here until you issue it.',
  },
  sent: {
    illustration: 'send-outline',
    title: 'Nothing waiting to be paid',
    message: 'Invoices that are not yet due appear here.',
  },
  overdue: {
    illustration: 'check',
    tone: 'success',
    title: 'Nothing is overdue',
    message: 'Late invoices appear here and in your Inbox.',
  },
  paid: {
    illustration: 'cash-check',
    title: 'Nothing paid yet',
    message: 'Record a payment on an invoice, or import the statement that shows it.',
  },
} as const;

const FIRST_USE_STATE = {
  illustration: 'file-document-outline',
  title: 'Send your first invoice',
  message: 'It takes a minute, and you will see here who still has to pay.',
} as const;

const OTHER_LISTS = [
  {kind: 'quote', label: 'Quotes'},
  {kind: 'repeating', label: 'Repeating'},
  {kind: 'creditNote', label: 'Credit notes'},
] as const;

function appendCount(label: string, count: number): string {
  return count === 0 ? label : `${label} ${count.toLocaleString('en')}`;
}

/** Returns the first of the tabs that need attention which has invoices. */
function getDefaultTab({counts}: InvoiceSummary): InvoiceTab {
  return (['sent', 'overdue', 'draft', 'paid'] as const).find(tab => counts[tab] > 0) ?? 'sent';
}

function InvoiceTabs({summary}: {summary: InvoiceSummary}): ReactNode {
  const navigation = useNavigation();
  const [chosenTab, setChosenTab] = useState<InvoiceTab | null>(null);
  const tab = chosenTab ?? getDefaultTab(summary);
  const {counts} = summary;
  const hasInvoices = TABS.some(({value}) => counts[value] > 0);
  return (
    <>
      <TopTabs
        tabs={TABS.map(({value, label}) => ({value, label: appendCount(label, counts[value])}))}
        value={tab}
        onChange={setChosenTab}
      />
      <DocumentList
        filter={{view: tab}}
        contentStyle={contentStyles.tabList}
        header={
          <>
            {hasInvoices && <OwedCard summary={summary} />}
            <PillScroller>
              {OTHER_LISTS.map(({kind, label}) => (
                <Pill
                  key={kind}
                  icon={KIND_ICONS[kind].icon}
                  label={label}
                  onPress={() => navigation.navigate('DocumentList', {kind})}
                />
              ))}
            </PillScroller>
          </>
        }
        emptyState={
          <EmptyState {...(hasInvoices ? EMPTY_STATES[tab] : FIRST_USE_STATE)}>
            {!hasInvoices && (
              <AppButton
                title="Create an invoice"
                onPress={() => navigation.navigate('InvoiceEditor', {})}
              />
            )}
          </EmptyState>
        }
      />
    </>
  );
}

function InvoiceSearch(): ReactNode {
  const [searchText, setSearchText] = useState('');
  return (
    <DocumentList
      filter={{view: 'all', searchText}}
      contentStyle={contentStyles.tabList}
      header={
        <SearchField
          placeholder="Customer, number or item"
          autoFocus
          value={searchText}
          onChange={setSearchText}
        />
      }
      emptyState={<EmptyState {...FIRST_USE_STATE} />}
    />
  );
}

export function InvoicesScreen(): ReactNode {
  const navigation = useNavigation();
  const [isSearching, setIsSearching] = useState(false);
  const summaryQuery = useBooksQuery(['invoiceSummary'], getInvoiceSummary);
  return (
    <TabScreen
      title="Invoices"
      actions={[
        {
          icon: isSearching ? 'close' : 'magnify',
          label: isSearching ? 'Close search' : 'Search invoices',
          onPress: () => setIsSearching(!isSearching),
        },
        {
          icon: 'account-multiple-outline',
          label: 'Customers',
          onPress: () => navigation.navigate('Customers'),
        },
      ]}>
      {isSearching ? (
        <InvoiceSearch />
      ) : (
        <QueryView query={summaryQuery}>{summary => <InvoiceTabs summary={summary} />}</QueryView>
      )}
      <AddButton
        action={{label: 'New invoice', onPress: () => navigation.navigate('InvoiceEditor', {})}}
      />
    </TabScreen>
  );
}
