import type {ReactNode} from 'react';
import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/types';
import {DocumentList} from './DocumentList';
import {KIND_ICONS} from './kindIcons';

const TEXTS = {
  quote: {
    title: 'Quotes',
    addTitle: 'New quote',
    emptyTitle: 'No quotes yet',
    emptyMessage: 'Offer a price first, and turn it into an invoice when your customer says yes.',
  },
  repeating: {
    title: 'Repeating invoices',
    addTitle: 'New repeating invoice',
    emptyTitle: 'No repeating invoices',
    emptyMessage: 'For regular work: a draft is ready each week, month, quarter or year.',
  },
  creditNote: {
    title: 'Credit notes',
    addTitle: null,
    emptyTitle: 'No credit notes',
    emptyMessage: 'To reduce or cancel an invoice, open it and choose “Create credit note”.',
  },
};

export function DocumentListScreen({route, navigation}: ScreenProps<'DocumentList'>): ReactNode {
  const {kind} = route.params;
  const {title, addTitle, emptyTitle, emptyMessage} = TEXTS[kind];
  return (
    <Screen
      title={title}
      footer={
        addTitle && (
          <AppButton
            title={addTitle}
            onPress={() => navigation.navigate('InvoiceEditor', {kind})}
          />
        )
      }>
      <DocumentList
        filter={{view: kind}}
        emptyState={
          <EmptyState
            illustration={KIND_ICONS[kind].icon}
            title={emptyTitle}
            message={emptyMessage}
          />
        }
      />
    </Screen>
  );
}
