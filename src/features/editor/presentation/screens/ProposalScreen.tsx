import type { CuratedFields } from '@emmaus/contracts/curated/collections';
import type { ReviewRequest } from '@emmaus/contracts/curated/editing';
import { idSchema } from '@emmaus/contracts/document';
import type { GroupProposal } from '@emmaus/contracts/groupProposal';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Save from 'lucide-react-native/icons/save';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { showToast } from '@/components/Toast';
import { isolateText } from '@/core/domain/displayText';
import { MissingItemScreen } from '@/core/presentation/components/MissingItemScreen';
import { QueryFallback } from '@/core/presentation/components/QueryFallback';
import { useLiveQuery } from '@/core/presentation/hooks/useLiveQuery';
import { useCuratedRefresh } from '@/features/content/presentation/hooks/useCuratedSync';
import { useMemberName } from '@/features/members/presentation/hooks/useProfile';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme';

import {
  createProposalSource,
  editorKeys,
  reviewGroupProposal,
} from '../../data/editor.repository';
import { ContentForm } from '../components/ContentForm';
import { EditorGate } from '../components/EditorGate';
import { RejectionDialog } from '../components/RejectionDialog';
import type { FormValues } from '../contentTypes/contentType.types';
import { GROUP_FIELDS } from '../contentTypes/groupType';

const TITLE = 'Review group';

const SUCCESS_MESSAGES = {
  proposed: 'Saved. The group is still hidden.',
  approved: 'Approved. The group is now listed.',
  rejected: 'Rejected.',
};

export function ProposalScreen() {
  return (
    <EditorGate title={TITLE}>
      <ProposalLoader />
    </EditorGate>
  );
}

function ProposalLoader() {
  const { backend } = useServices();
  const proposalId = idSchema.safeParse(useLocalSearchParams().proposalId).data;
  const {
    data: proposal,
    error,
    isOffline,
    retry,
  } = useLiveQuery(proposalId ? createProposalSource(backend, proposalId) : null);

  if (proposal) return <ProposalForm proposal={proposal} />;
  if (!proposalId || proposal === null)
    return <MissingItemScreen title={TITLE} isLoading={false} />;
  return (
    <Screen title={TITLE}>
      <ScreenScrollView>
        <QueryFallback error={error} isOffline={isOffline} onRetry={retry} />
      </ScreenScrollView>
    </Screen>
  );
}

function ProposalForm({ proposal }: { proposal: GroupProposal }) {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const refreshGroups = useCuratedRefresh('meetupGroups');
  const proposerName = useMemberName(proposal.proposerId);
  const [isRejecting, setIsRejecting] = useState(false);

  const review = useMutation({
    mutationFn: (request: ReviewRequest) => reviewGroupProposal(backend, request),
    onSuccess(_result, { state }) {
      setIsRejecting(false);
      showToast(SUCCESS_MESSAGES[state]);
      void queryClient.invalidateQueries({ queryKey: editorKeys.openProposalCount });
      if (state === 'approved') void refreshGroups();
    },
  });

  function submitFields(state: 'proposed' | 'approved', fields: FormValues) {
    review.mutate({
      proposalId: proposal.id,
      state,
      fields: fields as CuratedFields<'meetupGroups'>,
    });
  }

  const isDecidedElsewhere =
    proposal.state !== 'proposed' && !review.isPending && !review.isSuccess;
  return (
    <ContentForm
      title={TITLE}
      subtitle={`Proposed by ${isolateText(proposerName)}`}
      collection="meetupGroups"
      fields={GROUP_FIELDS}
      initialValues={proposal}
      isFinished={review.isSuccess}
      renderFooter={(createSubmitHandler) => (
        <View style={styles.decisions}>
          <IconButton
            icon={Save}
            label="Save and decide later"
            isDisabled={review.isPending}
            onPress={createSubmitHandler((fields) => submitFields('proposed', fields))}
          />
          <Button
            label="Reject"
            variant="destructive"
            onPress={() => setIsRejecting(true)}
            style={styles.decision}
          />
          <Button
            label="Approve"
            isBusy={review.isPending}
            onPress={createSubmitHandler((fields) => submitFields('approved', fields))}
            style={styles.decision}
          />
        </View>
      )}
    >
      {isDecidedElsewhere && (
        <Banner
          icon={Info}
          tone="warning"
          message={`This group has already been ${proposal.state}.`}
        />
      )}
      <RejectionDialog
        isOpen={isRejecting}
        isBusy={review.isPending}
        onClose={() => setIsRejecting(false)}
        onReject={(reason) => review.mutate({ proposalId: proposal.id, state: 'rejected', reason })}
      />
    </ContentForm>
  );
}

const styles = StyleSheet.create({
  decisions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  decision: { flexGrow: 1 },
});
