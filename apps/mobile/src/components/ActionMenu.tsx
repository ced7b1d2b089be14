import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconColor, IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  title: string;
  /** A false entry is skipped, which allows `condition && action`. */
  actions: (MenuAction | false)[];
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  function selectAction(action: MenuAction) {
    onClose();
    action.onPress();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              icon={action.icon}
              isDestructive={action.isDestructive}
              trailing={null}
              onPress={() => selectAction(action)}
            />
          ))}
      </View>
    </Sheet>
  );
}

/** The "…" button and the ActionSheet that it opens. */
export function ActionMenu({
  label,
  color = 'textSecondary',
  ...sheetProps
}: Omit<ActionSheetProps, 'onClose'> & { label?: string; color?: IconColor }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={label ?? t('common.moreOptions')}
        color={color}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
