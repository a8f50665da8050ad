import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { OptionSheet, type Option } from '../sheets/OptionSheet';
import { PickerField, type PickerBaseProps } from './PickerField';

interface OptionFieldProps<Value> extends PickerBaseProps {
  options: Option<Value>[];
  selectedValues: Value[];
  isMultiple?: boolean;
  onSelect: (value: Value) => void;
}

function OptionField<Value>({
  options,
  selectedValues,
  isMultiple,
  onSelect,
  ...pickerProps
}: OptionFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOptions = options.filter(option => selectedValues.includes(option.value));
  return (
    <>
      <PickerField
        {...pickerProps}
        hasChevron
        valueText={selectedOptions.map(option => option.label).join(', ')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={pickerProps.label}
          options={options}
          selectedValues={selectedValues}
          isMultiple={isMultiple}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface SelectFieldProps<Value, Selection> extends PickerBaseProps {
  options: Option<Value>[];
  value: Selection;
  onChange: (value: Selection) => void;
}

export function SelectField<Value>({
  value,
  onChange,
  ...props
}: SelectFieldProps<Value, Value>): ReactElement {
  return <OptionField {...props} selectedValues={[value]} onSelect={onChange} />;
}

export function MultiSelectField<Value>({
  value,
  onChange,
  ...props
}: SelectFieldProps<Value, Value[]>): ReactElement {
  return (
    <OptionField
      {...props}
      isMultiple
      selectedValues={value}
      onSelect={toggledValue => onChange(xor(value, [toggledValue]))}
    />
  );
}
