import { readFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import { basename } from 'node:path';
import sirv from 'sirv';
import type { PreviewTrace } from '@/lib/health/previewFeed';
import { runExpo } from '@/scripts/support/expo';
import { readTrace } from '@/scripts/support/trace';

const FOLDER = '.preview';

export function buildPreview(): void {
  runExpo(['export', '--platform', 'web', '--output-dir', FOLDER]);
}

export function loadPreviewTrace(file: string): PreviewTrace {
  const samples = readTrace(file);
  if (samples.length === 0) throw new Error(`${file} holds no readings.`);
  return { name: basename(file), samples };
}

/** Serves the built app to this computer alone. A trace travels inside the page, since the app fetches nothing. */
export function servePreview(port: number, trace?: PreviewTrace): Promise<Server> {
  const script = trace
    ? `<script>globalThis.previewTrace=${JSON.stringify(trace).replaceAll('<', '\\u003c')}</script>`
    : '';
  const page = readFileSync(`${FOLDER}/index.html`, 'utf8').replace('</head>', () => `${script}</head>`);
  // The files' names hold their hashes, so the browser may keep them, and their compiled code, as a phone does.
  const files = sirv(FOLDER, { maxAge: 86_400, immutable: true, extensions: [] });
  const server = createServer((request, response) =>
    files(
      request,
      response,
      () => void response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' }).end(page),
    ),
  );
  return new Promise((resolve, reject) =>
    server.once('error', reject).listen(port, '127.0.0.1', () => resolve(server)),
  );
}
