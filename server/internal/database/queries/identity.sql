-- name: EnsureHashKeyFingerprint :one
-- Stores the fingerprint if there is none, and returns the stored one.
INSERT INTO hash_key_fingerprints (fingerprint) VALUES (@fingerprint)
ON CONFLICT (is_singleton) DO UPDATE SET fingerprint = hash_key_fingerprints.fingerprint
RETURNING fingerprint;

-- name: CreateIdentitySession :one
INSERT INTO identity_sessions (method, nonce, code_challenge, return_url, language, created_at)
VALUES (@method, @nonce, @code_challenge, @return_url, @language, @now)
RETURNING *;

-- name: GetIdentitySession :one
SELECT * FROM identity_sessions WHERE id = @id;

-- name: GetIdentitySessionByNonce :one
SELECT * FROM identity_sessions WHERE nonce = @nonce;

-- name: LockIdentitySession :one
SELECT * FROM identity_sessions WHERE id = @id FOR UPDATE;

-- name: ConfirmIdentitySession :execrows
UPDATE identity_sessions
SET state = 'confirmed',
    user_id = @user_id::uuid,
    authorization_code_digest = @authorization_code_digest,
    sealed_personal_code = @sealed_personal_code,
    response_digest = @response_digest,
    confirmed_at = @now::timestamptz
WHERE id = @id AND state = 'started';

-- name: EndIdentitySession :exec
UPDATE identity_sessions SET state = @state WHERE id = @id AND state = 'started';

-- name: ConsumeAuthorizationCode :exec
UPDATE identity_sessions SET authorization_code_digest = NULL, sealed_personal_code = NULL WHERE id = @id;

-- name: UpsertIdentifiedUser :one
INSERT INTO users (
    personal_code_hash, full_name, birth_date, is_citizen, municipality_id,
    display_name, language, id_method, identified_at, created_at
) VALUES (
    @personal_code_hash, @full_name, @birth_date, @is_citizen, @municipality_id,
    @display_name, @language, @id_method, @now, @now
)
ON CONFLICT (personal_code_hash) DO UPDATE
SET full_name = excluded.full_name,
    is_citizen = coalesce(excluded.is_citizen, users.is_citizen),
    municipality_id = coalesce(excluded.municipality_id, users.municipality_id),
    id_method = excluded.id_method,
    identified_at = excluded.identified_at
RETURNING id;

-- name: CreateSession :exec
INSERT INTO sessions (token_digest, user_id, method, identified_at, sealed_personal_code)
VALUES (@token_digest, @user_id, @method, @identified_at, @sealed_personal_code);

-- name: GetSessionWithUser :one
SELECT sqlc.embed(sessions), sqlc.embed(users)
FROM sessions JOIN users ON users.id = sessions.user_id
WHERE sessions.token_digest = @token_digest;

-- name: DeleteSession :exec
WITH deleted_push_tokens AS (DELETE FROM push_tokens WHERE session_token_digest = @token_digest)
DELETE FROM sessions WHERE token_digest = @token_digest;

-- name: EraseSealedCodesOfOldIdentifications :exec
WITH erased_identity_sessions AS (
    UPDATE identity_sessions SET sealed_personal_code = NULL
    WHERE sealed_personal_code IS NOT NULL AND confirmed_at <= @identified_before::timestamptz
)
UPDATE sessions SET sealed_personal_code = NULL
WHERE sealed_personal_code IS NOT NULL AND identified_at <= @identified_before::timestamptz;

-- name: DeleteExpiredIdentitySessions :exec
DELETE FROM identity_sessions WHERE created_at <= @created_before;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions USING users
WHERE users.id = sessions.user_id
  AND sessions.identified_at <= CASE users.role
      WHEN 'moderator' THEN @moderator_identified_before::timestamptz
      ELSE @citizen_identified_before::timestamptz
  END;
