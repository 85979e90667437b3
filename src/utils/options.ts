import type { Option } from '@/types/ui';

/** Turns a table of labels, or of objects with a label, into options in the table's order. */
export function toOptions<Value extends string>(table: Record<Value, string | Omit<Option, 'value'>>): Option<Value>[] {
  return (Object.keys(table) as Value[]).map((value) => {
    const entry: string | Omit<Option, 'value'> = table[value];
    return typeof entry === 'string' ? { value, label: entry } : { ...entry, value };
  });
}
