import type { Church } from '@emmaus/contracts/curated/collections';
import { computeDistanceKm, type Position } from '@emmaus/contracts/geo';

import { foldText } from '@/core/domain/search';
import { getRegionName } from '@/features/map/domain/regionNames';

const FACETS = ['countryCode', 'region', 'denomination', 'welcome'] as const;

type Facet = (typeof FACETS)[number];

export type DirectoryFilters = { query: string } & { [Name in Facet]: Church[Name] | null };

export const NO_FILTERS: DirectoryFilters = {
  query: '',
  countryCode: null,
  region: null,
  denomination: null,
  welcome: null,
};

export interface DirectoryEntry {
  church: Church;
  /** Starts with the name, so it is also the sort key. */
  searchText: string;
  distanceKm: number;
}

// On Android, Hermes calls into Java for every localeCompare.
function compareFoldedTexts(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

function createEntry(church: Church, origin: Position | null): DirectoryEntry {
  const text = `${church.name} ${church.city} ${church.region} ${getRegionName(church.countryCode)}`;
  return {
    church,
    searchText: foldText(text).replace(/\b(?:st|saint)\b/g, 'st saint'),
    distanceKm: origin ? computeDistanceKm(origin, church) : 0,
  };
}

/** Nearest to `origin` first, and otherwise by name. It does the work that a keystroke must not. */
export function buildDirectory(
  churches: readonly Church[],
  origin: Position | null,
): DirectoryEntry[] {
  return churches
    .map((church) => createEntry(church, origin))
    .sort(
      (first, second) =>
        first.distanceKm - second.distanceKm ||
        compareFoldedTexts(first.searchText, second.searchText),
    );
}

export function filterDirectory(directory: DirectoryEntry[], filters: DirectoryFilters): Church[] {
  const words = foldText(filters.query).split(' ');
  const activeFacets = FACETS.filter((facet) => filters[facet] !== null);
  return directory
    .filter(
      ({ church, searchText }) =>
        activeFacets.every((facet) => church[facet] === filters[facet]) &&
        words.every((word) => searchText.includes(word)),
    )
    .map(({ church }) => church);
}

/** One option for each value of `facet` that some church has, sorted by label. */
export function listFacetOptions<Name extends Facet>(
  churches: readonly Church[],
  facet: Name,
  getLabel: (value: Church[Name]) => string,
) {
  return [...new Set(churches.map((church) => church[facet]))]
    .map((value) => ({ value, label: getLabel(value) }))
    .sort((first, second) => compareFoldedTexts(foldText(first.label), foldText(second.label)));
}

/** The churches with the most ministries are first. */
export function selectFeaturedChurches(
  churches: readonly Church[],
  city: Church['isFeaturedCity'],
): Church[] {
  return churches
    .filter((church) => church.isFeaturedCity === city)
    .sort(
      (first, second) =>
        second.outreach.length - first.outreach.length ||
        compareFoldedTexts(foldText(first.name), foldText(second.name)),
    );
}
