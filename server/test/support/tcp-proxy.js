import { once } from "node:events";
import net from "node:net";

/** Forwards a loopback port to the server of `databaseUrl`, so that a test can cut the link. */
export async function startTcpProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port || 5432 };
  const sockets = new Set();
  let isStalled = false;

  function forward(source, destination) {
    sockets.add(source);
    source.on("data", (chunk) => isStalled || destination.write(chunk));
    source.on("error", () => destination.destroy());
    source.on("close", () => destination.destroy());
  }

  const server = net.createServer((clientSocket) => {
    const serverSocket = net.connect(target);
    forward(clientSocket, serverSocket);
    forward(serverSocket, clientSocket);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address();
  url.host = `127.0.0.1:${port}`;

  return {
    url: url.href,
    /** Discards all traffic but keeps the connections open, like a network partition. */
    stall() {
      isStalled = true;
    },
    /** Closes all connections and refuses new ones, like a stopped server. */
    stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
    async restart() {
      await once(server.listen(port, "127.0.0.1"), "listening");
    }
  };
}
