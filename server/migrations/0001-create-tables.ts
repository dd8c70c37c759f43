import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table account (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      created_at timestamptz not null
    );

    create table email_code (
      email_hash text not null,
      purpose text not null,
      code_hash text not null,
      attempt_count integer not null,
      expires_at timestamptz not null,
      primary key (email_hash, purpose)
    );
    create index on email_code (expires_at);

    create table session (
      id uuid primary key default gen_random_uuid(),
      account_id uuid not null references account on delete cascade,
      token_hash text not null unique,
      is_push_registered boolean not null default false,
      expires_at timestamptz not null
    );
    create index on session (account_id);
    create index on session (expires_at);

    create table push_message (
      id uuid primary key default gen_random_uuid(),
      session_id uuid not null references session on delete cascade,
      type text not null,
      created_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index on push_message (session_id, created_at);
    create index on push_message (expires_at);

    -- Unlogged: a counter update does not wait for a WAL flush. A PostgreSQL crash resets the counters.
    create unlogged table rate_limit (
      key_hash text primary key,
      request_count integer not null,
      expires_at timestamptz not null
    );
    create index on rate_limit (expires_at);
  `.execute(database);
}

export async function down(database: Kysely<unknown>): Promise<void> {
  await sql`drop table rate_limit, push_message, session, email_code, account`.execute(database);
}
