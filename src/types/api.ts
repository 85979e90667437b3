import type { operations } from './api.generated';

export type * from './api.generated';

/** The query parameters of an API operation. */
export type QueryOf<Operation extends keyof operations> = NonNullable<operations[Operation]['parameters']['query']>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
