import {createFakeServices} from '@dev/fakes/createFakeServices';
import {openTestStore} from '@dev/testing/openTestStore';
import {buildConsumption} from '@dev/testing/recordBuilders';
import {setTimeZone} from '@dev/testing/setTimeZone';
import {parseIsoDate} from '@domain/calendar';
import {selectEntries} from './householdSelectors';
import {refreshToday} from './todayThunks';

test('entries move to their new local day when the time zone changes', async () => {
  const consumption = buildConsumption(0, {at: '2027-01-10T01:00:00.000Z'});
  const store = await openTestStore([consumption], createFakeServices());

  setTimeZone('America/New_York');
  store.dispatch(refreshToday());

  expect(selectEntries(store.getState())[0].day).toBe(
    parseIsoDate('2027-01-09'),
  );
});
