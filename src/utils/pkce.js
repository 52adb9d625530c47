import * as Crypto from 'expo-crypto';

const VERIFIER_BYTE_COUNT = 32;

function toBase64Url(base64) {
  return base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=+$/, '');
}

/** Creates a random code verifier and its S256 code challenge (RFC 7636). */
export async function createPkcePair() {
  const randomBytes = await Crypto.getRandomBytesAsync(VERIFIER_BYTE_COUNT);
  const codeVerifier = toBase64Url(btoa(String.fromCharCode(...randomBytes)));
  const digest = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: Crypto.CryptoEncoding.BASE64,
  });
  return { codeVerifier, codeChallenge: toBase64Url(digest) };
}
