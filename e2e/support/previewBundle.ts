import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buildPreviewBundle} from '@dev/servers/previewBundler';

/** Playwright's global setup: builds the bundle once for all workers, and returns the teardown. */
export default async function writePreviewBundle(): Promise<
  () => Promise<void>
> {
  const directory = await mkdtemp(path.join(tmpdir(), 'pelletry-preview-'));
  process.env.PREVIEW_BUNDLE_FILE = path.join(directory, 'main.js');
  await writeFile(process.env.PREVIEW_BUNDLE_FILE, await buildPreviewBundle());
  return () => rm(directory, {recursive: true});
}
