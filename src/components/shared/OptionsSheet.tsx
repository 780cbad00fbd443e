import {useRef} from 'react';
import type {IconDefinition} from './Icon';
import ListRow from './ListRow';
import Sheet, {type SheetProps} from './Sheet';

export interface SheetOption {
  label: string;
  icon?: IconDefinition | string;
  /** When defined, the option is a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Called after the sheet is off screen, so it may present a picker or another sheet. */
  onSelect: () => void;
}

interface OptionsSheetProps extends Omit<SheetProps, 'isPadded' | 'onDismissed'> {
  options: readonly SheetOption[];
}

export default function OptionsSheet({
  options,
  children,
  ...sheetProps
}: OptionsSheetProps): React.JSX.Element {
  const pendingOption = useRef<SheetOption | null>(null);

  function handleDismissed(): void {
    const option = pendingOption.current;
    pendingOption.current = null;
    option?.onSelect();
  }

  return (
    <Sheet {...sheetProps} isPadded={false} onDismissed={handleDismissed}>
      {children}
      {options.map(option => (
        <ListRow
          key={option.label}
          title={option.label}
          icon={option.icon}
          isSelected={option.isSelected}
          isDestructive={option.isDestructive}
          isDisabled={option.isDisabled}
          hasChevron={false}
          onPress={() => {
            pendingOption.current = option;
            sheetProps.onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
