import {expect, test} from 'vitest';
import {createAccount, generateEmail, PASSWORD} from '../../test/accounts.js';
import {setUpServer} from '../../test/testServer.js';
import {LOCALES} from '../profile/schemas.js';
import {TRANSLATIONS} from './translations.js';

const server = setUpServer();

test.each(LOCALES)(
  'the verification mail in %s has its code as text and HTML',
  async locale => {
    const email = generateEmail();

    await server.api.post('/auth/register', {
      email,
      password: PASSWORD,
      locale,
    });

    const {subject, text, html} = await server.mailbox.readMessage(email);
    expect(subject).toBe(TRANSLATIONS[locale].verification.subject);
    expect(html).toContain(`>${text?.match(/\d{6}/)?.[0]}<`);
  },
);

test('the reset mail is in the language of the profile', async () => {
  const {email} = await createAccount(server, {locale: 'de'});

  await server.api.post('/auth/forgot', {email});

  expect((await server.mailbox.readMessage(email)).subject).toBe(
    'Setze dein Pelletry-Passwort zurück',
  );
});

test('an address that the mail server rejects is a field error', async () => {
  const {status, body} = await server.api.post('/auth/register', {
    email: 'anna@example.invalid',
    password: PASSWORD,
  });

  expect(status).toBe(400);
  expect(body.fields).toHaveProperty('email');
});
