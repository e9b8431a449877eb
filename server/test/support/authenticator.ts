import { isoCBOR } from '@simplewebauthn/server/helpers';
import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

const flags = { present: 0x01, verified: 0x04, attested: 0x40 };
const sha256 = (data) => createHash('sha256').update(data).digest();
const encode = (bytes) => Buffer.from(bytes).toString('base64url');

/** One ES256 passkey in software, so that a test can also answer as a browser never would. */
export function createAuthenticator(siteUrl: string, { idBytes = 16 } = {}) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = randomBytes(idBytes);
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
    register({ challenge }, { origin = siteUrl, padding = 0, attest = () => ({}) } = {}) {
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
      if (padding) coseKey.set(-99, Buffer.alloc(padding));
      const model = Buffer.alloc(16);
      const authData = Buffer.concat([
        authenticatorData(flags.verified | flags.attested, 0),
        model,
        Buffer.of(id.length >> 8, id.length),
        id,
        isoCBOR.encode(coseKey),
      ]);
      const client = clientData('webauthn.create', challenge, origin);
      const signature = sign('sha256', Buffer.concat([authData, sha256(client)]), privateKey);
      const { fmt = 'none', ...statement } = attest(signature);
      const attStmt = new Map(Object.entries(statement));
      return credential({
        clientDataJSON: encode(client),
        attestationObject: encode(
          isoCBOR.encode(new Map(Object.entries({ fmt, attStmt, authData }))),
        ),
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
