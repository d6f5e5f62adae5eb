import { z } from 'zod';

import { createOptionalTextSchema, createRequiredTextSchema } from '../text';
import { allowBlank, createIntegerSchema, secureUrlSchema, webUrlSchema } from './fields';

export const READING_SECTIONS = ['hope', 'prayer'] as const;
export const RESOURCE_SECTIONS = ['seek', 'families', 'listen', 'blogs', 'watch', 'music'] as const;
export const LINK_TYPES = [
  'article',
  'website',
  'book',
  'radio',
  'podcast',
  'video',
  'film',
  'song',
] as const;

export type ReadingSection = (typeof READING_SECTIONS)[number];
export type ResourceSection = (typeof RESOURCE_SECTIONS)[number];
export type ContentSection = ReadingSection | ResourceSection;
export type LinkType = (typeof LINK_TYPES)[number];

export function isReadingSection(section: ContentSection): section is ReadingSection {
  return section === 'hope' || section === 'prayer';
}

export const contentItemSchema = z
  .object({
    section: z.enum([...READING_SECTIONS, ...RESOURCE_SECTIONS]),
    title: createRequiredTextSchema({ maxLength: 120, emptyMessage: 'Enter a title.' }),
    body: createRequiredTextSchema({
      maxLength: 3000,
      isMultiline: true,
      emptyMessage: 'Enter the text.',
    }),
    source: createOptionalTextSchema({ maxLength: 200 }),
    context: createOptionalTextSchema({ maxLength: 500, isMultiline: true }),
    url: allowBlank(webUrlSchema),
    linkType: allowBlank(z.enum(LINK_TYPES)),
    // Release builds refuse cleartext media.
    audioUrl: allowBlank(secureUrlSchema),
    region: createOptionalTextSchema({ maxLength: 60 }),
    sortOrder: createIntegerSchema(0, 1_000_000),
  })
  .refine((item) => !isReadingSection(item.section) || item.source !== null, {
    path: ['source'],
    error: 'Say whose words these are.',
  })
  .refine((item) => isReadingSection(item.section) || item.url !== null, {
    path: ['url'],
    error: 'Enter the link.',
  });
