import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

/** Returns the same object for as long as `value` stays deeply equal to it. */
export function useStableValue<Value>(value: Value): Value {
  const [previous, setPrevious] = useState(value);
  const current = replaceEqualDeep(previous, value);
  if (current !== previous) setPrevious(current);
  return current;
}
