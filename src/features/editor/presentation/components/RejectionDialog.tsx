import { REJECTION_REASON_MAX_LENGTH, rejectionSchema } from '@emmaus/contracts/curated/editing';
import { useForm } from 'react-hook-form';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { FormTextField } from '@/components/FormFields';
import { createFormResolver } from '@/core/presentation/createFormResolver';

interface RejectionDialogProps {
  isOpen: boolean;
  isBusy: boolean;
  onClose: () => void;
  onReject: (reason: string) => void;
}

export function RejectionDialog({ onReject, ...dialogProps }: RejectionDialogProps) {
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(rejectionSchema),
    defaultValues: { reason: '' },
  });
  return (
    <ConfirmDialog
      {...dialogProps}
      title="Reject this group?"
      message="It won’t be listed. The member who proposed it will read your reason."
      confirmLabel="Reject group"
      onConfirm={handleSubmit(({ reason }) => onReject(reason))}
    >
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        limit={REJECTION_REASON_MAX_LENGTH}
        multiline
      />
    </ConfirmDialog>
  );
}
