import { parseDocument } from '@emmaus/contracts/document';
import type { QueryKey } from '@tanstack/react-query';
import {
  disableNetwork,
  enableNetwork,
  onSnapshot,
  type DocumentReference,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';

import type { Backend } from '@/services/backend';

import { toAppError } from './firebaseErrors';
import type { AppError } from '../domain/AppError';

export interface LiveObserver<Data> {
  /** Receives only what the server has confirmed. Offline, the SDK's cache would look empty. */
  onData(data: Data): void;
  onDisconnect(): void;
  onError(error: AppError): void;
}

/** A Firestore listener that has not started, and the cache key of its data. */
export interface LiveSource<Data> {
  queryKey: QueryKey;
  subscribe(observer: LiveObserver<Data>): () => void;
}

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** A row keeps its object identity until its document changes, so memoized rows do not re-render. */
export function createQuerySource<Row>(
  queryKey: QueryKey,
  query: Query,
  schema: z.ZodType<Row>,
): LiveSource<Row[]> {
  return {
    queryKey,
    subscribe(observer) {
      const rowsById = new Map<string, Row>();
      const reportError = (error: unknown) => observer.onError(toAppError(error));
      return onSnapshot(query, LISTEN_OPTIONS, {
        error: reportError,
        next(snapshot) {
          for (const change of snapshot.docChanges()) rowsById.delete(change.doc.id);
          if (snapshot.metadata.fromCache) return observer.onDisconnect();
          if (snapshot.metadata.hasPendingWrites) return;
          try {
            const rows = snapshot.docs.map((document) => {
              const row = rowsById.get(document.id) ?? parseDocument(schema, document);
              rowsById.set(document.id, row);
              return row;
            });
            observer.onData(rows);
          } catch (error) {
            reportError(error);
          }
        },
      });
    },
  };
}

/** Its data is `null` when the document does not exist. */
export function createDocumentSource<Row>(
  queryKey: QueryKey,
  reference: DocumentReference,
  schema: z.ZodType<Row>,
): LiveSource<Row | null> {
  return {
    queryKey,
    subscribe(observer) {
      const reportError = (error: unknown) => observer.onError(toAppError(error));
      return onSnapshot(reference, LISTEN_OPTIONS, {
        error: reportError,
        next(snapshot) {
          if (snapshot.metadata.fromCache) return observer.onDisconnect();
          if (snapshot.metadata.hasPendingWrites) return;
          try {
            observer.onData(snapshot.exists() ? parseDocument(schema, snapshot) : null);
          } catch (error) {
            reportError(error);
          }
        },
      });
    },
  };
}

/** Resets the SDK's reconnection backoff, which otherwise lasts up to 60 s. */
export async function reconnectFirestore({ firestore }: Backend): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
