import { Router, type Request, type Response } from 'express';

import { runMemberTransaction, type RequestContext } from '../database/transactions.js';
import type { Dependencies } from '../dependencies.js';
import { assertAccess } from './access.js';
import type { FileResponse, MemberRoute, PublicRoute, Route } from './defineRoute.js';
import { readInput } from './requestInput.js';

/** Set when the token's role or chapter differs from the database's, so that the app refreshes the token. */
export const STALE_CLAIMS_HEADER = 'X-Stale-Claims';

export function createRouter(routes: Route[], dependencies: Dependencies): Router {
  const router = Router();
  // Literal paths go first, so that /members/me is not matched as /members/{id}.
  const countParameters = (route: Route): number => route.path.split('{').length;
  for (const route of routes.toSorted((first, second) => countParameters(first) - countParameters(second))) {
    router[route.method](route.path.replace(/\{(\w+)\}/g, ':$1'), async (request, response) => {
      response.set('Cache-Control', 'no-store');
      const result =
        route.access === 'public'
          ? await runPublicRoute(route, dependencies, request, response)
          : await runMemberRoute(route, dependencies, request, response);
      sendResult(route, response, result);
    });
  }
  return router;
}

async function runPublicRoute(
  route: PublicRoute,
  dependencies: Dependencies,
  request: Request,
  response: Response,
): Promise<unknown> {
  const input = await readInput(route, request, response);
  return route.handler({ ...input, dependencies, ipAddress: request.ip ?? '' });
}

async function runMemberRoute(
  route: MemberRoute,
  dependencies: Dependencies,
  request: Request,
  response: Response,
): Promise<unknown> {
  const token = request.get('Authorization')?.replace(/^Bearer /i, '') ?? '';
  const claims = dependencies.tokenSigner.verifyAccessToken(token);

  const runAuthorized = (callback: (context: RequestContext) => Promise<unknown>): Promise<unknown> =>
    runMemberTransaction(dependencies.pool, claims.memberId, (context) => {
      const { role, chapterId } = context.caller;
      if (role !== claims.role || chapterId !== claims.chapterId) response.set(STALE_CLAIMS_HEADER, 'true');
      assertAccess(context.caller, route.access);
      return callback(context);
    });
  const checkAccess = () => runAuthorized(() => Promise.resolve());

  if (route.upload) await checkAccess();
  // The body is read before the transaction opens, so a slow client holds no database connection.
  // A 403 still takes precedence over an input error.
  const input = await readInput(route, request, response).catch(async (error: unknown) => {
    await checkAccess();
    throw error;
  });
  return runAuthorized((context) => route.handler({ ...input, dependencies, context }));
}

function sendResult(route: Route, response: Response, result: unknown): void {
  if (route.responseContentType) {
    const { content, fileName, headers = {} } = result as FileResponse;
    if (fileName) response.attachment(fileName);
    response.set(headers).type(route.responseContentType).send(content);
  } else if (route.response) {
    response.status(route.status ?? 200).json(result);
  } else {
    response.status(204).end();
  }
}
