import type {Household} from './household';
import type {
  BagTypeFields,
  LocationFields,
  Profile,
  ProfileFields,
} from './records';
import type {RecordDraft} from './versions';

export const DEFAULT_BAG_WEIGHT_KG = 15;

// Ids are unique per user only. With fixed ones, two phones that onboard at once write the same two records.
const FIRST_BAG_TYPE_ID = '0b5e8f0c-6a51-4c3e-9d27-3f1a7c9b2e01';
const FIRST_LOCATION_ID = '0b5e8f0c-6a51-4c3e-9d27-3f1a7c9b2e02';

/** A skipped step has no answer. */
export interface OnboardingAnswers {
  bagType?: Pick<BagTypeFields, 'name' | 'weightKg'>;
  location?: Pick<LocationFields, 'name'>;
  settings: Partial<ProfileFields>;
}

/**
 * Returns the records that complete onboarding. They are saved in one write, so a restart finds all or none.
 * A skipped step gets a default, unless another phone's answer has arrived.
 */
export function createOnboardingRecords(
  {bagType, location, settings}: OnboardingAnswers,
  defaultNames: {bagType: string; location: string},
  household: Pick<Household, 'bagTypes' | 'locations'> & {profile: Profile},
): RecordDraft[] {
  const drafts: RecordDraft[] = [];
  if (bagType || household.bagTypes.length === 0) {
    drafts.push({
      kind: 'bagType',
      id: FIRST_BAG_TYPE_ID,
      name: bagType?.name ?? defaultNames.bagType,
      weightKg: bagType?.weightKg ?? DEFAULT_BAG_WEIGHT_KG,
      archived: false,
    });
  }
  if (location || household.locations.length === 0) {
    drafts.push({
      kind: 'location',
      id: FIRST_LOCATION_ID,
      name: location?.name ?? defaultNames.location,
      archived: false,
    });
  }
  return [...drafts, {...household.profile, ...settings, onboardingDone: true}];
}
