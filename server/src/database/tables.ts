import type { Generated, Kysely } from 'kysely';

export interface Tables {
  account: { id: Generated<string>; email: string; created_at: Date };
  email_code: { email_hash: string; purpose: string; code_hash: string; attempt_count: number; expires_at: Date };
  session: {
    id: Generated<string>;
    account_id: string;
    token_hash: string;
    is_push_registered: Generated<boolean>;
    expires_at: Date;
  };
  push_message: { id: Generated<string>; session_id: string; type: 'newSignIn'; created_at: Date; expires_at: Date };
  rate_limit: { key_hash: string; request_count: number; expires_at: Date };
}

export type Database = Kysely<Tables>;
