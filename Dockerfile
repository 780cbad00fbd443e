FROM node:20-slim AS build
WORKDIR /source
COPY . .
RUN npm ci --workspace server --workspace contract --ignore-scripts \
  && npm run build --workspace server \
  && cd server/dist \
  && npm ci --omit=dev --ignore-scripts

FROM node:20-slim
ENV NODE_ENV=production MEDIA_DIRECTORY=/var/lib/nowish/media MALLOC_ARENA_MAX=2
WORKDIR /app
COPY --from=build /source/server/dist .
RUN install -d -o node $MEDIA_DIRECTORY
USER node
VOLUME $MEDIA_DIRECTORY
EXPOSE 8443
CMD ["node", "--heap-growing-percent=30", "--enable-source-maps", "main.js"]
