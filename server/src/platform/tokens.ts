import { createHash, createHmac, randomBytes, webcrypto } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { errors, jwtVerify, SignJWT } from 'jose';
import { Clock } from './ports.ts';
import { SETTINGS, type Settings } from './settings.ts';

export const randomToken = (): string => randomBytes(24).toString('base64url');

/** What the database keeps of a `randomToken`. */
export const hashToken = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

interface Verified<Claims> {
  claims: Claims;
  expired: boolean;
}

/** Signs with the server's secret. A token is good only for the purpose that it was signed for. */
@Injectable()
export class Signer {
  private readonly key: Promise<webcrypto.CryptoKey>;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly clock: Clock,
  ) {
    const algorithm = { name: 'HMAC', hash: 'SHA-256' };
    const secret = Buffer.from(this.digest('token key'));
    this.key = webcrypto.subtle.importKey('raw', secret, algorithm, false, ['sign', 'verify']);
  }

  async sign(purpose: string, claims: object, expiresAt: Date): Promise<string> {
    return new SignJWT({ ...claims })
      .setProtectedHeader({ alg: 'HS256' })
      .setAudience(purpose)
      .setExpirationTime(expiresAt)
      .sign(await this.key);
  }

  /** The claims of a genuine token that has not expired. */
  async verify<Claims>(purpose: string, token: string): Promise<Claims | undefined> {
    const verified = await this.inspect<Claims>(purpose, token);
    return verified?.expired ? undefined : verified?.claims;
  }

  /** For pages that explain an expired token. Nothing for a forged one. */
  async inspect<Claims>(purpose: string, token: string): Promise<Verified<Claims> | undefined> {
    const checks = { audience: purpose, algorithms: ['HS256'], currentDate: this.clock.now() };
    try {
      const { payload } = await jwtVerify(token, await this.key, checks);
      return { claims: payload as Claims, expired: false };
    } catch (error) {
      if (error instanceof errors.JWTExpired)
        return { claims: error.payload as Claims, expired: true };
      if (error instanceof errors.JOSEError) return undefined;
      throw error;
    }
  }

  /** A keyed hash, for values that are short enough to guess, such as codes and addresses. */
  digest(value: string): string {
    return createHmac('sha256', this.settings.SECRET).update(value).digest('base64url');
  }
}
