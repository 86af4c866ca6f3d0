# One API process, a worker and PostgreSQL. Put SECRET_KEY and POSTGRES_PASSWORD in .env; docs/hosting.md has the rest.
x-server: &server
  build: .
  init: true
  restart: unless-stopped
  depends_on:
    database:
      condition: service_healthy
  volumes:
    - data:/data
    - models:/models

x-settings: &settings
  DATABASE_URL: postgresql://postgres:${POSTGRES_PASSWORD:?use letters and digits}@database/postgres
  SECRET_KEY: ${SECRET_KEY:?at least 32 characters}
  PUBLIC_URL: ${PUBLIC_URL:-http://localhost:3000}
  SMTP_URL: ${SMTP_URL:-}
  MAIL_FROM: ${MAIL_FROM:-}
  TRUST_PROXY: ${TRUST_PROXY:-}
  ALLOWED_SIGN_UPS: ${ALLOWED_SIGN_UPS:-}

services:
  api:
    <<: *server
    environment:
      <<: *settings
      ROLE: api
    ports:
      - 127.0.0.1:3000:3000

  worker:
    <<: *server
    environment:
      <<: *settings
      ROLE: worker

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    healthcheck:
      test: [CMD, pg_isready, -h, 127.0.0.1, -U, postgres]
      interval: 2s
      retries: 30
    volumes:
      - database:/var/lib/postgresql/data

volumes:
  data:
  models:
  database:
