# Built from the repository's root: docker build -f deploy/Dockerfile .

FROM node:22-slim AS manifests
WORKDIR /app
COPY package.json package-lock.json ./
COPY domain/package.json domain/
COPY mobile/package.json mobile/

FROM manifests AS web
RUN npm ci --ignore-scripts --no-audit --no-fund
COPY . .
RUN node scripts/buildWeb.js

FROM manifests
ENV NODE_ENV=production
RUN npm ci --ignore-scripts --no-audit --no-fund --omit=dev --workspace=domain --include-workspace-root \
  && npm cache clean --force \
  && ln -s /app/cli/naboplass.js /usr/local/bin/naboplass
COPY cli cli
COPY demo demo
COPY domain domain
COPY server server
COPY --from=web /app/web web
USER node
EXPOSE 3000
CMD ["naboplass", "serve"]
