import {randomUUID} from 'node:crypto';
import {createInterface} from 'node:readline';
import {getLocalDay} from '@domain/calendar';
import {populateAccount} from '../api/accounts';
import {ApiClient} from '../api/ApiClient';
import {DEMO_CREDENTIALS, seedDemoAccount} from '../demo/demoAccount';
import {buildDemoHousehold} from '../demo/household';
import {applySwitch, SWITCH_HELP} from '../fakeServer/applySwitch';
import {FakeServer} from '../fakeServer/FakeServer';
import {readFreePort} from '../servers/ports';
import {startPreviewBundler} from '../servers/previewBundler';
import {startPreviewServer} from '../servers/previewServer';
import {completeHousehold} from '../testing/completeHousehold';
import type {PhoneSeed} from '../testing/seedPhone';
import {runCommand} from './runCommand';

const server = new FakeServer({
  onMail: ({email, code}) => console.log(`Code for ${email}: ${code}`),
});
const api = new ApiClient('http://fake', server.fetch);

/** Each seed is a new account, so that one page's changes never reach another. */
function createSeed(name: string): Promise<PhoneSeed> {
  const session = server.createAccount(DEMO_CREDENTIALS.password, {
    email: `${name}-${randomUUID().slice(0, 4)}@example.com`,
  });
  const today = getLocalDay(Date.now());
  const records = name === 'demo' ? buildDemoHousehold(today) : [];
  return populateAccount(api, session, completeHousehold(records));
}

runCommand(async () => {
  const port = await readFreePort('PREVIEW_PORT', 8080);
  await seedDemoAccount(api, async email => server.getMailedCode(email));
  const {url} = await startPreviewServer({
    port,
    api: {url: 'http://fake', fetch: server.fetch},
    serveBundle: await startPreviewBundler(),
    createSeed,
  });
  console.log(`
Preview          ${url}
  with demo data ${url}/?seed=demo
  with no entry  ${url}/?seed=empty
Demo account     ${DEMO_CREDENTIALS.email} / ${DEMO_CREDENTIALS.password}

${SWITCH_HELP}`);
  createInterface({input: process.stdin}).on('line', line =>
    console.log(applySwitch(server, line)),
  );
});
