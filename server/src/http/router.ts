import { Router, type Request } from 'express';
import type { AppContext } from '../context.ts';
import type { Caller } from '../modules/auth/auth.queries.ts';
import { assertHandleClaimed, authenticateToken } from '../modules/auth/sessions.service.ts';
import { parseInput } from './errors.ts';
import { createRequestLimiter } from './rateLimit.ts';
import { getSuccessStatus, JsonText, type Route } from './route.ts';

export function createRouter(routes: Route[], context: AppContext): Router {
  const router = Router();
  const countRequest = createRequestLimiter();

  async function authorizeRequest(route: Route, request: Request): Promise<Caller | undefined> {
    if (route.access === 'public') {
      return undefined;
    }
    const caller = await authenticateToken(
      context,
      request.get('Authorization')?.replace(/^Bearer /i, ''),
    );
    await countRequest(caller.userId);
    if (route.access !== 'account') {
      assertHandleClaimed(caller);
    }
    return caller;
  }

  for (const route of routes) {
    const expressPath = route.path.replaceAll(/{(\w+)}/g, ':$1');
    router[route.method](expressPath, async (request, response) => {
      // The app corrects its edit times by the offset to this clock.
      response.set({
        'X-Server-Time': context.clock.now().toISOString(),
        'Cache-Control': 'no-store',
      });
      const input = {
        ...(await authorizeRequest(route, request)),
        params: route.params && parseInput(route.params, request.params),
        query: route.query && parseInput(route.query, request.query),
        body: route.body && parseInput(route.body, request.body ?? {}),
        request,
      };
      const result = await route.handle(input, context);
      response.status(getSuccessStatus(route));
      if (result instanceof JsonText) {
        response.type('json').end(result.toString());
      } else {
        response.json(result);
      }
    });
  }
  return router;
}
