import { CURATED_COLLECTIONS, CURATED_SCHEMAS } from '@emmaus/contracts/curated/collections';
import { compositeIdSchema } from '@emmaus/contracts/document';

import { LAUNCH_CONTENT } from '../launchContent';

describe.each(CURATED_COLLECTIONS)('%s', (collection) => {
  const rows = LAUNCH_CONTENT[collection];

  it('holds only rows that its schema accepts unchanged', () => {
    expect(
      rows.map((row) => ({
        id: compositeIdSchema.parse(row.id),
        ...CURATED_SCHEMAS[collection].parse(row),
      })),
    ).toEqual(rows);
  });

  it('has unique ids', () => {
    expect(new Set(rows.map(({ id }) => id)).size).toBe(rows.length);
  });
});
