import { runCustomerCommand } from './customerCommand.js';
import { DATA_DIR } from './demoSettings.js';
import { command, say } from './run.js';

await command(async () => say(await runCustomerCommand(process.argv.slice(2), DATA_DIR)));
