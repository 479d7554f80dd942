FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm ci \
  && npm run build \
  && npm run package --workspace backend -- /app \
  && cd /app \
  && npm install --no-audit --no-fund

FROM node:22-bookworm-slim
WORKDIR /app
COPY --from=build /app .
RUN install -d -m 700 -o node -g node /data
USER node
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=60s \
  CMD node -e "fetch('http://127.0.0.1:3000/api/health').then((r) => process.exit(r.ok ? 0 : 1))"
CMD ["node", "backend/dist/serve.js"]
