import type { TokenSigner } from '../../http/tokenSigner.js';

/** The hash covers `email`, so a code sent before a change of address does not work after it. */
export function hashCode(tokenSigner: TokenSigner, email: string, code: string): string {
  return tokenSigner.hashSecret(`${email}:${code}`);
}
