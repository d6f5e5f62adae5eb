import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { SheetProps } from '@/components/Sheet';
import { showErrorToast } from '@/core/presentation/showErrorToast';
import { useServices } from '@/services/ServicesContext';

export function NotificationsDeniedDialog({
  isOpen,
  onClose,
}: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { notifications } = useServices();
  return (
    <ConfirmDialog
      title="Notifications are turned off"
      message="Allow them in your phone’s settings to get reminders. A reminder never says what it is about."
      confirmLabel="Open settings"
      cancelLabel="Not now"
      isDestructive={false}
      isOpen={isOpen}
      onClose={onClose}
      onConfirm={() => {
        onClose();
        notifications.openSettings().catch(showErrorToast);
      }}
    />
  );
}
