import type { CuratedCollection, CuratedRow } from '@emmaus/contracts/curated/collections';
import type { SaveRequest } from '@emmaus/contracts/curated/editing';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { showToast } from '@/components/Toast';
import { getErrorCode } from '@/core/domain/AppError';
import { showErrorToast } from '@/core/presentation/showErrorToast';
import { useCuratedRefresh } from '@/features/content/presentation/hooks/useCuratedSync';
import { useServices } from '@/services/ServicesContext';

import { deleteCuratedItem, saveCuratedItem } from '../../data/editor.repository';
import type { ContentListing } from '../components/ContentTypeGate';
import type { FormValues } from '../contentTypes/contentType.types';

type Row = CuratedRow<CuratedCollection>;

/** `initialRow` is the row as it was when the form opened, or `null` for a new item. */
export function useContentEditing({ contentType, rows }: ContentListing, initialRow: Row | null) {
  const { backend } = useServices();
  const { collection } = contentType;
  const refreshRows = useCuratedRefresh(collection);
  const [randomId] = useState(() => randomUUID());
  const [hasConflict, setHasConflict] = useState(false);

  /** After a conflict has been shown, the next attempt replaces the other editor's version on purpose. */
  function getBaseRevision(id: string): number | null {
    const baseRow = hasConflict ? rows.find((row) => row.id === id) : initialRow;
    return baseRow ? (baseRow.revision ?? 0) : null;
  }

  async function handleError(error: unknown) {
    showErrorToast(error);
    if (getErrorCode(error) !== 'revision-conflict') return;
    await refreshRows();
    setHasConflict(true);
  }

  async function handleSuccess(message: string) {
    showToast(message);
    await refreshRows();
  }

  const save = useMutation({
    mutationFn(fields: FormValues) {
      const id = initialRow?.id ?? contentType.getId?.(fields) ?? randomId;
      // The form has validated `fields` with the schema of `collection`.
      return saveCuratedItem(backend, {
        collection,
        id,
        baseRevision: getBaseRevision(id),
        fields,
      } as SaveRequest);
    },
    onSuccess: () => handleSuccess('Saved.'),
    onError: handleError,
  });
  const deletion = useMutation({
    mutationFn: (id: string) =>
      deleteCuratedItem(backend, { collection, id, baseRevision: getBaseRevision(id) ?? 0 }),
    onSuccess: () => handleSuccess('Deleted.'),
    onError: handleError,
  });

  return { save, deletion, hasConflict };
}
