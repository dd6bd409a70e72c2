import { createReadStream, statSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import path from 'node:path';

const PREVIEW_PORT = 8173;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

const PREVIEW_DIRECTORY = 'dev/dist';
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

/** Serves the exported preview. A path that is not a file is a route, and gets `index.html`. */
export function startPreviewServer(): Server {
  return createServer((request, response) => {
    const { pathname } = new URL(PREVIEW_URL + request.url);
    const assetPath = path.join(PREVIEW_DIRECTORY, pathname);
    const isFile = statSync(assetPath, { throwIfNoEntry: false })?.isFile();
    const filePath = isFile ? assetPath : path.join(PREVIEW_DIRECTORY, 'index.html');
    response.setHeader(
      'Content-Type',
      CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
    );
    createReadStream(filePath).pipe(response);
  }).listen(PREVIEW_PORT, '127.0.0.1');
}
