/** Generates the OpenAPI document from the declared writes and endpoints. */
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import {z} from 'zod';
import {getCollection} from '../../domain/core/collections';
import type {AnyEndpoint} from '../../domain/core/defineEndpoint';
import {
  writeEnvelopeSchema,
  type AnyWrite,
} from '../../domain/core/defineWrite';
import {idSchema, instantSchema} from '../../domain/core/fields';
import {parseHttpRoute} from '../../domain/core/httpRoute';
import type {RouteAccess} from '../../domain/core/permissions';
import {PROBLEM_TITLES} from '../../domain/core/problems';
import {version} from '../package.json';
import {getSuccessStatus, writeHeadersSchema} from './writes';

const binarySchema = z.string().meta({format: 'binary'});

const fieldErrorSchema = z.object({
  code: z.enum(Object.keys(PROBLEM_TITLES)).meta({
    id: 'ProblemCode',
    description: Object.entries(PROBLEM_TITLES)
      .map(([code, title]) => `- \`${code}\`: ${title}`)
      .join('\n'),
  }),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});

const problemSchema = z
  .object({
    status: z.int(),
    title: z.string(),
    ...fieldErrorSchema.shape,
    errors: z.record(z.string(), fieldErrorSchema).optional(),
    current: z.looseObject({}).optional(),
  })
  .meta({id: 'Problem'});

function describePermission({permission, readPermissions = []}: RouteAccess) {
  const requirements = [[permission].flat().join(' or '), ...readPermissions];
  return permission === 'public' || permission === 'authenticated'
    ? undefined
    : `Requires ${requirements.join(', and ')}.`;
}

/** Splits the fields in `shape` between the path and the query or body. */
function describeRoute(
  declaration: AnyWrite | AnyEndpoint,
  shape: z.ZodRawShape,
  responses: RouteConfig['responses'],
): RouteConfig {
  const {method, path, pathFields} = parseHttpRoute(declaration.route);
  const selectFields = (isSelected: (field: string) => boolean) =>
    z.object(
      Object.fromEntries(
        Object.entries(shape).filter(([field]) => isSelected(field)),
      ),
    );
  const params = selectFields(field => pathFields.includes(field));
  const schema = selectFields(field => !pathFields.includes(field));
  const mediaType = shape.file ? 'multipart/form-data' : 'application/json';
  return {
    method: method.toLowerCase() as RouteConfig['method'],
    path: path.replace(/:(\w+)/g, '{$1}'),
    operationId: declaration.name,
    summary: declaration.summary,
    description: describePermission(declaration),
    tags: path.split('/').slice(1, 2),
    security: declaration.permission === 'public' ? [] : [{bearer: []}],
    request:
      method === 'GET'
        ? {params, query: schema}
        : {params, body: {content: {[mediaType]: {schema}}}},
    responses: {
      ...responses,
      default: {
        description: 'A failure',
        content: {'application/problem+json': {schema: problemSchema}},
      },
    },
  };
}

function describeEndpoint(endpoint: AnyEndpoint): RouteConfig {
  const shape = {
    ...endpoint.input.shape,
    ...(endpoint.maxFileBytes && {file: binarySchema}),
  };
  const content =
    'output' in endpoint
      ? {'application/json': {schema: endpoint.output}}
      : {[endpoint.contentType]: {schema: binarySchema}};
  return describeRoute(endpoint, shape, {
    200: {description: 'Success', content},
  });
}

function describeWrite(write: AnyWrite): RouteConfig {
  const {pathFields} = parseHttpRoute(write.route);
  const hasOptionalId =
    write.operation === 'create' && !pathFields.includes('id');
  const shape = {
    ...write.input.shape,
    ...writeEnvelopeSchema.shape,
    ...(hasOptionalId && {id: idSchema.optional()}),
    ...(write.operation === 'update' && {baseUpdatedAt: instantSchema}),
    ...(write.hasFile && {file: binarySchema}),
  };
  const schema = z.object({
    item: getCollection(write.collection).schema.nullable(),
    changed: z.record(z.string(), z.array(z.looseObject({}))),
    versions: z.record(z.string(), instantSchema),
  });
  const route = describeRoute(write, shape, {
    [getSuccessStatus(write)]: {
      description: 'The target and the other records that the write touched',
      content: {'application/json': {schema}},
    },
  });
  return {...route, request: {...route.request, headers: writeHeadersSchema}};
}

export function buildOpenApiDocument(
  endpoints: readonly AnyEndpoint[],
  writes: readonly AnyWrite[],
  publicUrl: string,
): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  for (const route of [
    ...endpoints.map(describeEndpoint),
    ...writes.map(describeWrite),
  ]) {
    registry.registerPath(route);
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {title: 'Lastspan API', version},
    servers: [{url: publicUrl}],
  });
}
