import { useState } from 'react';

import { Button } from './Button';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';
import { Sheet } from './Sheet';

export interface MenuItem extends Pick<
  SettingsRowProps,
  'label' | 'icon' | 'description' | 'isDestructive' | 'isDisabled'
> {
  onPress: () => void;
}

interface MenuSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  items: readonly MenuItem[];
}

/** Runs the selected item once the sheet has closed, so that the item can present system UI. */
export function MenuSheet({ isVisible, onClose, title, subtitle, items }: MenuSheetProps) {
  const [selectedItem, setSelectedItem] = useState<MenuItem | null>(null);

  function handleDismissed() {
    if (!selectedItem) return;
    setSelectedItem(null);
    onClose();
    selectedItem.onPress();
  }

  return (
    <Sheet
      isVisible={isVisible && !selectedItem}
      onClose={onClose}
      onDismissed={handleDismissed}
      title={title}
      subtitle={subtitle}
      footer={<Button variant="text" label="Cancel" onPress={onClose} />}
    >
      <SettingsGroup>
        {items.map((item) => (
          <SettingsRow
            key={item.label}
            {...item}
            trailing={null}
            onPress={() => setSelectedItem(item)}
          />
        ))}
      </SettingsGroup>
    </Sheet>
  );
}
