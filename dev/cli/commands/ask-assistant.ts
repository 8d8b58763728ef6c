// `ask-assistant BOOKS.json`: {question} to {status, text, figures: [{label, value}]}. Each question
// starts a new conversation.
import {loadBusiness} from '../../../src/services/settings/referenceData';
import {askAssistant} from '../../../src/services/assistant/askAssistant';
import {summariseReply} from '../../../src/services/assistant/formatAnswer';
import {requireValue} from '../../../src/utils/collections';
import {createFormatter} from '../../../src/utils/formatter';
import {createNodeLocalModel} from '../../platform/node/nodeLocalModel';
import {loadBooksFile} from '../loadBooksFile';
import {serveRequests} from '../serveRequests';

export async function runCommand([booksPath]: string[]): Promise<void> {
  const {database} = await loadBooksFile(requireValue(booksPath, 'The argument BOOKS.json'));
  const {country, currency} = await database.read(loadBusiness);
  const formatter = createFormatter(`en-${country}`, currency);
  const localModel = createNodeLocalModel();

  await serveRequests<{question: string}>(async ({question}) =>
    summariseReply(await askAssistant({database, localModel}, question), formatter),
  );
}
