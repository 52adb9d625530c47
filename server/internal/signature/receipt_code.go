package signature

import (
	"crypto/rand"
	"encoding/base32"
)

// crockfordEncoding omits I, L, O and U, which people confuse with other characters.
var crockfordEncoding = base32.NewEncoding("0123456789ABCDEFGHJKMNPQRSTVWXYZ")

// GenerateReceiptCode returns 80 random bits, written like 7KQ2-M9XD-4TFA-B6HW.
func GenerateReceiptCode() string {
	var randomBytes [10]byte
	rand.Read(randomBytes[:])
	code := crockfordEncoding.EncodeToString(randomBytes[:])
	return code[:4] + "-" + code[4:8] + "-" + code[8:12] + "-" + code[12:]
}
