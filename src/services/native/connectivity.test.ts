import NetInfo from '@react-native-community/netinfo';
import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function setUpConnectivity() {
  const connectivity = createConnectivity('https://api.example.com');
  const states = [];
  const unsubscribe = connectivity.subscribe(isOnline => states.push(isOnline));
  const [configuration] = NetInfo.configure.mock.lastCall;
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  return {connectivity, configuration, emitState, states, unsubscribe};
}

test('probes only our own server, on Android too', () => {
  expect(setUpConnectivity().configuration).toMatchObject({
    reachabilityUrl: 'https://api.example.com/health',
    useNativeReachability: false,
  });
});

test('counts a server error as connectivity', async () => {
  const {configuration} = setUpConnectivity();

  expect(await configuration.reachabilityTest({status: 503})).toBe(true);
});

test('stays online while the state is unknown', () => {
  const {emitState, states} = setUpConnectivity();

  emitState({isConnected: null, isInternetReachable: null});

  expect(states).toEqual([true]);
});

test('reports a lost and a restored connection once each', () => {
  const {emitState, states} = setUpConnectivity();

  emitState({isConnected: false, isInternetReachable: null});
  emitState({isConnected: false, isInternetReachable: false});
  emitState({isConnected: true, isInternetReachable: null});
  emitState({isConnected: true, isInternetReachable: true});

  expect(states).toEqual([true, false, true]);
});

test('is offline on a network where the probe fails', () => {
  const {emitState, states} = setUpConnectivity();

  emitState({isConnected: true, isInternetReachable: false});

  expect(states.at(-1)).toBe(false);
});

test("is online when our server responds, although Android's probe failed", async () => {
  const {configuration, emitState, states} = setUpConnectivity();
  emitState({isConnected: true, isInternetReachable: false});

  await configuration.reachabilityTest({status: 200});

  expect(states.at(-1)).toBe(true);
});

test('gives a late subscriber the current state', () => {
  const {connectivity, emitState} = setUpConnectivity();
  const listener = jest.fn();
  emitState({isConnected: false, isInternetReachable: false});

  connectivity.subscribe(listener);

  expect(listener.mock.calls).toEqual([[false]]);
});

test('stops calling a listener that unsubscribed', () => {
  const {emitState, states, unsubscribe} = setUpConnectivity();

  unsubscribe();
  emitState({isConnected: false, isInternetReachable: false});

  expect(states).toEqual([true]);
});
