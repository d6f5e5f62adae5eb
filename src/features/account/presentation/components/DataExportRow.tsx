import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { useServices } from '@/services/ServicesContext';

import { fetchAccountJson } from '../../data/accountData.repository';

/** Does not name the app, because others may see it wherever it is saved. */
const FILE_NAME = 'my-data.json';

export function DataExportRow() {
  const { backend, sharing } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const download = useMutation({ mutationFn: () => fetchAccountJson(backend) });
  const share = useMutation({
    mutationFn: (json: string) => sharing.shareJsonFile(FILE_NAME, json),
    onSuccess: () => setIsOpen(false),
  });

  // A callback of `mutate` does not run after a reset or an unmount, so neither cancelling nor
  // signing out is followed by a file.
  function exportData() {
    download.mutate(undefined, { onSuccess: (json) => share.mutate(json) });
  }

  function cancelExport() {
    download.reset();
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={Download}
        tone="info"
        title="Download my data"
        onPress={() => setIsOpen(true)}
      />
      <ConfirmDialog
        title="Download your data"
        message="You’ll get one file with your profile, posts, messages and memberships."
        confirmLabel="Create the file"
        isDestructive={false}
        isOpen={isOpen}
        isBusy={download.isPending || share.isPending}
        onConfirm={exportData}
        onClose={cancelExport}
      >
        <Banner
          icon={EyeOff}
          tone="warning"
          message="Anyone who finds the file can read it. Save it where only you will look."
        />
      </ConfirmDialog>
    </>
  );
}
