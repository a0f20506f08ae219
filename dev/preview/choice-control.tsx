import type { ReactNode } from "react";

interface ChoiceControlProps<Value> {
  legend: string;
  valuesByLabel: Record<string, NoInfer<Value>>;
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function ChoiceControl<Value>({
  legend,
  valuesByLabel,
  selectedValue,
  onSelect,
}: ChoiceControlProps<Value>): ReactNode {
  return (
    <fieldset>
      <legend>{legend}</legend>
      {Object.entries(valuesByLabel).map(([label, value]) => (
        <button
          key={label}
          aria-pressed={value === selectedValue}
          onClick={() => onSelect(value)}
        >
          {label}
        </button>
      ))}
    </fieldset>
  );
}
