// usage: npm test [-- JEST_ARGUMENT...]
import { runWithEmulators } from './support/runWithEmulators';

function quoteShellArgument(argument: string): string {
  return `'${argument.replaceAll("'", "'\\''")}'`;
}

async function runTests(): Promise<void> {
  process.exitCode = await runWithEmulators(
    ['jest', ...process.argv.slice(2).map(quoteShellArgument)].join(' '),
  );
}

void runTests();
