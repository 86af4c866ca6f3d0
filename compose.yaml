# One API process, a worker and PostgreSQL. Put SECRET_KEY, POSTGRES_PASSWORD and any setting of docs/hosting.md in .env.
x-server: &server
  build: .
  init: true
  env_file: .env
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
