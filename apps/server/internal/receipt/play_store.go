package receipt

import (
	"crypto"
	"crypto/rsa"
	"crypto/sha1"
	"crypto/x509"
	"encoding/base64"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
)

const playStatePurchased = 0

// playReceipt is the form in which the app sends a Play purchase. Signature is base64 in JSON.
type playReceipt struct {
	OriginalJSON string `json:"originalJson"`
	Signature    []byte `json:"signature"`
}

// playPurchase is the content of playReceipt.OriginalJSON.
type playPurchase struct {
	PurchaseToken       string    `json:"purchaseToken"`
	PurchaseState       *int      `json:"purchaseState"`
	PackageName         string    `json:"packageName"`
	ObfuscatedAccountID uuid.UUID `json:"obfuscatedAccountId"`
	ProductID           string    `json:"productId"`
	Quantity            *int      `json:"quantity"`
}

func (v *StoreVerifier) verifyPlayStoreReceipt(receipt string, userID uuid.UUID) (Purchase, error) {
	var signed playReceipt
	if err := json.Unmarshal([]byte(receipt), &signed); err != nil {
		return Purchase{}, fmt.Errorf("decode JSON: %w", err)
	}
	// Play signs with SHA1withRSA; the algorithm is not configurable.
	digest := sha1.Sum([]byte(signed.OriginalJSON))
	if err := rsa.VerifyPKCS1v15(v.playStoreKey, crypto.SHA1, digest[:], signed.Signature); err != nil {
		return Purchase{}, fmt.Errorf("verify signature: %w", err)
	}

	var purchase playPurchase
	err := json.Unmarshal([]byte(signed.OriginalJSON), &purchase)
	switch {
	case err != nil:
		return Purchase{}, fmt.Errorf("decode originalJson: %w", err)
	case purchase.PurchaseState == nil || *purchase.PurchaseState != playStatePurchased:
		return Purchase{}, fmt.Errorf("purchaseState is not %d", playStatePurchased)
	case purchase.PackageName != v.apps.AndroidPackageName:
		return Purchase{}, fmt.Errorf("packageName is %q, expected %q", purchase.PackageName, v.apps.AndroidPackageName)
	case purchase.ObfuscatedAccountID != userID:
		return Purchase{}, fmt.Errorf("obfuscatedAccountId is not the id of user %s", userID)
	}
	return newPurchase(purchase.ProductID, purchase.PurchaseToken, lo.FromPtrOr(purchase.Quantity, 1))
}

func parseRSAPublicKey(encoded string) (*rsa.PublicKey, error) {
	der, err := base64.StdEncoding.DecodeString(encoded)
	if err != nil {
		return nil, err
	}
	key, err := x509.ParsePKIXPublicKey(der)
	if err != nil {
		return nil, err
	}
	rsaKey, ok := key.(*rsa.PublicKey)
	if !ok {
		return nil, fmt.Errorf("key type is %T, expected RSA", key)
	}
	return rsaKey, nil
}
