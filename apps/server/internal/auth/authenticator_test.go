package auth_test

import (
	"crypto/ed25519"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"encoding/binary"
	"encoding/json"
	"slices"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/protocol/webauthncbor"
	"github.com/go-webauthn/webauthn/protocol/webauthncose"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
)

const relyingPartyID = "goodturn.example.com"

var encodeBase64URL = base64.RawURLEncoding.EncodeToString

// fakeAuthenticator holds one discoverable credential and answers challenges as a phone would.
type fakeAuthenticator struct {
	userID       uuid.UUID
	credentialID []byte
	publicKey    ed25519.PublicKey
	privateKey   ed25519.PrivateKey
	origin       string
	flags        protocol.AuthenticatorFlags
	signCount    uint32
}

func newAuthenticator(userID uuid.UUID) *fakeAuthenticator {
	publicKey, privateKey := lo.Must2(ed25519.GenerateKey(nil))
	return &fakeAuthenticator{
		userID:       userID,
		credentialID: []byte(rand.Text()),
		publicKey:    publicKey,
		privateKey:   privateKey,
		origin:       "https://" + relyingPartyID,
		flags:        protocol.FlagUserPresent | protocol.FlagUserVerified | protocol.FlagBackupEligible | protocol.FlagBackupState,
	}
}

func (a *fakeAuthenticator) createAttestation(challenge api.PasskeyChallenge) api.PasskeyResponse {
	const keyTypeLabel, algorithmLabel, curveLabel, publicKeyLabel = 1, 3, -1, -2
	coseKey := lo.Must(webauthncbor.Marshal(map[int]any{
		keyTypeLabel:   webauthncose.OctetKey,
		algorithmLabel: webauthncose.AlgEdDSA,
		curveLabel:     webauthncose.Ed25519,
		publicKeyLabel: []byte(a.publicKey),
	}))
	aaguid, idLength := make([]byte, 16), binary.BigEndian.AppendUint16(nil, uint16(len(a.credentialID)))
	data := slices.Concat(a.buildAuthenticatorData(protocol.FlagAttestedCredentialData), aaguid, idLength, a.credentialID, coseKey)
	attestation := lo.Must(webauthncbor.Marshal(map[string]any{"fmt": "none", "attStmt": map[string]any{}, "authData": data}))
	return a.buildResponse(challenge, map[string]string{
		"clientDataJSON":    encodeBase64URL(a.buildClientData(protocol.CreateCeremony, challenge)),
		"attestationObject": encodeBase64URL(attestation),
	})
}

func (a *fakeAuthenticator) createAssertion(challenge api.PasskeyChallenge) api.PasskeyResponse {
	data, clientData := a.buildAuthenticatorData(0), a.buildClientData(protocol.AssertCeremony, challenge)
	clientDataHash := sha256.Sum256(clientData)
	return a.buildResponse(challenge, map[string]string{
		"clientDataJSON":    encodeBase64URL(clientData),
		"authenticatorData": encodeBase64URL(data),
		"signature":         encodeBase64URL(ed25519.Sign(a.privateKey, slices.Concat(data, clientDataHash[:]))),
		"userHandle":        encodeBase64URL(a.userID[:]),
	})
}

func (a *fakeAuthenticator) buildAuthenticatorData(extraFlags protocol.AuthenticatorFlags) []byte {
	idHash := sha256.Sum256([]byte(relyingPartyID))
	return binary.BigEndian.AppendUint32(append(idHash[:], byte(a.flags|extraFlags)), a.signCount)
}

func (a *fakeAuthenticator) buildClientData(ceremony protocol.CeremonyType, challenge api.PasskeyChallenge) []byte {
	return lo.Must(json.Marshal(map[string]any{"type": ceremony, "challenge": challenge.Options["challenge"], "origin": a.origin}))
}

func (a *fakeAuthenticator) buildResponse(challenge api.PasskeyChallenge, response map[string]string) api.PasskeyResponse {
	id := encodeBase64URL(a.credentialID)
	return api.PasskeyResponse{
		ChallengeID: challenge.ChallengeID,
		Credential:  map[string]any{"id": id, "rawId": id, "type": "public-key", "response": response},
		DeviceName:  new("Pixel 9"),
	}
}
