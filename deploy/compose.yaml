# One machine: Caddy for TLS, two server processes, and PostgreSQL. See docs/operations.md.
name: timesheet

services:
  proxy:
    image: caddy:2
    command: caddy reverse-proxy --from ${DOMAIN:?} --to server:3000
    ports: ['80:80', '443:443']
    volumes: ['certificates:/data']
    restart: unless-stopped

  server:
    build: ..
    env_file: .env
    environment:
      DATABASE_URL: postgres://timesheet:${DATABASE_PASSWORD:?}@database/timesheet
      PUBLIC_URL: https://${DOMAIN}
      TRUST_PROXY: uniquelocal
    deploy: { replicas: 2 }
    depends_on:
      database: { condition: service_healthy }
    stop_grace_period: 30s
    restart: unless-stopped

  database:
    image: postgres:15
    environment:
      POSTGRES_USER: timesheet
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD}
    volumes: ['database:/var/lib/postgresql/data']
    shm_size: 256mb
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username timesheet
      interval: 5s
    restart: unless-stopped

volumes:
  certificates:
  database:
