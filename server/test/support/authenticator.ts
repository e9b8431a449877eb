import { isoCBOR } from '@simplewebauthn/server/helpers';
import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

const flags = { present: 0x01, verified: 0x04, attested: 0x40 };
const sha256 = (data) => createHash('sha256').update(data).digest();
const encode = (bytes) => Buffer.from(bytes).toString('base64url');

/** One ES256 passkey in software, so that a test can also answer as a browser never would. */
export function createAuthenticator(siteUrl: string) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = randomBytes(16);
  let uses = 0;

  const clientData = (type, challenge, origin) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  function authenticatorData(extraFlags, counter) {
    const tail = Buffer.alloc(5, flags.present | extraFlags);
    tail.writeUInt32BE(counter, 1);
    return Buffer.concat([sha256(new URL(siteUrl).hostname), tail]);
  }
  const credential = (response) => ({
    credential: { id: encode(id), rawId: encode(id), type: 'public-key', response },
  });

  return {
    register({ challenge }, { origin = siteUrl } = {}) {
      const { x, y } = publicKey.export({ format: 'jwk' });
      const [xBytes, yBytes] = [x, y].map((part) => Buffer.from(part, 'base64url'));
      // COSE: an EC2 key for ES256 on P-256, and its point.
      const coseKey = new Map([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, xBytes],
        [-3, yBytes],
      ]);
      const model = Buffer.alloc(16);
      const authData = Buffer.concat([
        authenticatorData(flags.verified | flags.attested, 0),
        model,
        Buffer.of(0, id.length),
        id,
        isoCBOR.encode(coseKey),
      ]);
      const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
      return credential({
        clientDataJSON: encode(clientData('webauthn.create', challenge, origin)),
        attestationObject: encode(isoCBOR.encode(attestation)),
      });
    },
    assert(
      { challenge },
      { origin = siteUrl, verified = true, counter = ++uses, key = privateKey } = {},
    ) {
      const client = clientData('webauthn.get', challenge, origin);
      const data = authenticatorData(verified ? flags.verified : 0, counter);
      return credential({
        clientDataJSON: encode(client),
        authenticatorData: encode(data),
        signature: encode(sign('sha256', Buffer.concat([data, sha256(client)]), key)),
      });
    },
  };
}
