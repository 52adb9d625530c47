package identity

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/crypto/nacl/box"

	"rosini.lv/server/internal/database"
)

const (
	keySize = 32
	// minimumDistinctKeyBytes rejects keys that were typed, not generated: 32 random bytes have about 30 distinct values.
	minimumDistinctKeyBytes = 20
)

// HashKey is the HMAC-SHA-256 key of personal code hashes. An unkeyed hash could be reversed by enumeration.
type HashKey []byte

// UnmarshalText reads a key of at least 32 random bytes in base64.
func (k *HashKey) UnmarshalText(encoded []byte) error {
	decoded, err := base64.StdEncoding.DecodeString(string(encoded))
	if err != nil || len(decoded) < keySize || isRepetitive(decoded) {
		return errors.New("PERSONAL_CODE_HASH_KEY must be at least 32 random bytes in base64, as from `openssl rand -base64 32`")
	}
	*k = decoded
	return nil
}

func isRepetitive(key []byte) bool {
	distinctBytes := map[byte]bool{}
	for _, keyByte := range key {
		distinctBytes[keyByte] = true
	}
	return len(distinctBytes) < minimumDistinctKeyBytes
}

// HashPersonalCode returns the value that identifies a person in the users table.
func (k HashKey) HashPersonalCode(code PersonalCode) []byte {
	return k.ComputeMAC([]byte(code.GetDigits()))
}

// HashSigner returns the value that identifies a person among the signatures of one initiative.
// Without the key, the values of one person for two initiatives cannot be linked.
func (k HashKey) HashSigner(initiativeID uuid.UUID, personalCodeHash []byte) []byte {
	return k.ComputeMAC(append(initiativeID[:], personalCodeHash...))
}

// hashResponseDigest keys digest, whose input is guessable apart from the personal code. It keeps nil.
func (k HashKey) hashResponseDigest(digest []byte) []byte {
	if digest == nil {
		return nil
	}
	return k.ComputeMAC(append([]byte("response digest"), digest...))
}

// ComputeMAC returns the HMAC of message. Callers outside this package start message with a label of their own.
func (k HashKey) ComputeMAC(message []byte) []byte {
	mac := hmac.New(sha256.New, k)
	mac.Write(message)
	return mac.Sum(nil)
}

// CheckFingerprint fails if db was created with another key, under which everyone could sign again.
func (k HashKey) CheckFingerprint(ctx context.Context, db *database.DB) error {
	fingerprint := k.ComputeMAC([]byte("key fingerprint"))
	storedFingerprint, err := db.EnsureHashKeyFingerprint(ctx, fingerprint)
	if err != nil {
		return fmt.Errorf("read hash key fingerprint: %w", err)
	}
	if !hmac.Equal(storedFingerprint, fingerprint) {
		return errors.New("PERSONAL_CODE_HASH_KEY is not the key that this database was created with")
	}
	return nil
}

// HandoverKey is the public key that seals personal codes for the hand-over. The zero value seals nothing.
type HandoverKey struct {
	PublicKey *[keySize]byte
}

// UnmarshalText reads "none", or a Curve25519 public key in base64.
func (k *HandoverKey) UnmarshalText(encoded []byte) error {
	if string(encoded) == "none" {
		*k = HandoverKey{}
		return nil
	}
	decoded, err := base64.StdEncoding.DecodeString(string(encoded))
	// Anyone can open a box that is sealed for a placeholder such as all zeros.
	if err != nil || len(decoded) != keySize || isRepetitive(decoded) {
		return errors.New("HANDOVER_PUBLIC_KEY must be `none` or the public key from `rosini handover keygen`")
	}
	k.PublicKey = (*[keySize]byte)(decoded)
	return nil
}

// IsSet reports whether personal codes are sealed and stored.
func (k HandoverKey) IsSet() bool {
	return k.PublicKey != nil
}

// SealPersonalCode returns a NaCl sealed box that holds the 11 digits, or nil if the key is not set.
func (k HandoverKey) SealPersonalCode(code PersonalCode) ([]byte, error) {
	if !k.IsSet() {
		return nil, nil
	}
	return box.SealAnonymous(nil, []byte(code.GetDigits()), k.PublicKey, rand.Reader)
}

// generateSecret returns 256 random bits in base64url.
func generateSecret() string {
	secret := make([]byte, keySize)
	rand.Read(secret)
	return base64.RawURLEncoding.EncodeToString(secret)
}

func digestSecret(secret string) []byte {
	digest := sha256.Sum256([]byte(secret))
	return digest[:]
}
