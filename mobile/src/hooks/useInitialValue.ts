import { useState } from 'react';

/**
 * Return the first defined value. An edit form compares against the record that it opened with;
 * against a refetched one, it would silently undo a teammate's change.
 */
export function useInitialValue<Value extends object>(value: Value | undefined): Value | undefined {
  const [initialValue, setInitialValue] = useState(value);
  if (initialValue === undefined && value !== undefined) {
    setInitialValue(value);
  }
  return initialValue ?? value;
}
