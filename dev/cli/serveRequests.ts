import {createInterface} from 'node:readline';

/** Reads one JSON request a line from standard input, and prints one JSON result a line. */
export async function serveRequests<Request>(
  handleRequest: (request: Request) => Promise<object>,
): Promise<void> {
  for await (const line of createInterface({input: process.stdin})) {
    if (line.trim() !== '') {
      try {
        console.log(JSON.stringify(await handleRequest(JSON.parse(line))));
      } catch (error) {
        console.log(
          JSON.stringify({error: error instanceof Error ? error.message : String(error)}),
        );
      }
    }
  }
}
