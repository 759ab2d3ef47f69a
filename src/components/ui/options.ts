export interface Option<Value extends string> {
  value: Value;
  label: string;
}

export function createOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}

export function getOptionLabel<Value extends string>(
  options: readonly Option<Value>[],
  value: Value,
): string {
  return options.find((option) => option.value === value)?.label ?? value;
}
