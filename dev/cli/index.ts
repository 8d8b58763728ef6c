// The development CLI: `npm run -s cli -- COMMAND [ARGUMENT…]`. Each file in ./commands is one
// command, and exports `runCommand(commandArguments)`.
import {readdirSync} from 'node:fs';
import {join, parse} from 'node:path';

interface Command {
  runCommand(commandArguments: string[]): Promise<void>;
}

const COMMANDS_DIRECTORY = join(__dirname, 'commands');

const [commandName = '', ...commandArguments] = process.argv.slice(2);
const commandNames = readdirSync(COMMANDS_DIRECTORY).map(fileName => parse(fileName).name);
if (!commandNames.includes(commandName)) {
  console.error(`Usage: npm run -s cli -- ${commandNames.join(' | ')}`);
  process.exit(2);
}

const command: Command = require(join(COMMANDS_DIRECTORY, commandName));
command.runCommand(commandArguments).catch(error => {
  console.error(error);
  process.exitCode = 1;
});
