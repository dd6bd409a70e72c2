import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { writeFileAtomically } from './writeFileAtomically';

const DOWNLOAD_TIMEOUT_MS = 30_000;

export interface SourceOptions {
  cachePath: string;
  /** The value of CONSTITUTION_SOURCE: a path or a URL. */
  overrideLocation: string | undefined;
  siblingPath: string;
  url: string;
  sha256: string;
}

export function computeSha256(data: string | Buffer): string {
  return createHash('sha256').update(data).digest('hex');
}

function selectLocation({ cachePath, overrideLocation, siblingPath, url }: SourceOptions): string {
  if (existsSync(cachePath)) return cachePath;
  if (overrideLocation) return overrideLocation;
  return existsSync(siblingPath) ? siblingPath : url;
}

async function downloadBytes(url: string): Promise<Buffer> {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`HTTP status ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

async function readLocation(location: string): Promise<Buffer> {
  try {
    return /^https?:\/\//.test(location) ? await downloadBytes(location) : await readFile(location);
  } catch (error) {
    throw new Error(
      `Cannot read the source text from "${location}" (${String(error)}). ` +
        'Check the network connection, or set CONSTITUTION_SOURCE to the path or URL of a copy.',
    );
  }
}

/** Returns the verified source text, and stores it at `cachePath` if it is not there yet. */
export async function obtainSource(options: SourceOptions): Promise<string> {
  const location = selectLocation(options);
  const isCached = location === options.cachePath;
  const bytes = await readLocation(location);
  const actualSha256 = computeSha256(bytes);
  if (actualSha256 !== options.sha256) {
    const fix = isCached
      ? 'Delete that file and build again.'
      : 'Set CONSTITUTION_SOURCE to an unmodified copy of the file named in content/source.json.';
    throw new Error(
      `"${location}" has SHA-256 ${actualSha256}, expected ${options.sha256}. ${fix}`,
    );
  }
  if (!isCached) await writeFileAtomically(options.cachePath, bytes);
  return bytes.toString('utf8');
}
