// `classify-payee`: {payee} to {categories: [{name, confidence}]}, best first, for money out on new
// books with the default categories.
import {openCurrentBooks} from '../../../src/database/booksDirectory';
import {systemClock} from '../../../src/platform/clock';
import {classifyPayee, loadModelCategories} from '../../../src/services/ai/suggestWithModel';
import {createBusiness} from '../../../src/services/setup/createBusiness';
import {indexById} from '../../../src/utils/collections';
import {UNREGISTERED_BUSINESS} from '../../demo/businessSetups';
import {createNodeLocalModel} from '../../platform/node/nodeLocalModel';
import {createTemporaryStorage} from '../../platform/node/nodeStorage';
import {serveRequests} from '../serveRequests';

export async function runCommand(): Promise<void> {
  const {database} = await openCurrentBooks(createTemporaryStorage(systemClock));
  await createBusiness(database, UNREGISTERED_BUSINESS);
  const categories = await database.read(loadModelCategories);
  const categoriesById = indexById(categories);
  const localModel = createNodeLocalModel();

  await serveRequests<{payee: string}>(async ({payee}) => {
    const suggestion = await classifyPayee(localModel, categories, {payee, direction: 'out'});
    const scores = suggestion ? [suggestion, ...suggestion.alternatives] : [];
    return {
      categories: scores.map(({categoryId, confidence}) => ({
        name: categoriesById.get(categoryId)?.name,
        confidence,
      })),
      influences: suggestion?.influences ?? [],
    };
  });
}
