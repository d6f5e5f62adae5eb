import { addresseeSchema } from '@emmaus/contracts/wall';
import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { Screen } from '@/components/screen/Screen';
import { useStoredValue } from '@/core/presentation/hooks/useStoredValue';
import { MemberGate } from '@/features/auth/presentation/components/MemberGate';

import { storedPostDraft } from '../../data/wall.storage';
import { applyPrefill } from '../../domain/drafts';
import { NEW_POST_TITLE, PostComposer } from '../components/PostComposer';
import { WALL_INVITATION } from '../wallOptions';

/** Above the limit of a post, so that a long passage arrives whole and can be shortened. */
const PREFILL_MAX_LENGTH = 20_000;

const prefillSchema = z.object({
  text: z.string().max(PREFILL_MAX_LENGTH).optional().catch(undefined),
  addressee: addresseeSchema.optional().catch(undefined),
});

export function NewPostScreen() {
  return (
    <MemberGate title={NEW_POST_TITLE} invitation={WALL_INVITATION}>
      <DraftLoader />
    </MemberGate>
  );
}

function DraftLoader() {
  const prefill = prefillSchema.parse(useLocalSearchParams());
  const { value: draft, isLoaded } = useStoredValue(storedPostDraft);
  if (!isLoaded) return <Screen title={NEW_POST_TITLE}>{null}</Screen>;
  return <PostComposer initialContent={applyPrefill(draft.content, prefill)} />;
}
