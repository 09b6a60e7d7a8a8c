import type {Workspace} from '../sync/Workspace';
import type {Unsubscribe} from './Unsubscribe';

/** Announces that the server holds a new notification record. */
export interface PushMessage {
  notificationId: string;
}

/** Lets a push service call the server as the signed-in operator. */
export type PushSession = Pick<Workspace, 'request' | 'addSyncTask'>;

export interface PushService {
  /** Starts delivery for the operator of `session`. The result stops it. */
  register(session: PushSession): Unsubscribe;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}
