import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

interface SafetyActionsProps {
  onReport: () => void;
  onBlock: () => void;
}

export function SafetyActions({ onReport, onBlock }: SafetyActionsProps) {
  return (
    <ListGroup title="Your safety">
      <ListRow
        icon={Flag}
        tone="warning"
        title="Report"
        subtitle="Tell our editors in private"
        trailing={null}
        onPress={onReport}
      />
      <ListRow
        icon={Ban}
        tone="error"
        title="Block"
        subtitle="Stop seeing each other"
        trailing={null}
        onPress={onBlock}
      />
    </ListGroup>
  );
}
