import type { CuratedCollection, CuratedRow } from '@emmaus/contracts/curated/collections';
import { joinIds } from '@emmaus/contracts/document';

import churches from './churches.json';
import contentItems from './content-items.json';
import helplines from './helplines.json';
import initiatives from './initiatives.json';
import meetupGroups from './meetup-groups.json';

type LaunchContent = { [Collection in CuratedCollection]: CuratedRow<Collection>[] };

// A JSON import widens enums to string. A unit test validates every row against its schema, so
// that the app does not have to at each start.
export const LAUNCH_CONTENT = {
  contentItems,
  churches,
  meetupGroups: meetupGroups.map((group) => ({ nextMeetingAt: null, ...group })),
  initiatives: initiatives.initiatives,
  initiativeStatuses: initiatives.statuses.map((status) => ({
    id: joinIds(status.initiativeId, status.regionCode),
    note: null,
    ...status,
  })),
  helplines,
} as LaunchContent;
