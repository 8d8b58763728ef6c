import {and, eq} from 'drizzle-orm';
import type {Session} from '../../database/database';
import {importLayouts} from '../../database/schema';
import {foldText} from '../../utils/text';
import type {ImportAnswers, StatementSource} from './readStatement';

export interface LayoutAnswers {
  accountId: number;
  layoutKey: string;
  answers: ImportAnswers;
}

/** Returns a key that files exported in the same way share. */
export function getLayoutKey(source: StatementSource): string {
  return source.format === 'csv' ? `csv:${foldText(source.headings.join('|'))}` : source.format;
}

export async function loadRememberedAnswers(
  session: Session,
  accountId: number,
  layoutKey: string,
): Promise<ImportAnswers> {
  const [layout] = await session.db
    .select({answers: importLayouts.answers})
    .from(importLayouts)
    .where(and(eq(importLayouts.accountId, accountId), eq(importLayouts.layoutKey, layoutKey)));
  return layout?.answers ?? {};
}

/** Adds `layout.answers` to those already remembered for the account and layout. */
export async function rememberAnswers(session: Session, layout: LayoutAnswers): Promise<void> {
  const {accountId, layoutKey} = layout;
  const answers = {
    ...(await loadRememberedAnswers(session, accountId, layoutKey)),
    ...layout.answers,
  };
  await session.db
    .insert(importLayouts)
    .values({accountId, layoutKey, answers})
    .onConflictDoUpdate({
      target: [importLayouts.accountId, importLayouts.layoutKey],
      set: {answers},
    });
}
