import { READING_SECTIONS, RESOURCE_SECTIONS } from '@emmaus/contracts/curated/contentItem';

import { churchType } from './churchType';
import type { ContentType } from './contentType.types';
import { groupType } from './groupType';
import { helplineType } from './helplineType';
import { initiativeType } from './initiativeTypes';
import { createSectionType } from './sectionTypes';

/** By the `typeId` of their routes, in the order of the console. */
export const CONTENT_TYPES = new Map<string, ContentType>([
  ['churches', churchType],
  ['groups', groupType],
  ['helplines', helplineType],
  ['initiatives', initiativeType],
  ...[...READING_SECTIONS, ...RESOURCE_SECTIONS].map(
    (section) => [section, createSectionType(section)] as const,
  ),
]);

export function getStatusTypeId(initiativeId: string): string {
  return `statuses-${initiativeId}`;
}
