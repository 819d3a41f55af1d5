import { type Context, useContext } from 'react';

/** Reads a context that has no meaningful default value. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`Context is null: no ancestor is providerName=${providerName}`);
  }

  return value;
}
