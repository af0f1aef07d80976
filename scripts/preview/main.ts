import { parseArgs } from 'node:util';
import { runCommand } from '@/scripts/support/command';
import { buildPreview, loadPreviewTrace, servePreview } from './server';

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      trace: { type: 'string' },
      port: { type: 'string', default: '8081' },
      'no-open': { type: 'boolean' },
    },
  });
  const trace = values.trace ? loadPreviewTrace(values.trace) : undefined;
  buildPreview();
  await servePreview(Number(values.port), trace).catch((error: Error) => {
    throw new Error(`${error.message}\nChoose another port with: npm run preview -- --port 8082`);
  });
  const address = `http://localhost:${values.port}`;
  console.log(`\nThe preview is at ${address}. Press Ctrl+C to stop it.`);
  // With no browser to open, the address above is all that is needed.
  if (!values['no-open']) await import('open').then(({ default: open }) => open(address)).catch(() => {});
});
