/** Defaults of the development server, the tests and the benchmark. The production entry has none of them. */
export const DEVELOPMENT_ENVIRONMENT = {
  DATABASE_URL: process.env.DATABASE_URL || 'postgres://jeda:jeda@127.0.0.1:5432/jeda',
  HASH_SECRET: 'development-only-hash-secret-not-for-production',
  TRUSTED_PROXIES: 'none',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'Jeda <no-reply@jeda.example>',
  LOG_LEVEL: 'warn',
};
