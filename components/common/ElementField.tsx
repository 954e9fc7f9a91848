import { useState, type ReactElement } from 'react';

import { getElement } from '../../src/utils/tables/elements';
import { ElementPicker, type ElementPickerProps } from './ElementPicker';
import { PickerField } from './SelectField';

interface ElementFieldProps extends Pick<ElementPickerProps, 'recentSymbols'> {
  readonly label?: string;
  readonly symbol: string;
  readonly onChange: (symbol: string) => void;
  /** Shows the symbol without the name. */
  readonly isCompact?: boolean;
}

export function ElementField({
  label = 'Element',
  symbol,
  onChange,
  recentSymbols,
  isCompact,
}: ElementFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        valueText={isCompact ? symbol : `${symbol} · ${getElement(symbol).name}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ElementPicker
          selectedSymbol={symbol}
          recentSymbols={recentSymbols}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
