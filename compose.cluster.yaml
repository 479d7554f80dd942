# Two servers on PostgreSQL and Valkey, on ports 3001 and 3002. Besides PUBLIC_URL and SMTP_URL,
# .env needs JWT_SECRET and POSTGRES_PASSWORD, which goes into a URL: make each with
# `openssl rand -hex 32`. The servers share a volume for photos; set S3_URL when they move to
# separate machines.
services:
  app:
    extends: { file: compose.yaml, service: app }
    environment:
      DATABASE_URL: postgres://nightlife:${POSTGRES_PASSWORD:?}@postgres/nightlife
      REDIS_URL: redis://valkey:6379
    ports: !override
      - 127.0.0.1:3001-3002:3000
    scale: 2
    depends_on:
      postgres: { condition: service_healthy }
      valkey: { condition: service_started }

  postgres:
    image: postgres:17
    environment:
      POSTGRES_USER: nightlife
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U nightlife
      interval: 5s
    volumes:
      - postgres:/var/lib/postgresql/data
    restart: unless-stopped

  valkey:
    image: valkey/valkey:8
    command: [valkey-server, --save, '']
    restart: unless-stopped

volumes:
  data:
  postgres:
