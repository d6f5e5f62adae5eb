import { COUNTRY_OPTIONS } from '@/features/map/domain/regionNames';

import type { FieldDefinition } from './contentType.types';

export const NAME_FIELD: FieldDefinition = {
  kind: 'text',
  name: 'name',
  label: 'Name',
  format: 'name',
};
export const CITY_FIELD: FieldDefinition = {
  kind: 'text',
  name: 'city',
  label: 'City',
  format: 'name',
};
export const COUNTRY_FIELD: FieldDefinition = {
  kind: 'choice',
  name: 'countryCode',
  label: 'Country',
  options: COUNTRY_OPTIONS,
};
export const WEBSITE_FIELD: FieldDefinition = {
  kind: 'text',
  name: 'website',
  label: 'Website (optional)',
  format: 'url',
};
export const SOURCE_YEAR_FIELD: FieldDefinition = {
  kind: 'text',
  name: 'sourceYear',
  label: 'Year checked (optional)',
  hint: 'Readers see how recent this information is.',
  format: 'integer',
};
