import { once } from "node:events";
import { connect, createServer } from "node:net";

/** A way to one database that a test can break without touching PostgreSQL or its other users. */
export async function startRelay(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let state = "working";

  function keep(socket) {
    sockets.add(socket);
    return socket.on("error", () => {}).on("close", () => sockets.delete(socket));
  }
  function cut() {
    state = "cut";
    for (const socket of sockets) socket.destroy();
  }

  const relay = createServer((near) => {
    keep(near);
    if (state === "cut") near.destroy();
    if (state !== "working") return;

    const far = keep(connect(Number(target.port || 5432), target.hostname));
    near.on("close", () => far.destroy());
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${relay.address().port}`;

  return {
    url: url.href,
    /** Drops every connection and turns new ones away, as a restart does. */
    cut,
    /** Connections stay open but never carry anything again, as when a machine vanishes. */
    silence() {
      state = "silent";
      for (const socket of sockets) socket.unpipe();
    },
    /** New connections work again. */
    restore() {
      state = "working";
    },
    async stop() {
      cut();
      await once(relay.close(), "close");
    },
  };
}
