import type { Church } from '@emmaus/contracts/curated/collections';
import { DENOMINATION_LABELS } from '@emmaus/contracts/denomination';
import { useMemo } from 'react';

import { ChipRow } from '@/components/ChipRow';
import { SelectChip } from '@/components/SelectChip';
import { getRegionName } from '@/features/map/domain/regionNames';

import { WELCOME_OPTIONS } from '../../domain/church';
import { listFacetOptions, type DirectoryFilters } from '../../domain/directory';

interface DirectoryFilterChipsProps {
  churches: Church[];
  filters: DirectoryFilters;
  onChange: (changes: Partial<DirectoryFilters>) => void;
}

export function DirectoryFilterChips({ churches, filters, onChange }: DirectoryFilterChipsProps) {
  const { countryCode } = filters;
  const options = useMemo(() => {
    const countryChurches = churches.filter(
      (church) => !countryCode || church.countryCode === countryCode,
    );
    return {
      countries: listFacetOptions(churches, 'countryCode', getRegionName),
      regions: listFacetOptions(countryChurches, 'region', (region) => region),
      denominations: listFacetOptions(
        churches,
        'denomination',
        (value) => DENOMINATION_LABELS[value],
      ),
    };
  }, [churches, countryCode]);

  return (
    <ChipRow>
      <SelectChip
        label="Country"
        allLabel="All countries"
        options={options.countries}
        value={countryCode}
        onChange={(value) => onChange({ countryCode: value, region: null })}
      />
      <SelectChip
        label="State or region"
        allLabel="All states and regions"
        options={options.regions}
        value={filters.region}
        onChange={(region) => onChange({ region })}
      />
      <SelectChip
        label="Denomination"
        allLabel="All denominations"
        options={options.denominations}
        value={filters.denomination}
        onChange={(denomination) => onChange({ denomination })}
      />
      <SelectChip
        label="Welcome"
        allLabel="Affirming or friendly"
        options={WELCOME_OPTIONS}
        value={filters.welcome}
        onChange={(welcome) => onChange({ welcome })}
      />
    </ChipRow>
  );
}
