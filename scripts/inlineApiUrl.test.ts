import {transformSync} from '@babel/core';

function inlineApiUrl(value, envName) {
  jest.replaceProperty(process, 'env', {PELLETRY_API_URL: value});
  return transformSync('start(process.env.PELLETRY_API_URL);', {
    configFile: false,
    envName,
    plugins: [require.resolve('./inlineApiUrl')],
  }).code;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['https://api.example.com', 'https://api.example.com'],
  [' https://api.example.com/ ', 'https://api.example.com'],
  ['https://example.com:8443/pelletry/', 'https://example.com:8443/pelletry'],
])('a release build inlines "%s" as %s', (value, expectedUrl) => {
  expect(inlineApiUrl(value, 'production')).toBe(`start("${expectedUrl}");`);
});

test.each([undefined, '', 'api.example.com', 'http://api.example.com'])(
  'a release build fails on %p',
  value => {
    expect(() => inlineApiUrl(value, 'production')).toThrow(
      'PELLETRY_API_URL must be an https: URL',
    );
  },
);

test('a development build accepts http', () => {
  expect(inlineApiUrl('http://192.168.1.20:3000', 'development')).toBe(
    'start("http://192.168.1.20:3000");',
  );
});

test('a development build leaves a missing value undefined', () => {
  expect(inlineApiUrl(undefined, 'development')).toBe('start(undefined);');
});

test('a development build fails on a URL without a scheme', () => {
  expect(() => inlineApiUrl('localhost:3000', 'development')).toThrow(
    'but is "localhost:3000"',
  );
});
