import type { ErrorBody, ErrorCode, paths } from '../../../src/api/generated';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type JsonContent<Body> = { content: { 'application/json': Body } };

type RequestBody<Operation> = Operation extends { requestBody: JsonContent<infer Body> }
  ? Body
  : undefined;

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? Responses[keyof Responses & (200 | 201 | 202)] extends JsonContent<infer Body>
    ? Body
    : void
  : never;

interface FakeRequest<Body> {
  body: Body;
  pathParameters: Record<string, string | undefined>;
  query: URLSearchParams;
}

/** Returns the body of the route's success response, or a `Response` for any other outcome. */
type RouteHandler<Operation> = (
  request: FakeRequest<RequestBody<Operation>>,
) => ResponseBody<Operation> | Response | Promise<ResponseBody<Operation> | Response>;

interface Route {
  method: Method;
  path: string;
  pattern: RegExp;
  handler: (request: FakeRequest<never>) => unknown;
}

/** Routes requests to handlers whose paths and bodies are checked against the OpenAPI types. */
export class FakeRouter {
  private readonly routes: Route[] = [];
  private readonly history: { route: Route; request: FakeRequest<never> }[] = [];

  /** Adds a route. It takes precedence over the earlier ones. */
  setRoute<Path extends keyof paths, RouteMethod extends Method>(
    method: RouteMethod,
    path: Path,
    handler: RouteHandler<paths[Path][RouteMethod]>,
  ): void {
    const pattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ method, path, pattern, handler });
  }

  /** Returns the requests that the route has received, oldest first. */
  listRequests<Path extends keyof paths, RouteMethod extends Method>(
    method: RouteMethod,
    path: Path,
  ): FakeRequest<RequestBody<paths[Path][RouteMethod]>>[] {
    return this.history
      .filter(({ route }) => route.method === method && route.path === path)
      .map(({ request }) => request);
  }

  async handleRequest(httpRequest: Request): Promise<Response> {
    const { pathname, searchParams } = new URL(httpRequest.url);
    const route = this.routes.find(
      ({ method, pattern }) =>
        method === httpRequest.method.toLowerCase() && pattern.test(pathname),
    );
    if (route === undefined) {
      return createErrorResponse(404, 'not_found');
    }

    const bodyText = await httpRequest.text();
    const request: FakeRequest<never> = {
      // The typed client sent this body, so it has the type that the handler declares.
      body: (bodyText === '' ? undefined : JSON.parse(bodyText)) as never,
      pathParameters: { ...route.pattern.exec(pathname)?.groups },
      query: searchParams,
    };
    this.history.push({ route, request });

    const result = await route.handler(request);
    if (result instanceof Response) {
      return result;
    }
    return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
  }
}

export function createErrorResponse(
  status: number,
  code: ErrorCode,
  headers?: Record<string, string>,
): Response {
  const body: ErrorBody = { code, message: `Fake error with code ${code}`, fieldErrors: [] };
  return Response.json(body, { status, headers });
}
