import { requestEmulator } from './emulators';
import { PROJECT_ID, type Ports } from '../../dev/ports';
import indexConfig from '../../firestore.indexes.json';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

export interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

interface FieldOverride {
  collectionGroup: string;
  fieldPath: string;
  indexes: (Omit<IndexField, 'fieldPath'> & { queryScope: string })[];
}

interface UsageReport {
  reports?: { index: { name: string; queryScope: string; fields: IndexField[] } }[];
}

function describeIndex({ collectionGroup, queryScope, fields }: Index): string {
  const fieldDescriptions = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionGroup} (${queryScope}): ${fieldDescriptions.join(', ')}`;
}

/** The composite and collection-group indexes that queries have needed since the emulator started. */
export async function fetchUsedIndexes(ports: Ports): Promise<Index[]> {
  const path = `/emulator/v1/projects/${PROJECT_ID}:indexUsage?database=projects/${PROJECT_ID}/databases/(default)`;
  const { reports = [] }: UsageReport = await (await requestEmulator(ports.firestore, path)).json();
  return reports.map(({ index }) => ({
    ...index,
    collectionGroup: index.name.match(/collectionGroups\/([^/]+)/)?.[1] ?? index.name,
  }));
}

/** The emulator runs a query that lacks its index, and production rejects it. */
export function findMissingIndexes(
  usedIndexes: Index[],
  config: { indexes: Index[]; fieldOverrides: FieldOverride[] } = indexConfig,
): string[] {
  const singleFieldIndexes = config.fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes }) =>
      indexes.map(({ queryScope, ...mode }) => ({
        collectionGroup,
        queryScope,
        fields: [{ fieldPath, ...mode }],
      })),
  );
  const declaredIndexes = new Set([...config.indexes, ...singleFieldIndexes].map(describeIndex));
  return [...new Set(usedIndexes.map(describeIndex))].filter(
    (index) => !declaredIndexes.has(index),
  );
}
