import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { addMilliseconds, type Clock } from './clock';

type TokenAudience = 'access' | 'refresh';

export interface TokenSigner {
  sign(audience: TokenAudience, claims: JWTPayload, lifetimeMs: number): Promise<string>;
  /** Returns null for a token that is malformed, forged, expired or meant for another audience. */
  verify<Claims>(audience: TokenAudience, token: string): Promise<Claims | null>;
}

export async function createTokenSigner(secret: string, clock: Clock): Promise<TokenSigner> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await subtle.importKey('raw', Buffer.from(secret), algorithm, false, [
    'sign',
    'verify',
  ]);

  return {
    sign: (audience, claims, lifetimeMs) =>
      new SignJWT(claims)
        .setProtectedHeader({ alg: 'HS256' })
        .setAudience(audience)
        .setExpirationTime(addMilliseconds(clock.now(), lifetimeMs))
        .sign(key),

    async verify<Claims>(audience: TokenAudience, token: string) {
      try {
        const options = { audience, algorithms: ['HS256'], currentDate: clock.now() };
        return (await jwtVerify<Claims>(token, key, options)).payload;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
