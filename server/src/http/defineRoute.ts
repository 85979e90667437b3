import type { z } from 'zod';

import type { RequestContext } from '../database/transactions.js';
import type { Dependencies } from '../dependencies.js';
import type { Access } from './access.js';

export interface UploadedFile {
  name: string;
  content: Buffer;
}

export interface UploadLimit {
  maxBytes: number;
  tooLargeMessage: string;
}

/** What the handler of a route with `responseContentType` returns. */
export interface FileResponse {
  content: Buffer | string;
  /** Sent as an attachment under this name. */
  fileName?: string;
  headers?: Record<string, string>;
}

interface RouteOperation<Params, Query, Body, Response> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI form, such as `/referrals/{id}`. */
  path: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Makes the body a multipart `file`; set `body` to `uploadedFileSchema`. */
  upload?: UploadLimit;
  /** Types the handler's result and documents it. Without one the route answers 204. */
  response?: z.ZodType<Response>;
  /** Makes the response a file; set `response` to `fileResponseSchema`. */
  responseContentType?: string;
  status?: 201;
}

interface RouteInput<Params, Query, Body> {
  dependencies: Dependencies;
  params: Params;
  query: Query;
  body: Body;
}

export interface MemberRoute<
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Response = unknown,
> extends RouteOperation<Params, Query, Body, Response> {
  access: Access;
  handler(input: RouteInput<Params, Query, Body> & { context: RequestContext }): Promise<NoInfer<Response>>;
}

export interface PublicRoute<
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Response = unknown,
> extends RouteOperation<Params, Query, Body, Response> {
  access: 'public';
  handler(input: RouteInput<Params, Query, Body> & { ipAddress: string }): Promise<NoInfer<Response>>;
}

export type Route = MemberRoute | PublicRoute;

/** Declares a route whose handler runs in one transaction with the caller's permissions. */
export function defineRoute<Params, Query, Body, Response = void>(
  route: MemberRoute<Params, Query, Body, Response>,
): Route {
  return route;
}

/** Declares a route that needs no token. Its handler opens its own transaction. */
export function definePublicRoute<Params, Query, Body, Response = void>(
  route: Omit<PublicRoute<Params, Query, Body, Response>, 'access'>,
): Route {
  return { ...route, access: 'public' };
}
