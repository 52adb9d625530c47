package notification

import (
	"context"
	"crypto/hmac"
	"encoding/base64"
	"encoding/binary"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
)

// LinkPurpose is the action that a link in an e-mail allows, and a segment of its path.
type LinkPurpose string

// The purposes.
const (
	PurposeConfirm     LinkPurpose = "confirm"
	PurposeUnsubscribe LinkPurpose = "unsubscribe"
)

const (
	confirmationLinkLifetime = 48 * time.Hour
	linkMACSize              = 16
)

// ErrInvalidLink means that a link is damaged or expired, or confirms an address that the user no longer has.
var ErrInvalidLink = errors.New("e-mail link is invalid")

// linkToken is the signed content of a link. It holds no address, and the server stores nothing for it.
type linkToken struct {
	UserID       uuid.UUID
	IssuedAtUnix int64
	// AddressMAC ties the link to the address that received it.
	AddressMAC [linkMACSize]byte
	// Signature covers the purpose and the fields above.
	Signature [linkMACSize]byte
}

func (s *Service) computeAddressMAC(recipient emailRecipient) [linkMACSize]byte {
	return [linkMACSize]byte(s.HashKey.ComputeMAC(slices.Concat([]byte("email address "), recipient.ID[:], []byte(recipient.Email))))
}

func (s *Service) computeSignature(purpose LinkPurpose, token linkToken) [linkMACSize]byte {
	message := fmt.Appendf(nil, "email link %s %s %d %x", purpose, token.UserID, token.IssuedAtUnix, token.AddressMAC)
	return [linkMACSize]byte(s.HashKey.ComputeMAC(message))
}

func (s *Service) buildLinkURL(purpose LinkPurpose, recipient emailRecipient) string {
	token := linkToken{UserID: recipient.ID, IssuedAtUnix: s.Clock.Now().Unix(), AddressMAC: s.computeAddressMAC(recipient)}
	token.Signature = s.computeSignature(purpose, token)
	// Append fails only for a type with no fixed size.
	encoded, _ := binary.Append(nil, binary.BigEndian, token)
	return s.PublicURL + "/email/" + string(purpose) + "/" + base64.RawURLEncoding.EncodeToString(encoded)
}

// Link is a verified link.
type Link struct {
	userID uuid.UUID
	// Address and Language are empty if the user no longer has the address that received the link.
	Address  string
	Language string
}

// VerifyLink reads the token of a link, and changes nothing. It returns ErrInvalidLink.
func (s *Service) VerifyLink(ctx context.Context, purpose LinkPurpose, encodedToken string) (Link, error) {
	token, isAuthentic := s.decodeToken(purpose, encodedToken)
	if !isAuthentic {
		return Link{}, ErrInvalidLink
	}
	recipient, err := s.DB.GetEmailRecipient(ctx, token.UserID)
	if err != nil && !database.IsNoRows(err) {
		return Link{}, fmt.Errorf("get e-mail recipient: %w", err)
	}
	link := Link{userID: token.UserID}
	if err == nil && s.computeAddressMAC(recipient) == token.AddressMAC {
		link.Address, link.Language = recipient.Email, string(recipient.Language)
	}
	isExpired := s.Clock.Now().Sub(time.Unix(token.IssuedAtUnix, 0)) >= confirmationLinkLifetime
	if purpose == PurposeConfirm && (isExpired || link.Address == "") {
		return Link{}, ErrInvalidLink
	}
	return link, nil
}

func (s *Service) decodeToken(purpose LinkPurpose, encodedToken string) (token linkToken, isAuthentic bool) {
	decoded, err := base64.RawURLEncoding.DecodeString(encodedToken)
	if err != nil {
		return linkToken{}, false
	}
	if _, err := binary.Decode(decoded, binary.BigEndian, &token); err != nil {
		return linkToken{}, false
	}
	expectedSignature := s.computeSignature(purpose, token)
	return token, hmac.Equal(token.Signature[:], expectedSignature[:])
}

// ConfirmAddress confirms the address of a link with PurposeConfirm. It is idempotent, and returns ErrInvalidLink.
func (s *Service) ConfirmAddress(ctx context.Context, link Link) error {
	rowCount, err := s.DB.ConfirmUserEmail(ctx, database.ConfirmUserEmailParams{ID: link.userID, Email: link.Address, Now: s.Clock.Now()})
	if err != nil {
		return fmt.Errorf("confirm e-mail address of user %s: %w", link.userID, err)
	}
	if rowCount == 0 {
		return ErrInvalidLink
	}
	return nil
}

// UnsubscribeAddress removes the address of a link with PurposeUnsubscribe from its account. It is idempotent.
func (s *Service) UnsubscribeAddress(ctx context.Context, link Link) error {
	if err := s.DB.RemoveUserEmail(ctx, database.RemoveUserEmailParams{ID: link.userID, Email: link.Address}); err != nil {
		return fmt.Errorf("remove e-mail address of user %s: %w", link.userID, err)
	}
	return nil
}
