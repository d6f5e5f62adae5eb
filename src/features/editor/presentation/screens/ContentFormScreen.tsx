import type { CuratedCollection, CuratedRow } from '@emmaus/contracts/curated/collections';
import { router, useLocalSearchParams } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Note } from '@/components/Note';
import { MissingItemScreen } from '@/core/presentation/components/MissingItemScreen';

import { ContentForm } from '../components/ContentForm';
import { ContentTypeGate, type ContentListing } from '../components/ContentTypeGate';
import { getStatusTypeId } from '../contentTypes';
import { useContentEditing } from '../hooks/useContentEditing';

/** Edits the item named by the `itemId` parameter, or creates one without it. */
export function ContentFormScreen() {
  return <ContentTypeGate>{(listing) => <ItemLoader listing={listing} />}</ContentTypeGate>;
}

function ItemLoader({ listing }: { listing: ContentListing }) {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  // A sync must change neither the open form nor the revision that it started from.
  const [initialRow] = useState(() => listing.rows.find(({ id }) => id === itemId) ?? null);
  if (itemId && !initialRow)
    return <MissingItemScreen title={listing.contentType.title} isLoading={false} />;
  return <ItemForm listing={listing} initialRow={initialRow} />;
}

interface ItemFormProps {
  listing: ContentListing;
  initialRow: CuratedRow<CuratedCollection> | null;
}

function ItemForm({ listing, initialRow }: ItemFormProps) {
  const { contentType, rows } = listing;
  const { collection, itemName, deletionWarning = '' } = contentType;
  const { save, deletion, hasConflict } = useContentEditing(listing, initialRow);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const rowTitle = initialRow ? contentType.describeRow(initialRow).title : undefined;

  return (
    <ContentForm
      title={`${initialRow ? 'Edit' : 'New'} ${itemName}`}
      subtitle={rowTitle}
      actions={
        initialRow && (
          <IconButton
            icon={Trash}
            label={`Delete ${itemName}`}
            color="error"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
      collection={collection}
      fields={contentType.getFields(rows, initialRow)}
      initialValues={initialRow ?? contentType.getDefaults?.(rows) ?? {}}
      isFinished={save.isSuccess || deletion.isSuccess}
      renderFooter={(createSubmitHandler) => (
        <>
          {hasConflict && (
            <Note icon={TriangleAlert} iconColor="warning">
              Another editor saved a newer version. Go back to see it, or replace it with yours.
            </Note>
          )}
          <Button
            label={hasConflict ? 'Replace their version' : 'Save'}
            isBusy={save.isPending}
            onPress={createSubmitHandler(save.mutate)}
          />
        </>
      )}
    >
      {initialRow && collection === 'initiatives' && (
        <ListGroup>
          <ListRow
            icon={MapIcon}
            tone="success"
            title="Status by region"
            subtitle="What colors the map"
            onPress={() => router.push(`/editor/content/${getStatusTypeId(initialRow.id)}`)}
          />
        </ListGroup>
      )}
      {initialRow && (
        <ConfirmDialog
          title={`Delete this ${itemName}?`}
          message={`“${rowTitle}” will be removed for everyone, and this can’t be undone. ${deletionWarning}`}
          confirmLabel="Delete"
          isOpen={isConfirmingDeletion}
          isBusy={deletion.isPending}
          onConfirm={() =>
            deletion.mutate(initialRow.id, { onSettled: () => setIsConfirmingDeletion(false) })
          }
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </ContentForm>
  );
}
