import envSchema from 'env-schema';
import { type Static, type TSchema, Type } from 'typebox';

const DatabaseUrlSchema = Type.String({ pattern: '^postgres(ql)?://' });

const ModelConfigSchema = Type.Object({
  MODEL_BASE_URL: Type.String({ pattern: '^https?://' }),
  MODEL_API_KEY: Type.String({ minLength: 1 }),
  MODEL_NAME: Type.String({ minLength: 1 }),
});

const ServerConfigSchema = Type.Object({
  HOST: Type.String({ default: '127.0.0.1' }),
  PORT: Type.Integer({ minimum: 0, maximum: 65_535, default: 3000 }),
  LOG_LEVEL: Type.Enum(['fatal', 'error', 'warn', 'info', 'debug', 'silent'], { default: 'info' }),
  DATABASE_URL: DatabaseUrlSchema,
  DATABASE_POOL_SIZE: Type.Integer({ minimum: 1, default: 10 }),
  HASH_SECRET: Type.String({ minLength: 32 }),
  TRUSTED_PROXIES: Type.String({ minLength: 1 }),
  SMTP_URL: Type.String({ pattern: '^smtps?://' }),
  MAIL_FROM: Type.String({ pattern: '.@.' }),
  MODEL_DAILY_CALL_LIMIT: Type.Integer({ minimum: 0, default: 5000 }),
});

const ProductionConfigSchema = Type.Object({ ...ServerConfigSchema.properties, ...ModelConfigSchema.properties });

export type ModelConfig = Static<typeof ModelConfigSchema>;
export type ServerConfig = Static<typeof ServerConfigSchema>;

/** Throws an error that names every missing or invalid variable of `environment`, and none of the values. */
function parseEnvironment<Schema extends TSchema>(schema: Schema, environment: NodeJS.ProcessEnv): Static<Schema> {
  return envSchema<Static<Schema>>({ schema: { ...schema }, data: environment, env: false });
}

export function parseServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  return parseEnvironment(ServerConfigSchema, environment);
}

export function parseModelConfig(environment: NodeJS.ProcessEnv): ModelConfig {
  return parseEnvironment(ModelConfigSchema, environment);
}

export function parseProductionConfig(environment: NodeJS.ProcessEnv): ServerConfig & ModelConfig {
  return parseEnvironment(ProductionConfigSchema, environment);
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(Type.Object({ DATABASE_URL: DatabaseUrlSchema }), environment).DATABASE_URL;
}
