export interface Services {
  /** A migrated embedded database to copy, which is far quicker than making one. */
  templateDir?: string;
  /** Reaches a PostgreSQL server that has a migrated database named `template`. */
  postgresUrl?: string;
  redisUrl?: string;
  s3Url?: string;
}

declare module 'vitest' {
  interface ProvidedContext {
    services: Services;
  }
}
