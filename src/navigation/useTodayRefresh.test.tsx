import {renderHook} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {Provider} from 'react-redux';
import {createFakeServices} from '@dev/fakes/createFakeServices';
import {FakeClock} from '@dev/fakes/FakeClock';
import {formatIsoDate} from '@domain/calendar';
import {ServicesContext} from '@services/ServicesContext';
import {createStore} from '@store/createStore';
import {selectToday} from '@store/householdSelectors';
import {useTodayRefresh} from './useTodayRefresh';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

let clock;
let store;

function getToday() {
  return formatIsoDate(selectToday(store.getState()));
}

function advanceTime(milliseconds) {
  clock.advanceTime(milliseconds);
  jest.advanceTimersByTime(milliseconds);
}

beforeEach(() => {
  jest.useFakeTimers();
  clock = new FakeClock('2027-01-11T23:59');
  const services = createFakeServices({clock});
  store = createStore(services);
  renderHook(useTodayRefresh, {
    wrapper: ({children}) => (
      <ServicesContext value={services}>
        <Provider store={store}>{children}</Provider>
      </ServicesContext>
    ),
  });
});

afterEach(() => jest.useRealTimers());

test('today changes at each midnight', () => {
  advanceTime(MINUTE);
  expect(getToday()).toBe('2027-01-12');

  advanceTime(DAY);
  expect(getToday()).toBe('2027-01-13');
});

test('today changes on resume, when no timer has run', () => {
  const [, notifyAppState] = jest.mocked(AppState.addEventListener).mock
    .lastCall;
  clock.setTime('2027-01-20T08:00');

  notifyAppState('active');

  expect(getToday()).toBe('2027-01-20');
});
