import path from 'node:path';
import {ApiClient} from '../api/ApiClient';
import {DEMO_CREDENTIALS, seedDemoAccount} from '../demo/demoAccount';
import {PROJECT_DIRECTORY} from '../paths';
import {checkServerPackages, startApiServer} from '../servers/apiServer';
import {startNodeProcess} from '../servers/childProcess';
import {prepareDevelopmentDatabase} from '../servers/database';
import {Mailbox} from '../servers/Mailbox';
import {readFreePort} from '../servers/ports';
import {startPreviewBundler} from '../servers/previewBundler';
import {startPreviewServer} from '../servers/previewServer';
import {startSmtpSink} from '../servers/smtpSink';
import {runCommand} from './runCommand';

const REACT_NATIVE_COMMAND = path.join(
  PROJECT_DIRECTORY,
  'node_modules/.bin/react-native',
);

runCommand(async () => {
  checkServerPackages();
  const apiPort = await readFreePort('API_PORT', 3000);
  const metroPort = await readFreePort('RCT_METRO_PORT', 8081);
  const previewPort = await readFreePort('PREVIEW_PORT', 8080);
  const databaseUrl = await prepareDevelopmentDatabase();

  const mailbox = new Mailbox();
  const smtpSink = await startSmtpSink(mail => {
    console.log(
      `Mail to ${mail.email}: ${mail.subject} (code: ${mail.code ?? 'none'})`,
    );
    mailbox.addMail(mail);
  });
  const api = await startApiServer({
    port: apiPort,
    databaseUrl,
    smtpUrl: smtpSink.url,
    isWatching: true,
  });
  const metro = startNodeProcess({
    name: 'Metro',
    args: [
      REACT_NATIVE_COMMAND,
      'start',
      `--port=${metroPort}`,
      '--no-interactive',
    ],
    cwd: PROJECT_DIRECTORY,
  });
  await seedDemoAccount(new ApiClient(api.url), mailbox.readCode);
  const preview = await startPreviewServer({
    port: previewPort,
    api,
    serveBundle: await startPreviewBundler(),
  });
  const metroUrl = `http://localhost:${metroPort}`;
  await metro.waitUntilServing(`${metroUrl}/status`);

  console.log(`
Pelletry is running. Ctrl-C stops everything.

  Preview       ${preview.url}
  Demo account  ${DEMO_CREDENTIALS.email} / ${DEMO_CREDENTIALS.password}
  API           ${api.url}
  Metro         ${metroUrl} (for npm run android and npm run ios)
  Mailed codes  printed here
`);
  await Promise.race([api.waitForSuccess(), metro.waitForSuccess()]);
  process.exit();
});
