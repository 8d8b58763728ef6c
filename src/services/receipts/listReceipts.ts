import {sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {receipts} from '../../database/schema';
import type {Receipt} from '../../types';
import {foldText} from '../../utils/text';

export type ReceiptListItem = Pick<Receipt, keyof typeof LIST_FIELDS>;

export interface ReceiptFilter {
  status?: Receipt['status'];
  searchText: string;
}

const {id, imagePath, merchant, date, total, status} = receipts;
const LIST_FIELDS = {id, imagePath, merchant, date, total, status};

/** Returns every receipt, newest first. */
export function listReceipts(session: Session): Promise<ReceiptListItem[]> {
  return selectRows(session, LIST_FIELDS, sql`${receipts} order by ${date} desc, ${id} desc`);
}

export function filterReceipts(items: ReceiptListItem[], filter: ReceiptFilter): ReceiptListItem[] {
  const query = foldText(filter.searchText.trim());
  return items.filter(
    item =>
      (filter.status === undefined || item.status === filter.status) &&
      (query === '' || foldText(item.merchant).includes(query)),
  );
}
