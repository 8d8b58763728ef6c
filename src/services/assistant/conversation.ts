import {desc, lte} from 'drizzle-orm';
import type {Database, Session} from '../../database/database';
import {assistantMessages} from '../../database/schema';
import type {Reply} from './answer';
import {AssistantDependencies, askAssistant} from './askAssistant';
import type {Prompt} from './query';

export interface Message {
  id: number;
  question: string;
  reply: Reply;
  createdAt: string;
}

/** Older messages are removed. */
const MAX_MESSAGE_COUNT = 100;

/** Returns the conversation, oldest message first. */
export async function listMessages(session: Session): Promise<Message[]> {
  const rows = await session.db.select().from(assistantMessages).orderBy(assistantMessages.id);
  return rows as Message[];
}

/** Asks `prompt` as the next question of the conversation, and stores it with its reply. */
export async function sendMessage(
  dependencies: AssistantDependencies,
  prompt: Prompt,
): Promise<Reply> {
  const {database} = dependencies;
  const recentRows = await database.read(({db}) =>
    db.select().from(assistantMessages).orderBy(desc(assistantMessages.id)).limit(1),
  );
  // After a declined question, "and last year?" refers to that one, and so to no query.
  const previousReply = (recentRows as Message[])[0]?.reply;
  const previousQuery = previousReply?.status === 'answered' ? previousReply.query : null;
  const reply = await askAssistant(dependencies, prompt.question, previousQuery);
  await database.write(async ({db, now}) => {
    const [row] = await db
      .insert(assistantMessages)
      .values({question: prompt.label, reply, createdAt: now})
      .returning({id: assistantMessages.id});
    await db
      .delete(assistantMessages)
      .where(lte(assistantMessages.id, (row?.id ?? 0) - MAX_MESSAGE_COUNT));
  });
  return reply;
}

export function clearConversation(database: Database): Promise<void> {
  return database.write(async ({db}) => {
    await db.delete(assistantMessages);
  });
}
