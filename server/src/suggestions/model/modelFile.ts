import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { combineModelDownloaders, createModelDownloader, resolveModelFile } from 'node-llama-cpp';
import { lock } from 'proper-lockfile';
import { publishedModels, type PublishedModel } from './repack/publishedModels';

type OnProgress = (status: { totalSize: number; downloadedSize: number }) => void;

async function fetchAndRepack(name: string, model: PublishedModel, folder: string, onProgress: OnProgress) {
  const file = `${folder}.gguf`;
  if (existsSync(file)) return file;
  const downloads = model.files.map((fileName) =>
    createModelDownloader({
      modelUri: `https://huggingface.co/${name.slice('hf:'.length)}/resolve/main/${fileName}`,
      dirPath: folder,
      fileName,
    }),
  );
  await (await combineModelDownloaders(downloads, { showCliProgress: false, onProgress })).download();
  await model.repack(folder, file);
  await rm(folder, { recursive: true });
  return file;
}

/** The GGUF file for a path, an address or an `hf:` name, downloaded if need be. */
export async function modelFile(
  name: string,
  directory: string,
  onShare: (share: number) => void = () => {},
): Promise<string> {
  if (!/^(?:hf|https?):/.test(name)) return name;
  const onProgress: OnProgress = ({ totalSize, downloadedSize }) => onShare(downloadedSize / totalSize || 0);
  await mkdir(directory, { recursive: true });
  const folder = join(
    directory,
    name
      .replace(/^hf:/, '')
      .replace(/[^\w.-]+/g, '_')
      .slice(-150),
  );
  // Every server on this machine shares the directory.
  const release = await lock(folder, {
    realpath: false,
    stale: 120_000,
    retries: { forever: true, factor: 1 },
  });
  try {
    const published = publishedModels.get(name);
    return await (published
      ? fetchAndRepack(name, published, folder, onProgress)
      : resolveModelFile(name, { directory, cli: false, onProgress }));
  } finally {
    await release();
  }
}
