# The server, its PostgreSQL, and Caddy for TLS. Settings come from .env: see .env.example.
name: live-topic-voting

services:
  server:
    build:
      context: .
      args:
        EXPO_PUBLIC_SENTRY_DSN: ${EXPO_PUBLIC_SENTRY_DSN:-}
    env_file: .env
    environment:
      HOST: 0.0.0.0
      PORT: 3000
      DATABASE_URL: postgres://voting@postgres/voting
      # Apart from the URL, so that it needs no escaping.
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
      # No port is published, so every caller is Caddy, on Compose's private network.
      TRUST_PROXY: uniquelocal
    depends_on:
      postgres:
        condition: service_healthy
    stop_grace_period: 20s
    restart: unless-stopped

  postgres:
    image: postgres:17
    environment:
      POSTGRES_USER: voting
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, which the image's first-start set-up does not listen on.
      test: pg_isready --host 127.0.0.1 --username voting
      interval: 5s
      retries: 12
    restart: unless-stopped

  caddy:
    image: caddy:2
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?Set it in .env}
    ports:
      - 80:80
      - 443:443
      - 443:443/udp
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    restart: unless-stopped

volumes:
  postgres:
  certificates:
