// Runs the operation that the parent requests, reports its start and its end, and waits to be killed.
import {OPERATIONS, OperationRequest, openBooksIn} from './operations';

process.on('message', async (request: OperationRequest) => {
  const books = await openBooksIn(request.rootDirectory);
  process.send?.('started');
  await OPERATIONS[request.name](books, request);
  process.send?.('finished');
});
