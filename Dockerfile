FROM node:24-slim AS build
WORKDIR /source
COPY . .
ARG EXPO_PUBLIC_SENTRY_DSN
RUN npm run build
# Only what the server runs on, at the locked versions.
RUN npm ci --omit=dev --workspaces=false --ignore-scripts

FROM node:24-slim
WORKDIR /opt/live-topic-voting
COPY --from=build /source/package.json ./
COPY --from=build /source/node_modules node_modules
COPY --from=build /source/server/drizzle server/drizzle
COPY --from=build /source/dist dist
RUN ln -s "$PWD/dist/bin/cli.js" /usr/local/bin/live-topic-voting \
  && install -d -m 700 -o node -g node /data

USER node
# The server refuses this HOST until PUBLIC_URL is https.
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
EXPOSE 3000
VOLUME /data
HEALTHCHECK --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["live-topic-voting"]
