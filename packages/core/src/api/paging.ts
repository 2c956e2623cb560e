import * as v from 'valibot';
import { QueryFlag, text } from './fields';

const DEFAULT_PAGE_SIZE = 100;
export const MAX_PAGE_SIZE = 5000;

/** Spread into a list route's query. */
export const pageQuery = {
  cursor: v.optional(v.pipe(v.string(), v.maxLength(2000))),
  limit: v.optional(
    v.pipe(
      v.union([v.number(), v.string()]),
      v.transform(Number),
      v.integer(),
      v.minValue(1),
      v.maxValue(MAX_PAGE_SIZE),
    ),
    DEFAULT_PAGE_SIZE,
  ),
};

export interface PageRequest {
  cursor?: string | undefined;
  limit: number;
}

/** The query of a list of named records that can be deactivated. */
export const namedListQuery = {
  ...pageQuery,
  search: v.optional(text(200)),
  active: v.optional(QueryFlag),
};

export interface NamedListRequest extends PageRequest {
  search?: string | undefined;
  active?: boolean | undefined;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(
  item: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Page<Item>> {
  return v.object({ items: v.array(item), nextCursor: v.nullable(v.string()) });
}
