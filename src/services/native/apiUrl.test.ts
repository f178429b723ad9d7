import {getDevelopmentApiUrl} from './apiUrl';

test.each([
  ['a simulator', 'localhost'],
  ['an emulator', '10.0.2.2'],
  ['a phone on the LAN', '192.168.1.20'],
])("uses Metro's host on %s", (_device, host) => {
  const bundleUrl = `http://${host}:8081/index.bundle?platform=ios&dev=true`;

  expect(getDevelopmentApiUrl(bundleUrl)).toBe(`http://${host}:3000`);
});

test('uses localhost when the bundle is embedded', () => {
  expect(getDevelopmentApiUrl('file:///Pelletry.app/main.jsbundle')).toBe(
    'http://localhost:3000',
  );
});
