import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createModelDownloader, resolveModelFile } from 'node-llama-cpp';
import { lock } from 'proper-lockfile';
import { convertSentenceModel, publishedFiles } from './convertSentenceModel';

type OnProgress = (status: { totalSize: number; downloadedSize: number }) => void;

/** Downloads the named files of a repository into `folder`. */
export async function fetchFiles(
  repository: string,
  fileNames: string[],
  folder: string,
  onProgress?: OnProgress,
) {
  for (const fileName of fileNames) {
    const downloader = await createModelDownloader({
      modelUri: `https://huggingface.co/${repository}/resolve/main/${fileName}`,
      dirPath: folder,
      fileName,
      showCliProgress: false,
      ...(fileName.endsWith('.safetensors') && { onProgress }),
    });
    await downloader.download();
  }
}

async function fetchSentenceModel(
  repository: string,
  directory: string,
  onProgress: OnProgress,
): Promise<string> {
  const folder = join(directory, repository.replace('/', '_'));
  const file = `${folder}.gguf`;
  if (existsSync(file)) return file;
  await fetchFiles(repository, publishedFiles, folder, onProgress);
  await convertSentenceModel(folder, file);
  await rm(folder, { recursive: true });
  return file;
}

/** The GGUF file for a path, an address, or `hf:publisher/repository/file`, downloaded if need be. */
export async function modelFile(
  name: string,
  directory: string,
  onShare: (share: number) => void,
): Promise<string> {
  if (!/^(?:hf|https?):/.test(name)) return name;
  const onProgress: OnProgress = ({ totalSize, downloadedSize }) => onShare(downloadedSize / totalSize || 0);
  await mkdir(directory, { recursive: true });
  // Every server on this machine shares the folder.
  const release = await lock(directory, {
    lockfilePath: join(directory, 'language.lock'),
    stale: 60_000,
    retries: { forever: true, factor: 1 },
  });
  try {
    const repository = /^hf:(sentence-transformers\/[\w.-]+)$/.exec(name)?.[1];
    return await (repository
      ? fetchSentenceModel(repository, directory, onProgress)
      : resolveModelFile(name, { directory, cli: false, onProgress }));
  } finally {
    await release();
  }
}
