import type { Position } from '@emmaus/contracts/geo';

import { findCountryCodes } from '@/features/map/data/countryLookup';
import type { DatabaseService } from '@/services/database/database.types';

import { isRestrictedCountry } from '../domain/restrictedCountries';

/** Whether `position` must stay on the phone. Rejects if its country cannot be looked up. */
export async function isRestrictedPosition(
  database: DatabaseService,
  position: Position,
): Promise<boolean> {
  return (await findCountryCodes(database, position)).some(isRestrictedCountry);
}
