import type { ReactElement } from 'react';
import { IconButton } from '../common';

interface MoveButtonsProps {
  itemName: string;
  index: number;
  itemCount: number;
  onMove(targetIndex: number): void;
}

export function MoveButtons({ itemName, index, itemCount, onMove }: MoveButtonsProps): ReactElement {
  const buttonProps = { size: 20, color: 'textSecondary' } as const;
  return (
    <>
      <IconButton
        {...buttonProps}
        icon="arrow-up"
        label={`Move ${itemName} up`}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        {...buttonProps}
        icon="arrow-down"
        label={`Move ${itemName} down`}
        disabled={index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </>
  );
}
