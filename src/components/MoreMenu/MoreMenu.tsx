import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { ActionSheet, type SheetAction } from '../ActionSheet/ActionSheet';
import { IconButton } from '../IconButton/IconButton';

interface MoreMenuProps {
  /** The title of the row that the actions apply to. */
  title: string;
  actions: SheetAction[];
}

export function MoreMenu({ title, actions }: MoreMenuProps) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={EllipsisIcon}
        label={`More for ${title}`}
        variant="plain"
        color="textSecondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={title}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
