import { useRef } from 'react';

import type { IconComponent } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'title' | 'isOpen' | 'onClose'> {
  actions: SheetAction[];
}

/** A menu. The chosen action runs after the menu has closed, so it can open another sheet. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const chosenAction = useRef<SheetAction | null>(null);

  function runChosenAction() {
    chosenAction.current?.onPress();
    chosenAction.current = null;
  }

  return (
    <Sheet {...sheetProps} onClosed={runChosenAction}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? 'error' : 'secondary'}
            trailing={null}
            onPress={() => {
              chosenAction.current = action;
              sheetProps.onClose();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
