import { reportReasonSchema, type ReportReason } from '@emmaus/contracts/reports';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';

import { REASON_LABELS } from '../../domain/reportLabels';
import { REASON_ICONS } from '../reasonIcons';

interface ReasonListProps {
  value: ReportReason | null;
  onChange: (reason: ReportReason | null) => void;
}

/** Collapses to the chosen reason, which leaves room for the rest of the form. */
export function ReasonList({ value, onChange }: ReasonListProps) {
  if (value) {
    return (
      <ListGroup>
        <ListRow
          icon={REASON_ICONS[value]}
          title={REASON_LABELS[value]}
          trailing={
            <Text variant="label" color="secondary">
              Change
            </Text>
          }
          onPress={() => onChange(null)}
        />
      </ListGroup>
    );
  }
  return (
    <>
      <Text color="textSecondary">What’s wrong? Only editors see this.</Text>
      <ListGroup>
        {reportReasonSchema.options.map((reason) => (
          <ListRow
            key={reason}
            icon={REASON_ICONS[reason]}
            title={REASON_LABELS[reason]}
            onPress={() => onChange(reason)}
          />
        ))}
      </ListGroup>
    </>
  );
}
