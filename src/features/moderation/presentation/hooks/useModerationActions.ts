import type {
  ModerationSettingsChange,
  ReportResolution,
  Suspension,
} from '@emmaus/contracts/moderation';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { showToast } from '@/components/Toast';
import { profileKeys } from '@/features/members/data/profile.repository';
import { useServices } from '@/services/ServicesContext';

import { updateModerationSettings } from '../../data/moderationSettings.repository';
import { reportKeys, resolveReport } from '../../data/reportQueue.repository';
import { reinstateMember, suspendMember } from '../../data/suspension.repository';

export function useResolveReport() {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (resolution: ReportResolution) => resolveReport(backend, resolution),
    onSuccess: (_result, { action }) => showToast(action === 'dismiss' ? 'Dismissed' : 'Removed'),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: reportKeys.openCount }),
  });
}

export function useSuspendMember(successMessage: string) {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (suspension: Suspension) => suspendMember(backend, suspension),
    onSuccess: () => showToast(successMessage),
    onSettled(_result, _error, { userId }) {
      void queryClient.invalidateQueries({ queryKey: reportKeys.openCount });
      void queryClient.invalidateQueries({ queryKey: profileKeys.detail(userId) });
    },
  });
}

export function useReinstateMember() {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId: string) => reinstateMember(backend, userId),
    onSuccess(_result, userId) {
      showToast('Member reinstated');
      void queryClient.invalidateQueries({ queryKey: profileKeys.detail(userId) });
    },
  });
}

export function useUpdateModerationSettings() {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (change: ModerationSettingsChange) => updateModerationSettings(backend, change),
  });
}
