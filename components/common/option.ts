/** One of several things to choose from. */
export interface Option<Value> {
  value: Value;
  label: string;
}

/** `null` stands for "all" or "none". */
export type OptionValue = string | number | null;
