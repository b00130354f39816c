import type { ReactElement } from 'react';
import { Icon, type IconName } from '../Icon';
import { ListGroup } from '../list/ListGroup';
import { ListRow } from '../list/ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  isHidden?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose(action: SheetAction | null): void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onDismiss={() => onClose(null)}>
      <ListGroup>
        {actions
          .filter(({ isHidden }) => !isHidden)
          .map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              titleColor={action.isDestructive ? 'danger' : 'text'}
              leading={
                <Icon name={action.icon} color={action.isDestructive ? 'danger' : 'primary'} />
              }
              trailing={null}
              onPress={() => onClose(action)}
            />
          ))}
      </ListGroup>
    </Sheet>
  );
}
