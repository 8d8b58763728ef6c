// What holds in whole books. Each query selects the rows that violate its statement.
import assert from 'node:assert/strict';
import type {Database, Session} from '../../src/database/database';
import {rebuildLedger} from '../../src/services/ledger/rebuildLedger';

const OUTSTANDING = 'total - paid - credited - written_off';
const IS_ISSUED_INVOICE = `kind = 'invoice' and status not in ('draft', 'void')`;

/** Selects the ids that have an open item of `kind` or are in `expectedIds`, but not both. */
function selectInboxDifference(kind: string, expectedIds: string): string {
  const openIds = `select ref_id from review_items where kind = '${kind}' and resolved_at is null`;
  return `select id from (${expectedIds} union all ${openIds}) group by id having count(*) <> 2`;
}

const VIOLATION_QUERIES: Record<string, string> = {
  'the database file is intact': `select * from pragma_quick_check where quick_check <> 'ok'`,
  'every reference has its row': 'select * from pragma_foreign_key_check',
  'the postings of each day balance on both bases': `select date from postings group by date
    having sum(amount * (basis <> 'cash')) <> 0 or sum(amount * (basis <> 'accrual')) <> 0`,
  'an account holds its opening balance and its transactions': `select id from accounts
    where opening_balance + (select total(iif(direction = 'in', amount, -amount))
      from transactions where account_id = accounts.id)
    <> (select total(amount) from postings where ledger = 'account' and account_id = accounts.id)`,
  'no transaction precedes an opening balance': `select transactions.id from transactions
    join accounts on accounts.id = account_id where opening_balance <> 0 and date < opening_date`,
  'the cash basis has no receivables': `select date from postings
    where ledger = 'receivables' and basis <> 'accrual' group by date having sum(amount) <> 0`,
  'a transfer category posts no tax': `select postings.* from postings
    join categories on categories.id = category_id where ledger = 'tax' and type = 'transfer'`,
  'a transaction has a category, a split or a review status': `select id from transactions
    where (category_id is not null) + (status = 'uncategorised') + (linked_amount = amount)
      + (id in (select transaction_id from split_lines)) <> 1`,
  'the sides of a transfer mirror each other': `select side.id from transactions as side
    join transactions as other on other.id = side.transfer_id
    where other.transfer_id is not side.id or other.amount <> side.amount
      or other.direction = side.direction or other.account_id = side.account_id
      or side.category_id is not (select id from categories where key = 'transfer')`,
  'a receipt and its transaction refer to each other': `select receipts.id from receipts
    left join transactions on receipt_id = receipts.id
    where transaction_id is not transactions.id
      or (receipts.status = 'matched') <> (transaction_id is not null)`,
  'an undone import has no transactions': `select transactions.id from transactions
    join import_batches on import_batches.id = import_batch_id where undone_at is not null`,
  'a transaction has one matched bank line at most': `select transaction_id from matched_bank_lines
    group by transaction_id having count(*) > 1`,
  'the linked amount of a transaction is that of its payments': `select id from transactions
    where iif(direction = 'in', linked_amount, -linked_amount) <> (select total(amount) from payments
      where transaction_id = transactions.id and date = transactions.date)`,
  'an invoice shows its payments, credit notes and write-offs': `select id from invoices
    where ${IS_ISSUED_INVOICE} and (paid < 0 or (status = 'paid') <> (${OUTSTANDING} <= 0)
      or paid <> (select total(amount) from payments where invoice_id = invoices.id)
      or written_off <> (select total(amount) from write_offs where invoice_id = invoices.id)
      or credited <> (select total(credit.total) from invoices as credit
        where credit.origin_id = invoices.id and credit.status = 'sent'))`,
  'a settled invoice has the same sales and tax on both bases': `select invoice_id, ledger, tax_code_id
    from postings join invoices on invoices.id = invoice_id
    where status in ('paid', 'void') and (status = 'void' or ${OUTSTANDING} = 0)
      and ledger in ('income', 'tax')
      and invoice_id not in (select invoice_id from write_offs where reason = 'badDebt')
    group by invoice_id, ledger, tax_code_id
    having sum(amount * (basis = 'cash')) <> sum(amount * (basis = 'accrual'))`,
  'an invoice without a payment has nothing on the cash basis': `select invoice_id, ledger, tax_code_id
    from postings where basis = 'cash' and invoice_id not in
      (select invoice_id from payments union select invoice_id from write_offs where reason = 'bankFee')
    group by invoice_id, ledger, tax_code_id having sum(amount) <> 0`,
  'the inbox holds the uncategorised transactions': selectInboxDifference(
    'lowConfidence',
    `select id from transactions where status = 'uncategorised'`,
  ),
  'the inbox holds the unmatched receipts': selectInboxDifference(
    'receiptMatch',
    `select id from receipts where status = 'unmatched'`,
  ),
  'the inbox holds the overdue invoices': selectInboxDifference(
    'overdue',
    `select id from invoices where ${IS_ISSUED_INVOICE} and ${OUTSTANDING} > 0
      and due_date < (select today from clock)`,
  ),
  'a duplicate item names two transactions that are alike': `select review_items.id from review_items
    where kind = 'duplicate' and resolved_at is null and not exists (
      select 1 from transactions as one join transactions as other
        using (account_id, amount, direction)
      where one.id = ref_id and other.id = related_id
        and abs(julianday(one.date) - julianday(other.date)) <= 3)`,
};

async function assertNoViolations({connection, today}: Session): Promise<void> {
  for (const [statement, query] of Object.entries(VIOLATION_QUERIES)) {
    const {results} = await connection.execute(`with clock as (select ? as today) ${query}`, [
      today,
    ]);
    assert.equal(results.length, 0, `Violated: ${statement}: ${JSON.stringify(results)}`);
  }
}

/** Returns the postings up to `lastDate` as sorted text, without their ids. */
export async function listPostings({connection}: Session, lastDate = '9999'): Promise<string[]> {
  const {results} = await connection.execute('select * from postings where date <= ?', [lastDate]);
  return results.map(row => JSON.stringify({...row, id: undefined})).sort();
}

async function assertLedgerEqualsRebuild(session: Session): Promise<void> {
  const storedPostings = await listPostings(session);
  await session.connection.execute('BEGIN');
  try {
    await rebuildLedger(session);
    assert.deepEqual(storedPostings, await listPostings(session));
  } finally {
    await session.connection.execute('ROLLBACK');
  }
}

/** Throws an AssertionError unless the records, the ledger and the inbox agree with each other. */
export function assertBooksWhole(database: Database): Promise<void> {
  return database.read(async session => {
    await assertNoViolations(session);
    await assertLedgerEqualsRebuild(session);
  });
}
