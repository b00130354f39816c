import type { Notice } from '@vigenta/core';
import type { EntityManager } from 'typeorm';

type DistributiveOmit<T, K extends keyof T> = T extends unknown ? Omit<T, K> : never;

type NoticePayload = DistributiveOmit<Notice, 'id' | 'createdAt'>;

export interface PushMessage {
  userId: string;
  /** A message replaces the user's earlier message with the same `collapseKey`. */
  collapseKey: string;
  payload: NoticePayload;
}

/** Both methods run in the caller's transaction, so a message commits together with its cause. */
export interface PushSender {
  send(manager: EntityManager, messages: PushMessage[]): Promise<void>;
  cancel(manager: EntityManager, userId: string, collapseKey: string): Promise<void>;
}
