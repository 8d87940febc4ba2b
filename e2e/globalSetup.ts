import path from "node:path";
import { startPreviewServer } from "./previewServer";

export const PREVIEW_PORT = 8461;

export default async function serveExportedPreview() {
  const server = await startPreviewServer(path.join(__dirname, "../dev/dist"), PREVIEW_PORT);
  return () => server.close();
}
