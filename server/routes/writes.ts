import type {RequestHandler} from 'express';
import {z} from 'zod';
import {MAX_ATTACHMENT_BYTES} from '../../domain/attachments/records';
import {
  writeEnvelopeSchema,
  type AnyWrite,
} from '../../domain/core/defineWrite';
import {createVerbatimSchema} from '../../domain/core/fields';
import {parseInput} from '../../domain/core/parseInput';
import type {ServerContext} from '../context';
import {authenticateRequest} from '../middleware/authenticate';
import {unwrapResult} from '../middleware/problems';
import {readJsonBody, readMultipartBody} from '../middleware/readRequest';
import {executeWrite, IDEMPOTENCY_KEY_HEADER} from '../writes/executeWrite';
import {DECORATORS, EFFECTS} from './areas';

export const writeHeadersSchema = z.object({
  [IDEMPOTENCY_KEY_HEADER]: createVerbatimSchema().optional(),
});

export function getSuccessStatus(write: AnyWrite): number {
  return write.operation === 'create' ? 201 : 200;
}

export function createWriteHandler(
  context: ServerContext,
  write: AnyWrite,
): RequestHandler {
  const effects = EFFECTS.filter(effect => effect.writeName === write.name);
  const decorator = DECORATORS.find(
    item => item.collection === write.collection,
  );
  const derivedFields = Object.keys(decorator?.shape ?? {});
  const shape = {...writeEnvelopeSchema.shape, ...write.input.shape};
  return async (request, response) => {
    const {actor, companyVersion} = await authenticateRequest(context, request);
    const {[IDEMPOTENCY_KEY_HEADER]: idempotencyKey} = unwrapResult(
      parseInput(writeHeadersSchema, {
        [IDEMPOTENCY_KEY_HEADER]: request.get(IDEMPOTENCY_KEY_HEADER),
      }),
    );
    const {fields, file} = write.hasFile
      ? await readMultipartBody(request, response, shape, MAX_ATTACHMENT_BYTES)
      : await readJsonBody(request, response);
    const result = await executeWrite(context, {
      write,
      effects,
      actor,
      company: await context.getCachedCompany(companyVersion),
      idempotencyKey: idempotencyKey || undefined,
      fields: {...fields, ...request.params},
      derivedFields,
      file,
    });
    response.status(getSuccessStatus(write)).json(unwrapResult(result));
  };
}
