# One server with the embedded database. Settings go in a file named .env beside this one, which
# needs at least PUBLIC_URL and SMTP_URL. See docs/operating.md.
services:
  app:
    build: .
    env_file: .env
    environment:
      # These outrank .env, where a value meant for the host would put the data outside the volume.
      DATA_DIR: /data
      HOST: 0.0.0.0
      PORT: 3000
      # The proxy on the host reaches the container from Docker's private network.
      TRUSTED_PROXIES: ${TRUSTED_PROXIES:-uniquelocal}
    ports:
      - 127.0.0.1:3000:3000
    volumes:
      - data:/data
    init: true
    restart: unless-stopped
    stop_grace_period: 30s

volumes:
  data:
