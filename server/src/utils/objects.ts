/** Several times quicker than dropping the other fields with rest syntax, which matters for each row of a list. */
export function pickFields<Source, Key extends keyof Source>(source: Source, keys: readonly Key[]): Pick<Source, Key> {
  const result = {} as Pick<Source, Key>;
  for (const key of keys) result[key] = source[key];
  return result;
}
