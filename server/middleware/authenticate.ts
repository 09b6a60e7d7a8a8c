import type {Request} from 'express';
import {resumeSession, type Session} from '../auth/sessions';
import type {ServerContext} from '../context';
import {ProblemError} from './problems';

/** The session of the request's bearer token. Without one, the request ends in 401. */
export async function authenticateRequest(
  {database}: ServerContext,
  request: Request,
): Promise<Session> {
  const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  const session = token && (await resumeSession(database, token));
  if (!session) {
    throw new ProblemError({code: 'unauthorized'});
  }
  return session;
}
