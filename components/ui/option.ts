export interface Option<Value> {
  value: Value
  label: string
  description?: string
}

/** The props of a control that selects one of several options. */
export interface SelectionProps<Value> {
  /** Names the group for screen readers. */
  label: string
  options: readonly Option<Value>[]
  value: Value | null
  onChange(value: Value): void
}

export function createOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }))
}
