/**
 * The server's stand-in: the rules of `domain/` on records in memory. What
 * needs PostgreSQL, an SMTP server or an OLT answers `unavailable`.
 */
import {Mutex} from 'async-mutex';
import {COMPANY_ID} from '../../domain/admin/records';
import type {RecordSet} from '../../domain/core/collections';
import type {AnyWrite, WriteResponse} from '../../domain/core/defineWrite';
import {parseWriteRequest} from '../../domain/core/parseWriteRequest';
import type {Actor} from '../../domain/core/permissions';
import {planWrite} from '../../domain/core/planWrite';
import type {RecordChange} from '../../domain/core/recordChanges';
import {accept, refuse, type Result} from '../../domain/core/result';
import {
  buildWriteResponse,
  createWriteReceipt,
  type WriteReceipt,
} from '../../domain/core/writeReceipt';
import {
  isManualRequest,
  requestProvisioning,
} from '../../domain/ftth/provisioning';
import type {FtthData} from '../../domain/ftth/records';
import {MemoryAuth, type SignInChallenge} from './MemoryAuth';
import {MemoryDatabase} from './MemoryDatabase';
import type {PageContext} from './memoryPages';

interface MemoryServerOptions {
  records: RecordSet;
  /** The most rows in one page of a full pull. */
  pageRowCount?: number;
  getTime?(): number;
  onChallenge?(challenge: SignInChallenge): void;
}

interface WriteCall {
  write: AnyWrite;
  actor: Actor;
  changeId: string;
  body: unknown;
  fileUri?: string;
}

/** True for a write whose real effect is a job that sends mail or talks to an OLT. */
function needsJobRunner(write: AnyWrite, changes: RecordChange[]): boolean {
  return changes.some(
    ({collection, record}) =>
      collection === 'emails' ||
      (write.name === requestProvisioning.name &&
        !isManualRequest(record as FtthData)),
  );
}

export class MemoryServer {
  readonly database: MemoryDatabase;
  readonly auth: MemoryAuth;
  /** The URIs of uploaded files, by the id of their record. */
  readonly fileUris = new Map<string, string>();
  private readonly receipts = new Map<string, WriteReceipt>();
  private readonly writeLock = new Mutex();

  constructor(private readonly options: MemoryServerOptions) {
    this.database = new MemoryDatabase(options.records);
    this.auth = new MemoryAuth(this.database, options.onChallenge);
  }

  getInstant(): string {
    return new Date(this.options.getTime?.() ?? Date.now()).toISOString();
  }

  createPageContext(actor: Actor): PageContext {
    const {pageRowCount = 5000} = this.options;
    const now = this.getInstant();
    return {database: this.database, actor, now, pageRowCount};
  }

  /** The response of the write with this idempotency key, if it was applied. */
  async findResponse(actor: Actor, changeId: string) {
    const receipt = this.receipts.get(`${actor.operatorId}/${changeId}`);
    return receipt && buildWriteResponse(receipt, actor, this.database);
  }

  executeWrite(call: WriteCall): Promise<Result<WriteResponse>> {
    return this.writeLock.runExclusive(async () => {
      const response = await this.findResponse(call.actor, call.changeId);
      return response ? accept(response) : this.applyWrite(call);
    });
  }

  private async applyWrite(call: WriteCall): Promise<Result<WriteResponse>> {
    const {write, actor, changeId, body, fileUri} = call;
    const request = parseWriteRequest(write, actor, changeId, body);
    if (!request.ok) {
      return request;
    }
    const plan = await planWrite(request.value, {
      reader: this.database,
      company: (await this.database.get('company', COMPANY_ID))!,
      now: this.getInstant(),
    });
    if (!plan.ok) {
      return plan;
    }
    if (needsJobRunner(write, plan.value.changes)) {
      return refuse('unavailable');
    }
    if (fileUri) {
      this.fileUris.set(request.value.input.id, fileUri);
    } else if (write.hasFile) {
      return refuse('required', {field: 'file'});
    }
    const receipt = createWriteReceipt(request.value, plan.value);
    this.database.save(plan.value.changes);
    this.receipts.set(`${actor.operatorId}/${changeId}`, receipt);
    return accept(await buildWriteResponse(receipt, actor, this.database));
  }
}
