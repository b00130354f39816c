import type { Clock } from '../../platform/clock';
import type { PushSender } from '../../platform/pushSender';
import { NoticeEntity } from './entities';

const INSERT_NOTICES_SQL = `
  INSERT INTO notices (id, user_id, collapse_key, payload, created_at, acknowledged_push_tokens)
  SELECT gen_random_uuid(), message."userId", message."collapseKey", message.payload, $2, '{}'
  FROM jsonb_to_recordset($1) AS message("userId" uuid, "collapseKey" text, payload jsonb)
  JOIN notification_prefs prefs ON prefs.user_id = message."userId" AND prefs.push_enabled
  ON CONFLICT (user_id, collapse_key) DO UPDATE
  SET id = excluded.id, payload = excluded.payload, created_at = excluded.created_at,
      first_acknowledged_at = NULL, acknowledged_push_tokens = '{}'`;

/** With no push vendor, a message waits in the database until the user's phones collect it. */
export function createDatabasePushSender(clock: Clock): PushSender {
  return {
    async send(manager, messages) {
      await manager.query(INSERT_NOTICES_SQL, [JSON.stringify(messages), clock.now()]);
    },
    async cancel(manager, userId, collapseKey) {
      await manager.delete(NoticeEntity, { userId, collapseKey });
    },
  };
}
