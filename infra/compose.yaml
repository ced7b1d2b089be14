# One-host deployment. The TLS proxy, the SMTP server and the bucket are external; see docs/operations.md.
name: goodturn

services:
  server:
    build:
      context: ../apps/server
      dockerfile: ../../infra/Dockerfile
    env_file: .env
    environment:
      DATABASE_URL: postgres://goodturn:${POSTGRES_PASSWORD:?}@postgres:5432/goodturn?sslmode=disable
      REDIS_URL: redis://redis:6379
      METRICS_ADDRESS: ':9090'
    ports:
      - 127.0.0.1:8080:8080
      - 127.0.0.1:9090:9090
    depends_on:
      postgres:
        condition: service_healthy
      redis:
        condition: service_started
    cap_drop: [ALL]
    # Longer than the server's 20-second shutdown timeout.
    stop_grace_period: 30s
    restart: unless-stopped

  postgres:
    image: postgres:17
    environment:
      POSTGRES_USER: goodturn
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    shm_size: 256mb
    volumes:
      - postgres-data:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=goodturn]
      interval: 5s
      retries: 12
    restart: unless-stopped

  redis:
    image: redis:7
    # Redis holds no durable state.
    command: [redis-server, --save, '']
    restart: unless-stopped

volumes:
  postgres-data:
