import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Counts one request in each window, in order, and stops at the first one that is full. Returns the end of that
    -- window, or null when none is full. The windows after a full one are not charged.
    create function consume_rate_limits(
      key_hashes text[], max_request_counts bigint[], durations_ms bigint[], request_time timestamptz
    ) returns timestamptz language plpgsql as $$
    declare
      counter rate_limit;
    begin
      for window_index in 1 .. cardinality(key_hashes) loop
        insert into rate_limit
        values (key_hashes[window_index], 1, request_time + durations_ms[window_index] * interval '1 millisecond')
        on conflict (key_hash) do update set
          request_count = case when rate_limit.expires_at <= request_time then 1 else rate_limit.request_count + 1 end,
          expires_at = case when rate_limit.expires_at <= request_time then excluded.expires_at else rate_limit.expires_at end
        returning * into counter;
        if counter.request_count > max_request_counts[window_index] then
          return counter.expires_at;
        end if;
      end loop;
      return null;
    end
    $$
  `.execute(database);
}

export async function down(database: Kysely<unknown>): Promise<void> {
  await sql`drop function consume_rate_limits`.execute(database);
}
