import { systemClock } from '../clock';
import { parseSettings } from '../settings';
import { checkSources } from './checkSources';

async function printResults(): Promise<void> {
  const options = { settings: parseSettings(process.env), clock: systemClock };
  for await (const { status, settingName, detail } of checkSources(options)) {
    process.stdout.write(`${status.padEnd(8)}${settingName.padEnd(22)}${detail}\n`);
    if (status === 'failed') process.exitCode = 1;
  }
}

printResults().catch(error => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
