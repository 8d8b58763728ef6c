import type {Inbox, InboxItem} from '../../services/inbox/loadInbox';
import {groupBy} from '../../utils/collections';

export const CATEGORY_SECTION = 'Check the category';

const SECTION_TITLES: Record<InboxItem['kind'], string> = {
  transfer: CATEGORY_SECTION,
  category: CATEGORY_SECTION,
  duplicate: 'Possible duplicates',
  overdue: 'Overdue invoices',
  receipt: 'Receipts to match',
};

/** A longer section starts collapsed when it would push another one far down. */
const COLLAPSED_ROW_COUNT = 6;

export type InboxEntry = {key: string} & (
  | {type: 'section'; title: string; count: number}
  | {type: 'item'; item: InboxItem; isFirst: boolean; isLast: boolean}
  | {type: 'expander'; title: string; hiddenCount: number}
);

/** Returns the section headings and rows of the inbox's list. */
export function createInboxEntries(inbox: Inbox, expandedTitles: string[]): InboxEntry[] {
  const sections = [...groupBy(inbox.items, item => SECTION_TITLES[item.kind])];
  return sections.flatMap(([title, items], sectionIndex) => {
    const isCollapsed =
      items.length > COLLAPSED_ROW_COUNT + 1 &&
      sectionIndex < sections.length - 1 &&
      !expandedTitles.includes(title);
    const shownItems = isCollapsed ? items.slice(0, COLLAPSED_ROW_COUNT) : items;
    const count = items.length + (title === CATEGORY_SECTION ? inbox.unlistedCount : 0);
    const entries: InboxEntry[] = [
      {key: title, type: 'section', title, count},
      ...shownItems.map((item, index) => ({
        key: item.key,
        type: 'item' as const,
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      })),
    ];
    const hiddenCount = items.length - shownItems.length;
    return isCollapsed
      ? [...entries, {key: `${title} expander`, type: 'expander', title, hiddenCount}]
      : entries;
  });
}
