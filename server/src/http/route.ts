import type { Request } from 'express';
import type { z } from 'zod';
import type { AppContext } from '../context.ts';
import type { Caller } from '../modules/auth/auth.queries.ts';

/** `member` needs a token and a handle, `account` only a token, and `public` neither. */
type Access = 'member' | 'account' | 'public';

type RouteInput<Level extends Access, Params, Query, Body> = {
  params: Params;
  query: Query;
  body: Body;
  request: Request;
} & (Level extends 'public' ? Partial<Caller> : Caller);

/** A response body that SQL has already serialized. */
export class JsonText {
  constructor(private readonly json: string) {}

  toString(): string {
    return this.json;
  }
}

/** One operation. Its schemas give the validation, the handler's types and the OpenAPI entry. */
export interface Route<
  Level extends Access = Access,
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  operationId: string;
  summary: string;
  /** The first tag groups the operation. In the app, a mutation refetches the queries that share a tag. */
  tags: string[];
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI form, such as `/meets/{meetId}`. */
  path: string;
  access?: Level;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Documents a multipart body, which the handler reads from `request`. */
  multipartBody?: z.ZodType;
  /** Without a response schema the status is 204. */
  response?: z.ZodType<Result>;
  status?: 201 | 202;
  handle(
    input: RouteInput<Level, Params, Query, Body>,
    context: AppContext,
  ): Promise<NoInfer<Result> | JsonText>;
}

export function defineRoute<
  Level extends Access = 'member',
  Params = undefined,
  Query = undefined,
  Body = undefined,
  Result = void,
>(route: Route<Level, Params, Query, Body, Result>): Route {
  return route as Route;
}

export function getSuccessStatus(route: Route): number {
  return route.status ?? (route.response ? 200 : 204);
}
