/** Returns values with value added or removed, sorted so that equal selections compare equal. */
export function toggleValue<Value extends string>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value].sort();
}
