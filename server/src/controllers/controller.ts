import type { InputOf, Page, ReplyOf, RouteName, Routes, User } from '@live-topic-voting/contract';
import type { Request } from 'express';
import type { Readable } from 'node:stream';
import type { Context } from '~/lib/context';
import type { Viewer } from '~/services/accounts/member';

export interface Call<Name extends RouteName> {
  context: Context;
  /** Cleaned and checked by the route's schema. */
  input: InputOf<Name>;
  caller: Routes[Name]['access'] extends 'public' | 'guest' ? Viewer : User;
  request: Request;
}

type Reply<Name extends RouteName> = Routes[Name] extends { streamed: string }
  ? Readable | Promise<Readable>
  : ReplyOf<Name> extends undefined
    ? Promise<void>
    : Promise<ReplyOf<Name>>;

/** One function for each route of a table. The compiler refuses a missing one or a wrong reply. */
export type Controllers<Table> = {
  [Name in keyof Table & RouteName]: (call: Call<Name>) => Reply<Name>;
};

/** A list that is short enough to need no paging. */
export async function wholeList<Item>(items: Item[] | Promise<Item[]>): Promise<Page<Item>> {
  return { items: await items, nextCursor: null };
}
