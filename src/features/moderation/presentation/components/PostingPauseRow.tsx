import CirclePause from 'lucide-react-native/icons/circle-pause';

import { SwitchRow } from '@/components/SwitchRow';

import { useUpdateModerationSettings } from '../hooks/useModerationActions';

export function PostingPauseRow({ isPaused }: { isPaused: boolean }) {
  const update = useUpdateModerationSettings();
  return (
    <SwitchRow
      icon={CirclePause}
      tone="warning"
      title="Pause new accounts"
      subtitle="Accounts under a day old can read, but not post or message"
      value={isPaused}
      isDisabled={update.isPending}
      onChange={(isNewAccountPostingPaused) => update.mutate({ isNewAccountPostingPaused })}
    />
  );
}
