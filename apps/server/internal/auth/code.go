package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/mail"
	"goodturn/server/internal/model"
	"goodturn/server/internal/textinput"
	"goodturn/server/internal/user"
)

const (
	codeLifetime   = 10 * time.Minute
	codeValueCount = 1_000_000
)

// RequestSignInCode sends a code. It behaves the same for known and unknown addresses.
func (s *Service) RequestSignInCode(ctx context.Context, input api.CodeRequest, ipAddress string) error {
	email, err := parseEmail(input.Email)
	if err != nil {
		return err
	}
	return s.sendCode(ctx, model.EmailCode{Email: email, IPAddress: ipAddress}, mail.PurposeSignIn)
}

// VerifySignInCode consumes a code and opens a session, creating the account on first sign-in.
func (s *Service) VerifySignInCode(ctx context.Context, input api.CodeVerification) (api.SessionGrant, error) {
	email, err := parseEmail(input.Email)
	if err != nil {
		return api.SessionGrant{}, err
	}
	if err := s.consumeCode(ctx, email, input.Code, nil); err != nil {
		return api.SessionGrant{}, err
	}
	account, err := database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (model.User, error) {
		return user.FindOrCreate(tx, email)
	})
	if err != nil {
		return api.SessionGrant{}, err
	}
	return s.CreateSession(ctx, account.ID, lo.FromPtr(input.DeviceName))
}

// sendCode completes row, which holds the address and the requester, stores it and sends its code.
func (s *Service) sendCode(ctx context.Context, row model.EmailCode, purpose mail.Purpose) error {
	number, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)

	err = s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		if err := checkCodeRequestLimit(tx, row.Email, row.IPAddress); err != nil {
			return err
		}
		row.ID, row.CodeHash, row.CreatedAt = uuid.New(), s.hashCode(row.Email, code), tx.Now
		return tx.Create(&row).Error
	})
	if err != nil {
		return fmt.Errorf("store code: %w", err)
	}

	message := mail.CodeMessage{Address: row.Email, Code: code, Purpose: purpose, Lifetime: codeLifetime}
	if err := s.sender.SendCode(ctx, message); err != nil {
		// An undelivered code does not count toward the request limit.
		deleteErr := s.db.WithContext(context.WithoutCancel(ctx)).Delete(&row).Error
		refusal := apperror.New(apperror.Unavailable, api.ErrorCodeMailUnavailable, "the mail server is unavailable")
		if errors.Is(err, mail.ErrAddressRejected) {
			refusal = apperror.NewInvalidField("email", api.FieldErrorCodeInvalid)
		}
		return errors.Join(refusal, err, deleteErr)
	}
	return nil
}

// consumeCode invalidates every open code of the address if input matches one. userID is the
// requester of an e-mail change, or nil for a sign-in.
func (s *Service) consumeCode(ctx context.Context, email, input string, userID *uuid.UUID) error {
	codeHash := s.hashCode(email, strings.Join(strings.Fields(input), ""))

	// A wrong code commits its failed attempt, so the transaction reports it as a value.
	isMatch, err := database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (bool, error) {
		if err := checkAttemptLimits(tx, email); err != nil {
			return false, err
		}
		const openCodes = "email = ? AND user_id IS NOT DISTINCT FROM ? AND consumed_at IS NULL"
		isMatch, err := database.HasRows(tx.Model(&model.EmailCode{}).Where(openCodes, email, userID).
			Where("code_hash = ? AND created_at > ?", codeHash, tx.Now.Add(-codeLifetime)))
		if err != nil {
			return false, err
		}
		if !isMatch {
			return false, tx.Create(&model.FailedCodeAttempt{ID: uuid.New(), Email: email, CreatedAt: tx.Now}).Error
		}
		return true, tx.Model(&model.EmailCode{}).Where(openCodes, email, userID).Update("consumed_at", tx.Now).Error
	})
	if err != nil {
		return fmt.Errorf("consume code: %w", err)
	}
	if !isMatch {
		return apperror.New(apperror.Unauthorized, api.ErrorCodeInvalidCode, "code is wrong, used or expired")
	}
	return nil
}

func (s *Service) hashCode(email, code string) []byte {
	digest := hmac.New(sha256.New, s.secret)
	digest.Write([]byte("email-code\n" + email + "\n" + code))
	return digest.Sum(nil)
}

// parseEmail normalizes input and refuses anything but a bare address, such as "Ana <ana@example.com>".
func parseEmail(input string) (string, error) {
	email := textinput.NormalizeEmail(input)
	address, err := netmail.ParseAddress(email)
	if err != nil || address.Address != email {
		return "", apperror.NewInvalidField("email", api.FieldErrorCodeInvalid)
	}
	return email, nil
}
