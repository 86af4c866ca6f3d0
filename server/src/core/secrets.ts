import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from './settings';

export const randomToken = (): string => randomBytes(32).toString('base64url');

export const sha256 = (data: string | Uint8Array): string => createHash('sha256').update(data).digest('hex');

const nonceBytes = 12;
const tagBytes = 16;

/** Everything derived from the server's secret. `purpose` keeps one use from standing in for another. */
export class Secrets {
  constructor(readonly key: string) {}

  private digest(purpose: string, text: string): Buffer {
    return createHmac('sha256', this.key).update(`${purpose}\0${text}`).digest();
  }

  /** 22 URL-safe characters, the same for the same input. */
  sign(purpose: string, text: string): string {
    return this.digest(purpose, text).subarray(0, 16).toString('base64url');
  }

  verify(purpose: string, text: string, signature: string): boolean {
    const [expected, given] = [Buffer.from(this.sign(purpose, text)), Buffer.from(signature)];
    return expected.length === given.length && timingSafeEqual(expected, given);
  }

  encrypt(purpose: string, text: string): string {
    const nonce = randomBytes(nonceBytes);
    const cipher = createCipheriv('aes-256-gcm', this.digest('encrypt', purpose), nonce);
    const body = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
    return Buffer.concat([nonce, cipher.getAuthTag(), body]).toString('base64url');
  }

  decrypt(purpose: string, sealed: string): string {
    const bytes = Buffer.from(sealed, 'base64url');
    const decipher = createDecipheriv(
      'aes-256-gcm',
      this.digest('encrypt', purpose),
      bytes.subarray(0, nonceBytes),
    );
    decipher.setAuthTag(bytes.subarray(nonceBytes, nonceBytes + tagBytes));
    return Buffer.concat([
      decipher.update(bytes.subarray(nonceBytes + tagBytes)),
      decipher.final(),
    ]).toString();
  }
}

export const secretFile = (settings: Settings): string => join(settings.DATA_DIR, 'secret.key');

export async function loadSecrets(settings: Settings): Promise<Secrets> {
  if (settings.SECRET_KEY) return new Secrets(settings.SECRET_KEY);
  const file = secretFile(settings);
  if (!existsSync(file)) {
    await writeFile(`${file}.new`, randomToken(), { mode: 0o600, flush: true });
    await rename(`${file}.new`, file);
  }
  return new Secrets((await readFile(file, 'utf8')).trim());
}
