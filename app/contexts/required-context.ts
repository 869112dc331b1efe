import { type Context, useContext } from 'react';

export function useRequiredContext<Value>(context: Context<Value | null>, provider: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`This component must be inside <${provider}>.`);
  return value;
}
