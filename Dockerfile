FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm ci --ignore-scripts && npm run build && npm pack --ignore-scripts

FROM node:24-bookworm-slim
# The Japanese voice is in Debian's contrib.
RUN sed -i 's/^Components: main/& contrib/' /etc/apt/sources.list.d/debian.sources \
  && apt-get update \
  && apt-get install -y --no-install-recommends ca-certificates libgomp1 ffmpeg postgresql espeak-ng \
    open-jtalk open-jtalk-mecab-naist-jdic hts-voice-nitech-jp-atr503-m001 \
  && rm -rf /var/lib/apt/lists/*
COPY --from=build /source/video-review-editing-*.tgz /tmp/package.tgz
RUN npm install --global --ignore-scripts /tmp/package.tgz && npm cache clean --force \
  && install -d -o node -g node /data /models
USER node
ENV HOST=0.0.0.0 PORT=3000 DATA_DIR=/data MODEL_DIR=/models
VOLUME ["/data", "/models"]
EXPOSE 3000
CMD ["video-review-editing"]
