/** One choice of a tab strip, chip group, dropdown or picker. */
export interface Option<Value> {
  value: Value;
  label: string;
}
