import {buildProfile, GARAGE, STANDARD_BAG} from '@dev/testing/recordBuilders';
import {createOnboardingRecords} from './onboarding';

const DEFAULT_NAMES = {bagType: 'Standard', location: 'Main storage'};
const NEW_HOUSEHOLD = {
  profile: buildProfile({onboardingDone: false}),
  bagTypes: [],
  locations: [],
};

test('skipped steps get defaults', () => {
  expect(
    createOnboardingRecords({settings: {}}, DEFAULT_NAMES, NEW_HOUSEHOLD),
  ).toMatchObject([
    {kind: 'bagType', name: 'Standard', weightKg: 15},
    {kind: 'location', name: 'Main storage'},
    {kind: 'profile', onboardingDone: true},
  ]);
});

test('two phones with different answers write the same ids', () => {
  const [firstIds, secondIds] = ['Garage', 'Shed'].map(name =>
    createOnboardingRecords(
      {location: {name}, settings: {}},
      DEFAULT_NAMES,
      NEW_HOUSEHOLD,
    ).map(draft => draft.id),
  );

  expect(firstIds).toEqual(secondIds);
  expect(firstIds).not.toContain(undefined);
});

test('skipping keeps the items that arrived from another phone', () => {
  const household = {
    ...NEW_HOUSEHOLD,
    bagTypes: [STANDARD_BAG],
    locations: [GARAGE],
  };

  expect(
    createOnboardingRecords({settings: {}}, DEFAULT_NAMES, household),
  ).toMatchObject([{kind: 'profile'}]);
});
