import type {z} from 'zod';
import type {HttpRoute} from './httpRoute';
import type {RouteAccess} from './permissions';

interface EndpointBase<Input extends z.ZodObject> extends RouteAccess {
  name: string;
  route: HttpRoute;
  summary: string;
  /** Path fields plus the query (GET) or the body (other methods). */
  input: Input;
  /** Set when the request is multipart and carries a `file` part. */
  maxFileBytes?: number;
}

/** A route that answers with JSON. */
export interface JsonEndpoint<
  Input extends z.ZodObject = z.ZodObject,
  Output extends z.ZodType = z.ZodType,
> extends EndpointBase<Input> {
  output: Output;
}

/** A route that answers with a file. */
export interface FileEndpoint<Input extends z.ZodObject = z.ZodObject>
  extends EndpointBase<Input> {
  contentType: string;
}

export type AnyEndpoint = JsonEndpoint | FileEndpoint;

export type EndpointInput<Endpoint extends AnyEndpoint> = z.input<
  Endpoint['input']
>;

export type EndpointOutput<Endpoint extends JsonEndpoint> = z.output<
  Endpoint['output']
>;

export function defineEndpoint<
  Input extends z.ZodObject,
  Output extends z.ZodType,
>(definition: JsonEndpoint<Input, Output>) {
  return definition;
}

export function defineFileEndpoint<Input extends z.ZodObject>(
  definition: FileEndpoint<Input>,
) {
  return definition;
}
