import {readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {runCommand} from '../commands/runCommand';
import {SetupError} from '../SetupError';
import {createReport} from './createReport';
import {parseArguments} from './parseArguments';

runCommand(async () => {
  const {filePath, options} = parseArguments(process.argv.slice(2));
  // npm runs scripts in the project's root, and INIT_CWD is where it was called.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '', filePath);
  const stats = await stat(absolutePath).catch(() => null);
  if (!stats?.isFile()) {
    throw new SetupError(`No file at ${absolutePath}`);
  }
  const document = {
    name: path.basename(absolutePath),
    byteCount: stats.size,
    readBytes: () => readFile(absolutePath),
  };
  console.log(JSON.stringify(await createReport(document, options), null, 2));
});
