import type { CuratedCollection, CuratedRow } from '@emmaus/contracts/curated/collections';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { MissingItemScreen } from '@/core/presentation/components/MissingItemScreen';
import { useCuratedRows } from '@/features/content/presentation/hooks/useCuratedRows';

import { EditorGate } from './EditorGate';
import { CONTENT_TYPES, getStatusTypeId } from '../contentTypes';
import type { ContentType } from '../contentTypes/contentType.types';
import { createStatusType } from '../contentTypes/initiativeTypes';

export interface ContentListing {
  typeId: string;
  contentType: ContentType;
  rows: CuratedRow<CuratedCollection>[];
}

/** Resolves the route's `typeId`, and passes an editor the rows of that type from the local store. */
export function ContentTypeGate({
  children,
}: {
  children: (listing: ContentListing) => ReactNode;
}) {
  const { typeId } = useLocalSearchParams<{ typeId: string }>();
  const initiatives = useCuratedRows('initiatives');
  const contentType = useMemo((): ContentType | undefined => {
    const initiative = initiatives?.find(({ id }) => getStatusTypeId(id) === typeId);
    return initiative ? createStatusType(initiative) : CONTENT_TYPES.get(typeId);
  }, [initiatives, typeId]);

  const collectionRows = useCuratedRows(contentType?.collection ?? 'initiatives');
  const rows = useMemo(
    () => collectionRows && contentType?.selectRows(collectionRows),
    [collectionRows, contentType],
  );

  return (
    <EditorGate title="Content">
      {contentType && rows ? (
        children({ typeId, contentType, rows })
      ) : (
        <MissingItemScreen title="Content" isLoading={!collectionRows} />
      )}
    </EditorGate>
  );
}
