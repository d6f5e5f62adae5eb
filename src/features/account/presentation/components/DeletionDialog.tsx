import { useForm } from 'react-hook-form';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { FormTextField } from '@/components/FormFields';
import { createFormResolver } from '@/core/presentation/createFormResolver';

import { CONFIRMATION_WORD, deletionConfirmationSchema } from '../../domain/deletionConfirmation';

interface DeletionDialogProps {
  isOpen: boolean;
  isBusy: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeletionDialog({ onConfirm, ...dialogProps }: DeletionDialogProps) {
  const { control, handleSubmit, reset } = useForm({
    resolver: createFormResolver(deletionConfirmationSchema),
    defaultValues: { word: '' },
  });
  return (
    <ConfirmDialog
      {...dialogProps}
      title="Delete your account?"
      message="Your profile and posts will be erased. This can’t be undone."
      confirmLabel="Delete forever"
      cancelLabel="Keep my account"
      onConfirm={handleSubmit(() => onConfirm())}
      onClosed={() => reset()}
    >
      <FormTextField
        control={control}
        name="word"
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </ConfirmDialog>
  );
}
