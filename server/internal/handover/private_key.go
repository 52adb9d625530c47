package handover

import (
	"crypto/rand"
	"encoding/base64"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"golang.org/x/crypto/curve25519"
	"golang.org/x/crypto/nacl/box"

	"rosini.lv/server/internal/spreadsheet"
)

const (
	keySize = curve25519.ScalarSize
	// birthDateDigitCount is the position of the hyphen in a written personal code.
	birthDateDigitCount = 6
)

// PrivateKey opens sealed personal codes. It is used offline, and the server never holds it.
type PrivateKey struct {
	private, public *[keySize]byte
}

// GeneratePrivateKey returns a new random key.
func GeneratePrivateKey() (PrivateKey, error) {
	public, private, err := box.GenerateKey(rand.Reader)
	if err != nil {
		return PrivateKey{}, fmt.Errorf("generate key pair: %w", err)
	}
	return PrivateKey{private: private, public: public}, nil
}

// ParsePrivateKey reads the result of Encode.
func ParsePrivateKey(encoded string) (PrivateKey, error) {
	private, err := base64.StdEncoding.DecodeString(strings.TrimSpace(encoded))
	if err != nil || len(private) != keySize {
		return PrivateKey{}, errors.New("the private key is not the 32 bytes in base64 that `rosini handover keygen` writes")
	}
	public, err := curve25519.X25519(private, curve25519.Basepoint)
	if err != nil {
		return PrivateKey{}, fmt.Errorf("derive public key: %w", err)
	}
	return PrivateKey{private: (*[keySize]byte)(private), public: (*[keySize]byte)(public)}, nil
}

// Encode returns the key in base64.
func (k PrivateKey) Encode() string {
	return base64.StdEncoding.EncodeToString(k.private[:])
}

// EncodePublicKey returns the value of HANDOVER_PUBLIC_KEY for this key.
func (k PrivateKey) EncodePublicKey() string {
	return base64.StdEncoding.EncodeToString(k.public[:])
}

// DecryptionResult counts the rows of a decrypted list.
type DecryptionResult struct {
	RowCount int
	// MissingCodeCount counts the signers who had their data deleted, or signed before the key was set.
	MissingCodeCount int
}

// DecryptSignerList copies a signer list from input to output, replacing each sealed code with the personal code.
// It opens each code with the first of keys that fits, so that a list can span a key rotation.
func DecryptSignerList(input io.Reader, output io.Writer, keys []PrivateKey) (result DecryptionResult, err error) {
	reader := spreadsheet.NewReader(input)
	columnNames, err := reader.Read()
	if err != nil {
		return result, fmt.Errorf("read header row: %w", err)
	}
	codeIndex := slices.Index(columnNames, sealedCodeColumnName)
	if codeIndex < 0 {
		return result, fmt.Errorf("the file has no column %q: it is not a signer list with sealed codes", sealedCodeColumnName)
	}
	columnNames[codeIndex] = personalCodeColumnName
	writer, err := spreadsheet.NewWriter(output, columnNames...)
	if err != nil {
		return result, err
	}

	for {
		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return result, writer.Flush()
		}
		if err != nil {
			return result, fmt.Errorf("read signer list: %w", err)
		}
		result.RowCount++
		if record[codeIndex] == "" {
			result.MissingCodeCount++
		} else if record[codeIndex], err = openSealedCode(record[codeIndex], keys); err != nil {
			return result, fmt.Errorf("row %d: %w", result.RowCount, err)
		}
		cells := make([]spreadsheet.Cell, len(record))
		for index, value := range record {
			cells[index] = spreadsheet.FormatText(value)
		}
		if err := writer.WriteRow(cells...); err != nil {
			return result, err
		}
	}
}

// openSealedCode returns the code with its hyphen, without which a spreadsheet would drop a leading zero.
func openSealedCode(encoded string, keys []PrivateKey) (string, error) {
	sealed, err := hex.DecodeString(encoded)
	if err != nil {
		return "", fmt.Errorf("decode sealed code: %w", err)
	}
	for _, key := range keys {
		if digits, isOpened := box.OpenAnonymous(nil, sealed, key.public, key.private); isOpened && len(digits) > birthDateDigitCount {
			return string(digits[:birthDateDigitCount]) + "-" + string(digits[birthDateDigitCount:]), nil
		}
	}
	return "", errors.New("the private key does not open the sealed code")
}
