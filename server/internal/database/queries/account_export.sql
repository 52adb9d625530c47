-- name: ExportUserData :one
-- Each part lists its columns, so that a new secret or another person's id is never exported by default.
SELECT jsonb_pretty(jsonb_build_object(
    'exported_at', @now::timestamptz,
    'profile', (
        SELECT to_jsonb(profile) FROM (
            SELECT
                id, full_name, birth_date, is_citizen, municipality_id, display_name, email, email_confirmed_at,
                role, language, notify_new_initiatives, notify_my_signatures, notify_my_initiatives, notify_news,
                notifications_read_at, identified_at, id_method, deletion_requested_at, created_at
            FROM users WHERE users.id = @user_id::uuid
        ) AS profile
    ),
    'sessions', (
        SELECT coalesce(jsonb_agg(session ORDER BY identified_at), '[]') FROM (
            SELECT method, identified_at FROM sessions WHERE user_id = @user_id::uuid
        ) AS session
    ),
    'push_devices', (
        SELECT coalesce(jsonb_agg(device ORDER BY updated_at), '[]') FROM (
            SELECT platform, updated_at FROM push_tokens WHERE user_id = @user_id::uuid
        ) AS device
    ),
    'signatures', (
        SELECT coalesce(jsonb_agg(signature ORDER BY signed_at), '[]') FROM (
            SELECT
                initiative_id, title AS initiative_title, signed_at, method, affirmations, receipt_code,
                sealed_personal_code IS NOT NULL AS has_sealed_personal_code
            FROM signatures JOIN initiative_summaries ON initiative_summaries.id = signatures.initiative_id
            WHERE user_id = @user_id::uuid
        ) AS signature
    ),
    'follows', (
        SELECT coalesce(jsonb_agg(follow ORDER BY created_at), '[]') FROM (
            SELECT initiative_id, title AS initiative_title, created_at
            FROM follows JOIN initiative_summaries ON initiative_summaries.id = follows.initiative_id
            WHERE user_id = @user_id::uuid
        ) AS follow
    ),
    'initiatives', (
        SELECT coalesce(jsonb_agg(initiative ORDER BY created_at), '[]') FROM (
            SELECT
                id, status, target_type, municipality_name, title, problem, solution, author_display_name,
                signature_count, events, created_at
            FROM authored_initiatives WHERE author_id = @user_id::uuid
        ) AS initiative
    ),
    'donations', (
        SELECT coalesce(jsonb_agg(donation ORDER BY created_at), '[]') FROM (
            SELECT id, kind, amount_cents, currency, status, created_at, ended_at, (
                SELECT jsonb_agg(jsonb_build_object(
                    'period_start', period_start, 'status', donation_payments.status, 'attempted_at', attempted_at
                ) ORDER BY period_start)
                FROM donation_payments WHERE donation_id = donations.id
            ) AS payments
            FROM donations WHERE user_id = @user_id::uuid
        ) AS donation
    )
))::text;
