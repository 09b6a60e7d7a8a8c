export type HttpMethod = 'GET' | 'POST' | 'PATCH' | 'DELETE';

/** A method and a path. Each `:name` segment is filled from the input field `name`. */
export type HttpRoute = `${HttpMethod} /${string}`;

export function parseHttpRoute(route: HttpRoute) {
  const [method, path] = route.split(' ') as [HttpMethod, string];
  const pathFields = path
    .split('/')
    .filter(segment => segment.startsWith(':'))
    .map(segment => segment.slice(1));
  return {method, path, pathFields};
}
