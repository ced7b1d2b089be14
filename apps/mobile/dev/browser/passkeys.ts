import type { Passkeys } from '../../src/services/passkeys';

async function serializeCredential(request: Promise<Credential | null>) {
  try {
    const credential = await request;
    return credential instanceof PublicKeyCredential ? { ...credential.toJSON() } : null;
  } catch (error) {
    // A browser reports a cancellation as NotAllowedError.
    if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
    throw error;
  }
}

// The parse functions validate the options that these assertions type.
export const browserPasskeys: Passkeys = {
  isSupported: () =>
    'PublicKeyCredential' in globalThis && 'parseCreationOptionsFromJSON' in PublicKeyCredential,
  createCredential(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
      options as PublicKeyCredentialCreationOptionsJSON,
    );
    return serializeCredential(navigator.credentials.create({ publicKey }));
  },
  getCredential(options) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
      options as PublicKeyCredentialRequestOptionsJSON,
    );
    return serializeCredential(navigator.credentials.get({ publicKey }));
  },
};
