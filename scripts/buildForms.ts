// Usage: npm run build:forms -- OUTPUT_DIRECTORY
import path from 'node:path';

import { writeFormsWebsite } from './formsWebsite/writeFormsWebsite';

async function buildForms([outputArgument, ...extraArguments]: string[]): Promise<void> {
  if (!outputArgument || extraArguments.length > 0) {
    throw new Error('Usage: npm run build:forms -- OUTPUT_DIRECTORY');
  }
  // npm runs scripts in the project root, and INIT_CWD is the directory that it was called from.
  const outputDirectory = path.resolve(process.env.INIT_CWD ?? '.', outputArgument);
  await writeFormsWebsite(outputDirectory);
  console.log(`Wrote the forms and their download page to ${outputDirectory}`);
}

buildForms(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
