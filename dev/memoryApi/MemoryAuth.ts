import {COMPANY_ID, createActor} from '../../domain/admin/records';
import {SIGN_IN_CODE_LENGTH} from '../../domain/auth/endpoints';
import {createId} from '../../domain/core/ids';
import type {Actor} from '../../domain/core/permissions';
import {accept, refuse} from '../../domain/core/result';
import type {MemoryDatabase} from './MemoryDatabase';

const CHALLENGE_TTL_MS = 10 * 60 * 1000;

/** What the real server would send by e-mail. */
export interface SignInChallenge {
  email: string;
  code: string;
  token: string;
  operatorId: string;
  expiresAt: string;
}

function createCode(): string {
  const code = Math.floor(Math.random() * 10 ** SIGN_IN_CODE_LENGTH);
  return String(code).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Single-use codes and sessions, without the real server's rate limits. */
export class MemoryAuth {
  /** The open challenge of each e-mail address. */
  readonly challenges = new Map<string, SignInChallenge>();
  /** Operator ids by token. Deleting an entry revokes the session. */
  readonly sessions = new Map<string, string>();

  constructor(
    private readonly database: MemoryDatabase,
    private readonly onChallenge?: (challenge: SignInChallenge) => void,
  ) {}

  async createChallenge(email: string, now: string) {
    const [operator] = await this.database.find('operators', 'email', email);
    if (!operator?.active) {
      return refuse('not_registered');
    }
    const challenge = {
      email,
      code: createCode(),
      token: createId(),
      operatorId: operator.id,
      expiresAt: new Date(Date.parse(now) + CHALLENGE_TTL_MS).toISOString(),
    };
    this.challenges.set(email, challenge);
    this.onChallenge?.(challenge);
    return accept({expiresAt: challenge.expiresAt});
  }

  async verifyChallenge(answer: Partial<SignInChallenge>, now: string) {
    const challenge = [...this.challenges.values()].find(
      ({email, code, token}) =>
        token === answer.token ||
        (email === answer.email && code === answer.code),
    );
    const profile = challenge && (await this.loadProfile(challenge.operatorId));
    if (!profile || challenge.expiresAt < now) {
      return refuse('invalid_code');
    }
    const token = createId();
    this.challenges.delete(challenge.email);
    this.sessions.set(token, challenge.operatorId);
    return accept({token, ...profile});
  }

  async authenticate(token = ''): Promise<Actor | undefined> {
    const operatorId = this.sessions.get(token);
    const profile = operatorId && (await this.loadProfile(operatorId));
    return profile ? createActor(profile.operator, profile.group) : undefined;
  }

  private async loadProfile(operatorId: string) {
    const {database} = this;
    const operator = await database.get('operators', operatorId);
    const group =
      operator && (await database.get('permission-groups', operator.groupId));
    const company = await database.get('company', COMPANY_ID);
    return operator?.active && group && company
      ? {operator, group, company}
      : undefined;
  }
}
