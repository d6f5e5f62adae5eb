export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

/** The props of a control that chooses one of several options. */
export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}
