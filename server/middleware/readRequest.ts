/** Reads request bodies and queries. Routes call it after authentication. */
import {promisify} from 'node:util';
import {json, type Request, type Response} from 'express';
import multer from 'multer';
import type {z} from 'zod';
import {refuse} from '../../domain/core/result';
import {ProblemError} from './problems';

export const MAX_JSON_BYTES = 1024 * 1024;

const MAX_MULTIPART_FIELDS = 30;

export interface UploadedFile {
  name: string;
  content: Buffer;
}

type Fields = Record<string, unknown>;
type FieldSchemas = Record<string, z.ZodType>;

export interface RequestBody {
  fields: Fields;
  file?: UploadedFile;
}

const parseJsonBody = promisify(json({limit: MAX_JSON_BYTES}));

function createSizeError(maxBytes: number): ProblemError {
  return new ProblemError({code: 'too_large', params: {maxBytes}});
}

function createFormatError(field: string): ProblemError {
  const {errors} = refuse('invalid_value', {field}).problem;
  return new ProblemError({code: 'invalid_input', errors});
}

function decodeTextValue(schema: z.ZodType, text: string): unknown {
  if (schema.safeParse(text).success) {
    return text;
  }
  try {
    return text === '' ? undefined : JSON.parse(text);
  } catch {
    // Validation reports the field.
    return text;
  }
}

/** Decodes query or multipart fields, in which every value but a string is JSON. */
export function decodeTextFields(
  schemas: FieldSchemas,
  fields: Fields,
): Fields {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => {
      const schema = Object.hasOwn(schemas, name) && schemas[name];
      const isEncoded = schema && typeof value === 'string';
      return [name, isEncoded ? decodeTextValue(schema, value) : value];
    }),
  );
}

export async function readJsonBody(
  request: Request,
  response: Response,
): Promise<RequestBody> {
  const hasContent = request.get('Content-Length') !== '0';
  if (hasContent && request.is('json') === false) {
    throw createFormatError('Content-Type');
  }
  try {
    await parseJsonBody(request, response);
  } catch (error) {
    const {status} = error as {status?: number};
    throw status === 413
      ? createSizeError(MAX_JSON_BYTES)
      : createFormatError('body');
  }
  if (Array.isArray(request.body)) {
    throw createFormatError('body');
  }
  return {fields: request.body ?? {}};
}

export async function readMultipartBody(
  request: Request,
  response: Response,
  schemas: FieldSchemas,
  maxFileBytes: number,
): Promise<RequestBody> {
  if (!request.is('multipart/form-data')) {
    throw createFormatError('Content-Type');
  }
  if (Number(request.get('Content-Length')) > maxFileBytes + MAX_JSON_BYTES) {
    throw createSizeError(maxFileBytes);
  }
  const parseBody = multer({
    defParamCharset: 'utf8',
    limits: {
      fileSize: maxFileBytes,
      fieldSize: MAX_JSON_BYTES,
      fields: MAX_MULTIPART_FIELDS,
    },
  }).single('file');
  try {
    await promisify(parseBody)(request, response);
  } catch (error) {
    const {code, field} = error as Partial<multer.MulterError>;
    throw code === 'LIMIT_FILE_SIZE'
      ? createSizeError(maxFileBytes)
      : createFormatError(field ?? 'body');
  }
  const {body, file} = request;
  return {
    fields: decodeTextFields(schemas, body),
    file: file && {name: file.originalname, content: file.buffer},
  };
}
