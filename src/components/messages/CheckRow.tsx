import type { ReactNode } from 'react';
import { Column, Icon, PressableScale, Row } from '../ui';

interface CheckRowProps {
  isChecked: boolean;
  isDisabled?: boolean;
  onToggle(): void;
  /** A row that is not pressable itself. */
  children: ReactNode;
}

/** Makes a whole row a checkbox. */
export function CheckRow({ isChecked, isDisabled, onToggle, children }: CheckRowProps) {
  return (
    <PressableScale
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onToggle()}
    >
      <Row gap="sm">
        <Column flex>{children}</Column>
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isChecked && !isDisabled ? 'accent' : 'textMuted'}
        />
      </Row>
    </PressableScale>
  );
}
