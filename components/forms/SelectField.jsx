import { ChoiceField } from './ChoiceField.jsx';
import { PickerField } from './PickerField.jsx';

/** Selects one of `options`, which is `[{ value, label }]`, in a sheet. */
export function SelectField({ options, value, onChange, ...fieldProps }) {
  return (
    <PickerField valueLabel={options.find((option) => option.value === value)?.label} {...fieldProps}>
      {(closeSheet) => (
        <ChoiceField
          options={options}
          value={value}
          onChange={(selectedValue) => {
            onChange(selectedValue);
            closeSheet();
          }}
        />
      )}
    </PickerField>
  );
}
