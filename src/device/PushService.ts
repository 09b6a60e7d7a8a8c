import type {Unsubscribe} from './Unsubscribe';

/** Announces that the server holds a new notification record. */
export interface PushMessage {
  notificationId: string;
}

export interface PushService {
  /** Starts delivery for the signed-in operator. */
  register(): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}
