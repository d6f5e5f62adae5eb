import {
  REPORT_DETAILS_MAX_LENGTH,
  reportFormSchema,
  type ReportForm,
  type ReportReason,
  type ReportTarget,
} from '@emmaus/contracts/reports';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Checkbox';
import { FormTextField } from '@/components/FormFields';
import { Note } from '@/components/Note';
import { Sheet, type SheetProps } from '@/components/Sheet';
import { showToast } from '@/components/Toast';
import { createFormResolver } from '@/core/presentation/createFormResolver';
import { useBlockMember } from '@/features/members/presentation/hooks/useBlockMember';
import { useInlineName } from '@/features/members/presentation/hooks/useInlineName';
import { useServices } from '@/services/ServicesContext';

import { ReasonList } from './ReasonList';
import { createReport } from '../../data/report.repository';
import { TARGET_NOUNS } from '../../domain/reportLabels';

const detailsFormSchema = reportFormSchema.pick({ details: true });

interface ReportSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  target: ReportTarget;
  /** `null` is a deleted member. */
  authorId: string | null;
}

/** Keeps its input while closed. Give it a `key` that changes with the target. */
export function ReportSheet({ target, authorId, isOpen, onClose }: ReportSheetProps) {
  const { backend } = useServices();
  const authorName = useInlineName(authorId);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [shouldBlock, setShouldBlock] = useState(false);
  const { control, handleSubmit, reset } = useForm({
    resolver: createFormResolver(detailsFormSchema),
    defaultValues: { details: '' },
  });

  const block = useBlockMember('Reported and blocked. Thank you.');
  const submission = useMutation({
    mutationFn: (form: ReportForm) => createReport(backend, target, form),
    onSuccess() {
      // An open sheet resets after it has slid out, so that its content does not change on the way.
      if (isOpen) onClose();
      else resetForm();
      if (shouldBlock && authorId) block.mutate(authorId);
      else showToast('Thank you. An editor will look at this.');
    },
  });

  function resetForm() {
    submission.reset();
    reset();
    setReason(null);
    setShouldBlock(false);
  }

  function openHelplines() {
    onClose();
    router.push('/help');
  }

  // Above the keyboard of a small phone, only the field and its button fit.
  const isTyping = reason !== null && isKeyboardVisible;
  const noun = TARGET_NOUNS[target.targetType];
  return (
    <Sheet
      title={`Report ${noun}`}
      isOpen={isOpen}
      onClose={onClose}
      onClosed={() => submission.isSuccess && resetForm()}
    >
      {!isTyping && <ReasonList value={reason} onChange={setReason} />}
      {!isTyping && reason === 'danger' && (
        <Banner
          icon={Phone}
          tone="warning"
          message="Editors are volunteers and may not see this right away. In an emergency, call your local emergency number."
          action={{ label: 'See helplines', onPress: openHelplines }}
        />
      )}
      {reason && (
        <>
          <FormTextField
            control={control}
            name="details"
            label="Anything to add? (optional)"
            limit={REPORT_DETAILS_MAX_LENGTH}
            multiline
          />
          {authorId && (
            <Checkbox
              label={`Also block ${authorName}`}
              value={shouldBlock}
              onChange={setShouldBlock}
            />
          )}
          <Button
            label="Send report"
            isBusy={submission.isPending || submission.isSuccess}
            onPress={handleSubmit(({ details }) => submission.mutate({ reason, details }))}
          />
          <Note icon={ShieldCheck} iconColor="success">
            {`Editors get a copy of this ${target.targetType === 'user' ? 'profile' : noun} only. We don’t tell ${authorName} who reported it.`}
          </Note>
        </>
      )}
    </Sheet>
  );
}
