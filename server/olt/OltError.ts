import type {OltFailureCode} from '../../domain/ftth/problems';

/** An expected failure of an OLT session. */
export class OltError extends Error {
  /**
   * @param detail One line that is shown to operators. Never pass a whole
   * reply: replies can contain ONU passwords.
   */
  constructor(readonly code: OltFailureCode, readonly detail?: string) {
    super(detail ? `${code}: ${detail}` : code);
    this.name = 'OltError';
  }
}

/** Throws unless `condition` holds for the part of a reply that `subject` names. */
export function assertReply(
  condition: unknown,
  subject: string,
): asserts condition {
  if (!condition) {
    throw new OltError('olt_reply_unrecognized', subject);
  }
}
