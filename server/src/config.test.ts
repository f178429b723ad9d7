import {expect, test} from 'vitest';
import {configSchema, parseEnvironment} from './config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/pelletry',
  SMTP_URL: 'smtp://localhost:1025',
  MAIL_FROM: 'no-reply@example.com',
};

function parseConfig(overrides: object) {
  return parseEnvironment(configSchema, {...REQUIRED_VARIABLES, ...overrides});
}

test('one error names every missing variable', () => {
  expect(() => parseEnvironment(configSchema, {})).toThrow(
    /DATABASE_URL.*SMTP_URL.*MAIL_FROM/s,
  );
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/pelletry'],
  ['SMTP_URL', 'localhost'],
  ['PORT', '70000'],
  ['CORS_ORIGINS', '*'],
  ['RATE_LIMIT_AUTH_PER_HOUR', '0'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseConfig({[name]: value})).toThrow(name);
});

test('an empty variable takes its default', () => {
  expect(parseConfig({PORT: ''}).PORT).toBe(3000);
});

test('the default limits admit an import of 50,000 entries', () => {
  const config = parseConfig({});

  expect(config.RATE_LIMIT_DATA_PER_HOUR).toBeGreaterThan(50_000);
  expect(config.MAX_RECORDS_PER_ACCOUNT).toBeGreaterThan(50_000);
});
