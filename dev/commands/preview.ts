import {startPreviewBundler} from '../servers/previewBundler';
import {startPreviewServer} from '../servers/previewServer';

async function runPreview(): Promise<void> {
  const {serveBundle} = await startPreviewBundler();
  const {url} = await startPreviewServer({
    port: Number(process.env.PREVIEW_PORT ?? 8080),
    apiUrl: 'http://127.0.0.1:3000',
    serveBundle,
  });
  console.log(`Preview: ${url}`);
}

runPreview();
