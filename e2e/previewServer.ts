import { once } from "node:events";
import { createServer, type Server } from "node:http";
import sirv from "sirv";

/** Serves the static preview in `directory` on the loopback interface. */
export async function startPreviewServer(directory: string, port: number): Promise<Server> {
  const server = createServer(sirv(directory, { dev: true })).listen(port, "127.0.0.1");
  await once(server, "listening");
  return server;
}
