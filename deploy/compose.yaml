# The whole service on one host. Only Caddy is open to the network. See docs/operating.md.
name: naboplass

x-logging: &logging
  driver: local

x-naboplass: &naboplass
  build:
    context: ..
    dockerfile: deploy/Dockerfile
  init: true
  logging: *logging
  env_file: .env
  environment:
    DATABASE_URL: postgres://naboplass:${POSTGRES_PASSWORD}@postgres:5432/naboplass
    PUBLIC_URL: https://${DOMAIN}
    PORT: 3000

services:
  postgres:
    image: postgres:16
    restart: unless-stopped
    logging: *logging
    # Terse errors leave out the values of rows, which can be personal.
    command: postgres -c log_error_verbosity=terse
    shm_size: 256mb
    environment:
      POSTGRES_DB: naboplass
      POSTGRES_USER: naboplass
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in deploy/.env}
    volumes:
      - postgres_data:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, since the first start runs a passing server on the socket alone.
      test: pg_isready --host 127.0.0.1 --username naboplass
      interval: 5s
      retries: 12

  server:
    <<: *naboplass
    restart: unless-stopped
    scale: ${SERVERS:-1}
    stop_grace_period: 30s
    depends_on:
      postgres:
        condition: service_healthy
    healthcheck:
      test: >-
        node -e "fetch('http://127.0.0.1:3000/healthz').then(({ ok }) => process.exit(ok ? 0 : 1))"
      interval: 10s
      timeout: 5s
      start_period: 3m

  # Imports Kartverket's national address file, once. The service is usable meanwhile.
  addresses:
    <<: *naboplass
    restart: on-failure:3
    command: sh -c 'test -e ~/imported || { naboplass gazetteer norge && touch ~/imported; }'
    volumes:
      - addresses_state:/home/node
    depends_on:
      server:
        condition: service_healthy

  caddy:
    image: caddy:2-alpine
    restart: unless-stopped
    logging: *logging
    ports:
      - '80:80'
      - '443:443'
      - '443:443/udp'
    environment:
      DOMAIN: ${DOMAIN:?Set DOMAIN in deploy/.env}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - caddy_data:/data

volumes:
  postgres_data:
  addresses_state:
  caddy_data:
