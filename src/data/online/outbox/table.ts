import type { Derived } from '@/data/engine/schema/table';

const ENQUEUE = 'insert into xp_outbox values (new.id) on conflict do nothing';

/**
 * The XP events whose latest state the server has not confirmed. Rebuilding it queues them all
 * again, which is safe: the server counts each once.
 */
export const XP_OUTBOX: Derived = {
  name: 'xp_outbox',
  sql: `
    create table xp_outbox (id text primary key) without rowid;
    insert into xp_outbox select id from xp_events;
    create trigger xp_outbox__insert after insert on xp_events begin ${ENQUEUE}; end;
    create trigger xp_outbox__update after update of updated_at, deleted_at on xp_events
      when new.updated_at is not old.updated_at or new.deleted_at is not old.deleted_at
      begin ${ENQUEUE}; end;`,
};
