import {SERVER_DIRECTORY} from '../paths';
import {checkServerPackages} from '../servers/apiServer';
import {startNodeProcess} from '../servers/childProcess';
import {createTemporaryDatabase} from '../servers/database';
import {runCommand} from './runCommand';

// Gives the server's tests the same default for DATABASE_URL that `npm run dev` has.
runCommand(async () => {
  checkServerPackages();
  const database = await createTemporaryDatabase();
  await startNodeProcess({
    name: "The server's test run",
    args: ['node_modules/.bin/vitest', 'run', ...process.argv.slice(2)],
    cwd: SERVER_DIRECTORY,
    env: {DATABASE_URL: database.url},
  })
    .waitForSuccess()
    .finally(database.drop);
});
