openapi: 3.0.3
info:
  title: Rosini API
  version: 1.0.0
  description: |
    The contract between the Rosini app and its server.

    A list is `{items, next_cursor}`. A refusal is `{code, message, fields?}`, with `message` in the
    `Accept-Language` (Latvian by default).

    The server enforces each operation's `security` and these extensions:

    | Extension | Meaning | Default |
    |---|---|---|
    | `x-cacheable` | The response is public and has an ETag | `no-store` |
    | `x-rate-limit` | Requests a minute, per user or else per address | The general limit only |
    | `x-max-body-bytes` | Size limit of the request body | 131072 |
    | `x-timeout-seconds` | Time limit of the request | 12 |

    Operations tagged `browser` serve web pages, redirects or WebSockets, and have no generated handler.

paths:
  /health:
    get:
      operationId: getHealth
      summary: Report whether the server reaches its database
      tags: [platform]
      responses:
        '200':
          description: The server is ready.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, example: ok }
        default: { $ref: '#/components/responses/Refused' }

  /config:
    get:
      operationId: getConfig
      summary: Describe what this server offers
      tags: [platform]
      x-cacheable: true
      responses:
        '200':
          description: The public configuration.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PublicConfig' }
        default: { $ref: '#/components/responses/Refused' }

  /identity/sessions:
    post:
      operationId: createIdentitySession
      summary: Start an identification
      tags: [identity]
      x-rate-limit: 300
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [method, code_challenge, return_url]
              properties:
                method: { $ref: '#/components/schemas/IdentificationMethod' }
                code_challenge:
                  type: string
                  description: The PKCE S256 challenge.
                  pattern: '^[A-Za-z0-9_-]{43}$'
                return_url: { type: string, maxLength: 500, example: 'rosini://identity' }
      responses:
        '201':
          description: The identity session. Open `provider_url` in an in-app browser.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IdentitySession' }
        default: { $ref: '#/components/responses/Refused' }

  /identity/sessions/{id}/form:
    get:
      operationId: getIdentityForm
      summary: Show the page that posts the request form to a bank
      description: This is a bank's `provider_url`. It sets the cookie that ties a response with no nonce to the identity session.
      tags: [browser]
      x-rate-limit: 300
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: An HTML page that submits itself.
        '303':
          description: The identity session has expired or ended. Redirects to `return_url` with `error`.
        '400':
          description: An HTML page that says that there is no such identity session.

  /identity/callback/{method}:
    parameters:
      - name: method
        in: path
        required: true
        schema: { $ref: '#/components/schemas/IdentificationMethod' }
    get:
      operationId: receiveIdentityCallbackQuery
      summary: Receive a provider's response as a query string
      tags: [browser]
      responses:
        '303':
          description: Redirects to `return_url` with `authorization_code`, or with `error` set to `cancelled`, `failed` or `session_expired`.
        '400':
          description: An HTML page that says that the response belongs to no identity session.
    post:
      operationId: receiveIdentityCallbackForm
      summary: Receive a provider's response as a form
      tags: [browser]
      responses:
        '303':
          description: As for GET.
        '400':
          description: An HTML page that says that the response belongs to no identity session.

  /identity/sessions/{id}/token:
    post:
      operationId: exchangeAuthorizationCode
      summary: Exchange the authorization code for a token, once
      description: Refuses with 403 `session_expired` or `identification_failed`.
      tags: [identity]
      x-rate-limit: 300
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [authorization_code, code_verifier]
              properties:
                authorization_code: { type: string, maxLength: 100 }
                code_verifier: { type: string, pattern: '^[A-Za-z0-9._~-]{43,128}$' }
      responses:
        '200':
          description: The bearer token and its user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenGrant' }
        default: { $ref: '#/components/responses/Refused' }

  /session:
    delete:
      operationId: deleteSession
      summary: Sign out
      tags: [identity]
      security: [bearerAuth: []]
      responses:
        '204':
          description: The token is revoked.
        default: { $ref: '#/components/responses/Refused' }

  /municipalities:
    get:
      operationId: listMunicipalities
      summary: List all municipalities
      tags: [initiatives]
      x-cacheable: true
      responses:
        '200':
          description: The municipalities, state cities first, on one page.
          content:
            application/json:
              schema:
                type: object
                required: [items, next_cursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Municipality' }
                  next_cursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Refused' }

  /initiatives:
    get:
      operationId: listInitiatives
      summary: List and search published initiatives
      tags: [initiatives]
      x-cacheable: true
      parameters:
        - name: status
          in: query
          description: '`collecting`, the default, is all that can be signed now, `threshold_reached` included.'
          schema:
            type: string
            enum: [collecting, threshold_reached, submitted, accepted, declined, expired, all]
        - name: target_type
          in: query
          schema: { $ref: '#/components/schemas/TargetType' }
        - name: municipality_id
          in: query
          schema: { type: integer, format: int32 }
        - name: topic
          in: query
          schema: { $ref: '#/components/schemas/Topic' }
        - name: search
          in: query
          description: Words that must all occur. Letter case, diacritics and endings are ignored.
          schema: { type: string, maxLength: 120 }
        - name: sort
          in: query
          description: '`trending`, the default, is by the signatures of the last 7 days.'
          schema:
            type: string
            enum: [trending, newest, most_signed, closing_soon]
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of initiatives.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InitiativePage' }
        default: { $ref: '#/components/responses/Refused' }
    post:
      operationId: createInitiative
      summary: Save a new draft, or submit it for review
      description: |
        A repeat of the request returns the same initiative. Refuses with `validation_failed`,
        `draft_limit_reached`, and `revision_conflict` if the `id` exists with another text.
      tags: [drafts]
      security: [bearerAuth: []]
      x-rate-limit: 60
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewDraft' }
      responses:
        '201':
          description: The stored initiative.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthoredInitiative' }
        default: { $ref: '#/components/responses/Refused' }

  /initiatives/{id}:
    get:
      operationId: getInitiative
      summary: Read a published initiative
      tags: [initiatives]
      x-cacheable: true
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The initiative.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InitiativeDetail' }
        default: { $ref: '#/components/responses/Refused' }
    put:
      operationId: updateInitiative
      summary: Replace the text of a draft or a rejected initiative, and optionally submit it for review
      description: |
        A repeat of the request changes nothing. Refuses with `validation_failed`, `revision_conflict`,
        `invalid_transition` in any other status, and `not_found` for anyone but the author.
      tags: [drafts]
      security: [bearerAuth: []]
      x-rate-limit: 120
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DraftUpdate' }
      responses:
        '200':
          description: The stored initiative, with its new `revision`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthoredInitiative' }
        default: { $ref: '#/components/responses/Refused' }
    delete:
      operationId: deleteInitiative
      summary: Delete a draft or a rejected initiative
      description: Refuses with `invalid_transition` in any other status, and `not_found` for anyone but the author.
      tags: [drafts]
      security: [bearerAuth: []]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: The initiative and its review history are deleted.
        default: { $ref: '#/components/responses/Refused' }

  /initiatives/{id}/follows:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: followInitiative
      summary: Follow an initiative (idempotent)
      tags: [initiatives]
      security: [bearerAuth: []]
      x-rate-limit: 120
      responses:
        '204':
          description: The user follows the initiative.
        default: { $ref: '#/components/responses/Refused' }
    delete:
      operationId: unfollowInitiative
      summary: Stop following an initiative (idempotent)
      tags: [initiatives]
      security: [bearerAuth: []]
      responses:
        '204':
          description: The user does not follow the initiative.
        default: { $ref: '#/components/responses/Refused' }

  /me/follows:
    get:
      operationId: listFollowedInitiatives
      summary: List the initiatives that the user follows, latest follow first
      tags: [initiatives]
      security: [bearerAuth: []]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of initiatives.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InitiativePage' }
        default: { $ref: '#/components/responses/Refused' }

  /initiatives/{id}/signing-status:
    get:
      operationId: getSigningStatus
      summary: Report whether the user has signed, follows, and can sign now
      tags: [signing]
      security: [bearerAuth: []]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The user's participation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SigningStatus' }
        default: { $ref: '#/components/responses/Refused' }

  /initiatives/{id}/signatures:
    post:
      operationId: createSignature
      summary: Sign an initiative, and follow it
      description: |
        Refuses with 409 `duplicate` (with `signed_at`) or `closed`, or with 403 `too_young`,
        `not_citizen`, `not_resident`, `session_expired` or `affirmation_required`.
      tags: [signing]
      security: [bearerAuth: []]
      x-rate-limit: 60
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                affirmations:
                  type: array
                  maxItems: 3
                  items: { $ref: '#/components/schemas/Affirmation' }
      responses:
        '201':
          description: The new signature.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CreatedSignature' }
        default: { $ref: '#/components/responses/Refused' }

  /me/signatures:
    get:
      operationId: listSignatures
      summary: List the user's signatures, latest first
      tags: [signing]
      security: [bearerAuth: []]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of signed initiatives.
          content:
            application/json:
              schema:
                type: object
                required: [items, next_cursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/SignedInitiative' }
                  next_cursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Refused' }

  /initiatives/{id}/daily-counts:
    get:
      operationId: listDailyCounts
      summary: List the signatures of each day
      tags: [campaign]
      x-cacheable: true
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The days that have signatures, oldest first, on one page. They add up to `signature_count`.
          content:
            application/json:
              schema:
                type: object
                required: [items, next_cursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/DailyCount' }
                  next_cursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Refused' }

  /initiatives/{id}/receipts.txt:
    get:
      operationId: getReceiptList
      summary: Download the receipt code of every signature
      tags: [campaign]
      x-rate-limit: 120
      x-timeout-seconds: 60
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: One code a line, in byte order, each followed by a line feed.
          content:
            text/plain:
              schema: { type: string }
        default: { $ref: '#/components/responses/Refused' }

  /initiatives/{id}/live:
    get:
      operationId: watchLiveCount
      summary: Watch the count over a WebSocket
      tags: [browser]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '101':
          description: |
            The server sends `{"signature_count": 8412, "status": "collecting"}` on connection, within a second
            of each change, and at least every 25 seconds. The client sends nothing but pongs.
        default: { $ref: '#/components/responses/Refused' }

  /me/signatures/{id}:
    delete:
      operationId: withdrawSignature
      summary: Withdraw the user's signature from an initiative (idempotent)
      description: '`id` is the initiative''s. Refuses with 409 `closed` or 403 `session_expired`.'
      tags: [campaign]
      security: [bearerAuth: []]
      x-rate-limit: 20
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The initiative has no signature of the user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Withdrawal' }
        default: { $ref: '#/components/responses/Refused' }

  /i/{id}:
    get:
      operationId: getSharePage
      summary: Read an initiative as a web page
      tags: [browser]
      parameters:
        - $ref: '#/components/parameters/ID'
        - name: lang
          in: query
          description: Overrides `Accept-Language`.
          schema: { $ref: '#/components/schemas/Language' }
      responses:
        '200':
          description: The page, with Open Graph tags.
        '404':
          description: A page that says that no such initiative is published.
        '410':
          description: A page with the reason for the initiative's removal.

  /i/{id}/image.png:
    get:
      operationId: getShareImage
      summary: Get the 1200×630 preview image, with the title and the progress
      tags: [browser]
      parameters:
        - $ref: '#/components/parameters/ID'
        - name: lang
          in: query
          description: Overrides `Accept-Language`.
          schema: { $ref: '#/components/schemas/Language' }
      responses:
        '200':
          description: The PNG image. The server redraws it for a new count at most once a minute.
        default: { $ref: '#/components/responses/Refused' }

  /i/{id}/qr.svg:
    get:
      operationId: getShareQRCode
      summary: Get a QR code of the share page's address
      tags: [browser]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The SVG image.
        default: { $ref: '#/components/responses/Refused' }

  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAppSiteAssociation
      summary: Let iOS open share links in the app
      tags: [browser]
      responses:
        '200':
          description: The association file. It exists only if `IOS_APP_IDS` is set.
        default: { $ref: '#/components/responses/Refused' }

  /.well-known/assetlinks.json:
    get:
      operationId: getAndroidAssetLinks
      summary: Let Android open share links in the app
      tags: [browser]
      responses:
        '200':
          description: The statement list. It exists only if `ANDROID_CERTIFICATE_FINGERPRINTS` is set.
        default: { $ref: '#/components/responses/Refused' }

  /me/initiatives:
    get:
      operationId: listAuthoredInitiatives
      summary: List the user's own initiatives in every status, newest first
      tags: [drafts]
      security: [bearerAuth: []]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of initiatives, with their texts, so that the app can edit them offline.
          content:
            application/json:
              schema:
                type: object
                required: [items, next_cursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/AuthoredInitiative' }
                  next_cursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Refused' }

  /me/initiatives/{id}:
    get:
      operationId: getAuthoredInitiative
      summary: Read one of the user's own initiatives
      tags: [drafts]
      security: [bearerAuth: []]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The initiative.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthoredInitiative' }
        default: { $ref: '#/components/responses/Refused' }

  /similar-initiatives:
    get:
      operationId: listSimilarInitiatives
      summary: List published initiatives whose title shares significant words with a title
      tags: [drafts]
      security: [bearerAuth: []]
      x-rate-limit: 120
      parameters:
        - name: title
          in: query
          required: true
          schema: { type: string, maxLength: 120 }
      responses:
        '200':
          description: At most three initiatives, the closest first, on one page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InitiativePage' }
        default: { $ref: '#/components/responses/Refused' }

  /moderation/queue-counts:
    get:
      operationId: getQueueCounts
      summary: Count the initiatives that wait for a moderator
      tags: [moderation]
      security: [moderatorAuth: []]
      responses:
        '200':
          description: The length of each queue.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QueueCounts' }
        default: { $ref: '#/components/responses/Refused' }

  /moderation/initiatives:
    get:
      operationId: listQueue
      summary: List the initiatives that wait for a moderator, longest waiting first
      tags: [moderation]
      security: [moderatorAuth: []]
      parameters:
        - name: status
          in: query
          description: '`in_review`, the default, is the review queue.'
          schema: { type: string, enum: [in_review, threshold_reached, submitted] }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of the queue.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QueuePage' }
        default: { $ref: '#/components/responses/Refused' }

  /moderation/initiatives/{id}:
    get:
      operationId: getModeratedInitiative
      summary: Read an initiative in any status but `draft`
      tags: [moderation]
      security: [moderatorAuth: []]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The initiative.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModeratedInitiative' }
        default: { $ref: '#/components/responses/Refused' }

  /moderation/initiatives/{id}/approval:
    post:
      operationId: approveInitiative
      summary: Publish an initiative in review
      description: Refuses with `own_initiative`, `invalid_transition`, `revision_conflict` and `validation_failed`.
      tags: [moderation]
      security: [moderatorAuth: []]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Approval' }
      responses:
        '200':
          description: The initiative after the action.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModeratedInitiative' }
        default: { $ref: '#/components/responses/Refused' }

  /moderation/initiatives/{id}/rejection:
    post:
      operationId: rejectInitiative
      summary: Return an initiative in review to its author
      description: Refuses with `own_initiative`, `invalid_transition`, `revision_conflict` and `validation_failed`.
      tags: [moderation]
      security: [moderatorAuth: []]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Rejection' }
      responses:
        '200':
          description: The initiative after the action.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModeratedInitiative' }
        default: { $ref: '#/components/responses/Refused' }

  /moderation/initiatives/{id}/status:
    post:
      operationId: recordInitiativeStatus
      summary: Record the submission, the outcome or the removal
      description: Refuses with `own_initiative`, `invalid_transition` and `validation_failed`.
      tags: [moderation]
      security: [moderatorAuth: []]
      x-timeout-seconds: 60
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StatusChange' }
      responses:
        '200':
          description: The initiative after the action.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModeratedInitiative' }
        default: { $ref: '#/components/responses/Refused' }

  /moderation/initiatives/{id}/deadline-extension:
    post:
      operationId: extendDeadline
      summary: Move the deadline to a later date
      description: Refuses with `own_initiative`, `invalid_transition` and `validation_failed`.
      tags: [moderation]
      security: [moderatorAuth: []]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeadlineExtension' }
      responses:
        '200':
          description: The initiative after the action.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModeratedInitiative' }
        default: { $ref: '#/components/responses/Refused' }

  /moderation/initiatives/{id}/signatures.csv:
    get:
      operationId: exportSignerList
      summary: Stream the hand-over list
      description: |
        Needs an identification within the last 10 minutes, and is audited.
        Refuses with `own_initiative`, `not_submitted` and `session_expired`.
      tags: [moderation]
      security: [moderatorAuth: []]
      x-rate-limit: 10
      x-timeout-seconds: 600
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: One row per signature, in UTF-8 with a byte order mark, separated by semicolons.
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Refused' }

  /moderation/initiatives/{id}/cover-sheet.html:
    get:
      operationId: exportCoverSheet
      summary: Render the cover sheet of the hand-over list
      description: |
        Needs an identification within the last 10 minutes, and is audited.
        Refuses with `own_initiative`, `not_submitted` and `session_expired`.
      tags: [moderation]
      security: [moderatorAuth: []]
      x-rate-limit: 10
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: A self-contained page for A4.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Refused' }

  /moderation/municipalities/{id}:
    patch:
      operationId: updateMunicipality
      summary: Set the threshold of a municipality's future initiatives
      tags: [moderation]
      security: [moderatorAuth: []]
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: integer, format: int32 }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [signature_threshold]
              properties:
                signature_threshold: { type: integer, format: int32, minimum: 1, maximum: 100000 }
      responses:
        '200':
          description: The municipality.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Municipality' }
        default: { $ref: '#/components/responses/Refused' }

  /moderation/audit-log:
    get:
      operationId: listAuditLog
      summary: List the actions of moderators, jobs and the operator, newest first
      tags: [moderation]
      security: [moderatorAuth: []]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of the log.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditLogPage' }
        default: { $ref: '#/components/responses/Refused' }

  /donations:
    post:
      operationId: createDonation
      summary: Donate by card
      description: |
        A repeat of a request returns the same donation in its current state, and never charges again.
        A declined card is a donation with the status `failed`, not a refusal.

        Refuses with 401 for a monthly donation without a token; 409 `idempotency_key_reused`,
        `monthly_donation_exists` or `card_donations_unavailable`; 422 for an amount out of range;
        or 429 `too_many_declines`.
      tags: [donations]
      security: [{}, bearerAuth: []]
      x-rate-limit: 10
      x-max-body-bytes: 8192
      parameters:
        - name: Idempotency-Key
          in: header
          required: true
          description: A random value, such as a UUID, that the client keeps until the status is final.
          schema: { type: string, maxLength: 128, pattern: '^[!-~]+$' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [kind, amount_cents, nonce]
              properties:
                kind: { $ref: '#/components/schemas/DonationKind' }
                amount_cents: { type: integer, format: int32, description: From 200 to 100000. }
                nonce:
                  type: string
                  description: The single-use token from the processor's payment sheet.
                  minLength: 1
                  maxLength: 4096
      responses:
        '201':
          description: The donation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Donation' }
        default: { $ref: '#/components/responses/Refused' }

  /donations/{id}:
    get:
      operationId: getDonation
      summary: Read a donation, after asking the processor for the outcome of a pending one
      description: A user's donation needs that user's token. A visitor's needs only its id.
      tags: [donations]
      security: [{}, bearerAuth: []]
      x-rate-limit: 240
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The donation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Donation' }
        default: { $ref: '#/components/responses/Refused' }
    delete:
      operationId: cancelDonation
      summary: Cancel the user's monthly donation
      description: Idempotent. Refuses a one-time donation with 409 `donation_not_monthly`.
      tags: [donations]
      security: [bearerAuth: []]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: No further charge is sent.
        default: { $ref: '#/components/responses/Refused' }

  /me/donations:
    get:
      operationId: listDonations
      summary: List the user's donations with their payments, latest first
      tags: [donations]
      security: [bearerAuth: []]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of donations.
          content:
            application/json:
              schema:
                type: object
                required: [items, next_cursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/DonationWithPayments' }
                  next_cursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Refused' }

  /me/donations/summary:
    get:
      operationId: getDonationSummary
      summary: Read the user's monthly donation and total
      tags: [donations]
      security: [bearerAuth: []]
      responses:
        '200':
          description: The summary.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DonationSummary' }
        default: { $ref: '#/components/responses/Refused' }

  /moderation/donation-totals:
    get:
      operationId: getDonationTotals
      summary: Sum the succeeded card payments of the last 24 months
      tags: [donations]
      security: [moderatorAuth: []]
      responses:
        '200':
          description: The totals.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DonationTotals' }
        default: { $ref: '#/components/responses/Refused' }

  /moderation/payments.csv:
    get:
      operationId: exportPaymentLedger
      summary: Export the payment ledger, oldest first, with no donor data
      tags: [donations]
      security: [moderatorAuth: []]
      x-timeout-seconds: 120
      parameters:
        - name: month
          in: query
          description: A month in Riga time. Without it, the ledger holds every payment.
          schema: { type: string, pattern: '^\d{4}-(0[1-9]|1[0-2])$', example: 2027-01 }
      responses:
        '200':
          description: The ledger.
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Refused' }

  /news:
    get:
      operationId: listNews
      summary: List news, latest first
      tags: [news]
      x-cacheable: true
      parameters:
        - name: initiative_id
          in: query
          description: Only the news that links to this initiative.
          schema: { type: string, format: uuid }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of news.
          content:
            application/json:
              schema:
                type: object
                required: [items, next_cursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/NewsSummary' }
                  next_cursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Refused' }

  /news/{id}:
    get:
      operationId: getNewsItem
      summary: Read a news item
      tags: [news]
      x-cacheable: true
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The news item.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewsItem' }
        default: { $ref: '#/components/responses/Refused' }

  /news/images/{id}:
    get:
      operationId: getNewsImage
      summary: Download a cover image
      tags: [news]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The image, which never changes.
          headers:
            Cache-Control:
              required: true
              schema: { type: string }
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Refused' }

  /moderation/news:
    post:
      operationId: publishNewsItem
      summary: Publish a news item, and notify those who follow the news
      description: A repeat with the same `id` replaces the text, and notifies no one again.
      tags: [news]
      security: [moderatorAuth: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewsInput' }
      responses:
        '201':
          description: The published item.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewsItem' }
        default: { $ref: '#/components/responses/Refused' }

  /moderation/news/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: updateNewsItem
      summary: Edit a news item, with no notification
      tags: [news]
      security: [moderatorAuth: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewsInput' }
      responses:
        '200':
          description: The edited item.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewsItem' }
        default: { $ref: '#/components/responses/Refused' }
    delete:
      operationId: deleteNewsItem
      summary: Delete a news item (idempotent)
      tags: [news]
      security: [moderatorAuth: []]
      responses:
        '204':
          description: The item does not exist.
        default: { $ref: '#/components/responses/Refused' }

  /moderation/news/images:
    post:
      operationId: uploadNewsImage
      summary: Upload a cover image
      description: |
        Takes a JPEG, PNG or WebP file of at most 10 MB and 50 megapixels, and at least 200 pixels a side.
        An image that no item uses is deleted after a day.
      tags: [news]
      security: [moderatorAuth: []]
      x-max-body-bytes: 10500000
      x-timeout-seconds: 60
      x-rate-limit: 20
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [image]
              properties:
                image: { type: string, format: binary }
      responses:
        '201':
          description: The stored image.
          content:
            application/json:
              schema:
                type: object
                required: [image_id, image_url]
                properties:
                  image_id: { type: string, format: uuid }
                  image_url: { type: string }
        default: { $ref: '#/components/responses/Refused' }

  /me/notifications:
    get:
      operationId: listNotifications
      summary: List the inbox, latest first
      tags: [notifications]
      security: [bearerAuth: []]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of notifications.
          content:
            application/json:
              schema:
                type: object
                required: [items, next_cursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Notification' }
                  next_cursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Refused' }

  /me/notifications/{id}:
    get:
      operationId: getNotification
      summary: Read the notification that a push names
      description: Refuses with 404 `not_found` if the notification does not concern the user.
      tags: [notifications]
      security: [bearerAuth: []]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The notification.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Notification' }
        default: { $ref: '#/components/responses/Refused' }

  /me/notifications-read-at:
    put:
      operationId: markNotificationsRead
      summary: Mark the notifications up to a time as read
      description: The mark only moves forward, and never past the present.
      tags: [notifications]
      security: [bearerAuth: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [read_at]
              properties:
                read_at:
                  type: string
                  format: date-time
                  description: The `created_at` of the latest notification that the user has seen.
      responses:
        '204': { description: The mark is stored. }
        default: { $ref: '#/components/responses/Refused' }

  /me/push-tokens:
    put:
      operationId: registerPushToken
      summary: Register the device's APNs or FCM token
      description: The token leaves its previous user. Signing out of this session deletes it.
      tags: [notifications]
      security: [bearerAuth: []]
      x-rate-limit: 30
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token, platform]
              properties:
                token: { type: string, maxLength: 1024, pattern: '^[A-Za-z0-9][A-Za-z0-9_:.-]*$' }
                platform: { type: string, enum: [ios, android] }
      responses:
        '204': { description: The token is stored. }
        default: { $ref: '#/components/responses/Refused' }

  /me/email-confirmation:
    post:
      operationId: resendEmailConfirmation
      summary: Send the confirmation link again
      description: |
        Does nothing unless the user has an unconfirmed address. Refuses with 429 `email_confirmation_limit`
        after 5 links in 24 hours.
      tags: [notifications]
      security: [bearerAuth: []]
      responses:
        '204': { description: The e-mail is queued. }
        default: { $ref: '#/components/responses/Refused' }

  /email/confirm/{token}:
    parameters:
      - { name: token, in: path, required: true, schema: { type: string } }
    get:
      operationId: showEmailConfirmation
      summary: Show the page that asks to confirm an address, and change nothing
      tags: [browser]
      responses:
        '200': { description: An HTML page. }
        '404': { description: An HTML page for an invalid or expired link. }
        default: { $ref: '#/components/responses/Refused' }
    post:
      operationId: confirmEmail
      summary: Confirm an address
      tags: [browser]
      responses:
        '200': { description: An HTML page. }
        '404': { description: An HTML page for an invalid or expired link. }
        default: { $ref: '#/components/responses/Refused' }

  /email/unsubscribe/{token}:
    parameters:
      - { name: token, in: path, required: true, schema: { type: string } }
    get:
      operationId: showUnsubscribe
      summary: Show the page that asks to unsubscribe, and change nothing
      tags: [browser]
      responses:
        '200': { description: An HTML page. }
        '404': { description: An HTML page for an invalid link. }
        default: { $ref: '#/components/responses/Refused' }
    post:
      operationId: unsubscribe
      summary: Remove the address from the account (RFC 8058 one-click unsubscribe)
      tags: [browser]
      responses:
        '200': { description: An HTML page. }
        '404': { description: An HTML page for an invalid link. }
        default: { $ref: '#/components/responses/Refused' }

  /me:
    get:
      operationId: getCurrentUser
      summary: Read the profile
      tags: [account]
      security: [bearerAuth: []]
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Refused' }
    patch:
      operationId: updateCurrentUser
      summary: Change the profile
      tags: [account]
      security: [bearerAuth: []]
      x-rate-limit: 60
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileUpdate' }
      responses:
        '200':
          description: The changed user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Refused' }

  /me/deletion-request:
    post:
      operationId: requestDataDeletion
      summary: Ask for the deletion of the user's data in 14 days, and cancel the monthly donation (idempotent)
      tags: [account]
      security: [bearerAuth: []]
      responses:
        '200':
          description: The changed user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Refused' }
    delete:
      operationId: cancelDataDeletion
      summary: Undo the deletion request (idempotent)
      tags: [account]
      security: [bearerAuth: []]
      responses:
        '200':
          description: The changed user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Refused' }

  /me/export:
    get:
      operationId: exportData
      summary: Download the user's data as one JSON file
      tags: [account]
      security: [bearerAuth: []]
      x-rate-limit: 10
      responses:
        '200':
          description: The data, as an attachment.
          content:
            application/json:
              schema:
                type: object
                required: [exported_at, profile, sessions, push_devices, signatures, follows, initiatives, donations]
                properties:
                  exported_at: { type: string, format: date-time }
                  profile: { type: object }
                  sessions: { type: array, items: { type: object } }
                  push_devices: { type: array, items: { type: object } }
                  signatures: { type: array, items: { type: object } }
                  follows: { type: array, items: { type: object } }
                  initiatives: { type: array, items: { type: object } }
                  donations: { type: array, items: { type: object } }
        default: { $ref: '#/components/responses/Refused' }

components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      description: The token of an identified user.
    moderatorAuth:
      type: http
      scheme: bearer
      description: The token of a user with the moderator role.

  parameters:
    ID:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The `next_cursor` of the previous page.
      schema: { type: string, maxLength: 100 }
    Limit:
      name: limit
      in: query
      description: The page size, 20 by default.
      schema: { type: integer, minimum: 1, maximum: 100 }

  responses:
    Refused:
      description: The request was refused.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Refusal' }

  schemas:
    Refusal:
      type: object
      required: [code, message]
      properties:
        code: { type: string, example: too_young }
        message: { type: string, description: Text to show to the user. }
        fields:
          type: object
          description: A message for each invalid field.
          additionalProperties: { type: string }
        signed_at:
          type: string
          format: date-time
          description: With `duplicate`, the time of the existing signature.

    Language:
      type: string
      enum: [lv, en]

    PublicConfig:
      type: object
      required: [identification_methods, parliament_threshold, stores_sealed_personal_codes, sends_email, donation_methods]
      properties:
        identification_methods:
          type: array
          items: { $ref: '#/components/schemas/IdentificationMethod' }
        parliament_threshold:
          type: integer
          description: The signatures that an initiative to the Saeima needs.
        stores_sealed_personal_codes:
          type: boolean
          description: Whether a signature keeps the personal code, encrypted for the hand-over.
        sends_email:
          type: boolean
          description: Whether the server has an SMTP server, so that a profile can have an e-mail address.
        donation_methods:
          type: array
          items: { $ref: '#/components/schemas/DonationMethod' }
        bank_transfer: { $ref: '#/components/schemas/BankTransferDetails' }
        privacy_contact:
          type: string
          x-go-type-skip-optional-pointer: true
          description: The operator's name and address, for the privacy notice.

    IdentificationMethod:
      type: string
      description: Swedbank, SEB, Citadele, Luminor and eParaksts, in that order.
      enum: [bank_1, bank_2, bank_3, bank_4, esign]

    IdentitySession:
      type: object
      required: [id, provider_url, expires_at]
      properties:
        id: { type: string, format: uuid }
        provider_url: { type: string }
        expires_at: { type: string, format: date-time }

    TokenGrant:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    Municipality:
      type: object
      required: [id, name, signature_threshold]
      properties:
        id: { type: integer, format: int32 }
        name: { type: string }
        signature_threshold: { type: integer, format: int32 }

    TargetType:
      type: string
      enum: [parliament, municipality]

    Topic:
      type: string
      enum: [environment, health, education, transport, economy, society, governance, culture, other]

    InitiativeStatus:
      type: string
      enum:
        - draft
        - in_review
        - rejected
        - collecting
        - threshold_reached
        - submitted
        - accepted
        - declined
        - expired
        - removed

    InitiativeSummary:
      type: object
      required:
        - id
        - title
        - target_type
        - municipality_id
        - municipality_name
        - topic
        - status
        - threshold
        - signature_count
        - trending_score
        - published_at
        - deadline
        - submitted_at
      properties:
        id: { type: string, format: uuid }
        title: { type: string, description: Empty when the status is `removed`. }
        target_type: { $ref: '#/components/schemas/TargetType' }
        municipality_id: { type: integer, format: int32, nullable: true }
        municipality_name: { type: string, nullable: true }
        topic: { $ref: '#/components/schemas/Topic' }
        status: { $ref: '#/components/schemas/InitiativeStatus' }
        threshold: { type: integer, format: int32 }
        signature_count: { type: integer, format: int32 }
        trending_score:
          type: integer
          format: int32
          description: The signatures of the last 7 days, refreshed every 10 minutes.
        published_at: { type: string, format: date-time }
        deadline:
          type: string
          format: date-time
          description: The midnight in Riga that follows the last signable day, exclusive.
        submitted_at: { type: string, format: date-time, nullable: true }

    InitiativePage:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/InitiativeSummary' }
        next_cursor: { type: string, nullable: true }

    InitiativeDetail:
      description: The texts of a `removed` initiative are empty, and its timeline holds only the removal, whose note is the reason.
      x-go-type: InitiativeDetailBody
      allOf:
        - $ref: '#/components/schemas/InitiativeSummary'
        - $ref: '#/components/schemas/InitiativeContent'

    InitiativeContent:
      type: object
      required:
        - problem
        - solution
        - author_display_name
        - threshold_reached_at
        - outcome_at
        - timeline
        - share_url
      properties:
        problem: { type: string }
        solution: { type: string }
        author_display_name:
          type: string
          nullable: true
          description: Null after the author's data is deleted.
        threshold_reached_at: { type: string, format: date-time, nullable: true }
        outcome_at: { type: string, format: date-time, nullable: true }
        timeline:
          type: array
          description: The public events, oldest first.
          items: { $ref: '#/components/schemas/TimelineEvent' }
        share_url: { type: string }

    TimelineEvent:
      type: object
      required: [kind, occurred_at, note, receipt_list_sha256]
      properties:
        kind:
          type: string
          enum:
            - published
            - deadline_extended
            - threshold_reached
            - submitted
            - accepted
            - declined
            - expired
            - removed
        occurred_at: { type: string, format: date-time }
        note: { type: string, nullable: true }
        receipt_list_sha256:
          type: string
          nullable: true
          description: With `submitted`, the SHA-256 of the public receipt list, in hexadecimal.

    Affirmation:
      type: string
      description: A requirement that the identification does not prove, so that the signer states it.
      enum: [age, citizenship, residency]

    SigningStatus:
      type: object
      required: [signed_at, receipt_code, is_following, is_author, refusal_code, required_affirmations]
      properties:
        signed_at: { type: string, format: date-time, nullable: true }
        receipt_code: { type: string, nullable: true }
        is_following: { type: boolean }
        is_author: { type: boolean }
        refusal_code:
          type: string
          nullable: true
          description: |
            The first that applies of `duplicate`, `closed`, `too_young`, `not_citizen`, `not_resident`
            and `session_expired`. Null when the user can sign now.
        required_affirmations:
          type: array
          items: { $ref: '#/components/schemas/Affirmation' }

    CreatedSignature:
      type: object
      required: [signed_at, signature_count, status, receipt_code]
      properties:
        signed_at: { type: string, format: date-time }
        signature_count: { type: integer, format: int32 }
        status: { $ref: '#/components/schemas/InitiativeStatus' }
        receipt_code: { type: string, example: 7KQ2-M9XD-4TFA-B6HW }

    SignedInitiative:
      description: An initiative with the user's signature.
      x-go-type: SignedInitiativeBody
      allOf:
        - $ref: '#/components/schemas/InitiativeSummary'
        - $ref: '#/components/schemas/SignatureRecord'

    SignatureRecord:
      type: object
      required: [signed_at, receipt_code]
      properties:
        signed_at: { type: string, format: date-time }
        receipt_code: { type: string }

    DailyCount:
      type: object
      required: [day, signature_count]
      properties:
        day: { type: string, format: date, description: The calendar day in Riga. }
        signature_count:
          type: integer
          format: int32
          description: The signatures made on that day and not withdrawn.

    Withdrawal:
      type: object
      required: [signature_count]
      properties:
        signature_count: { type: integer, format: int32, description: The initiative's count afterwards. }

    DraftContent:
      description: |
        Lengths are in code points after normalization. A draft may be incomplete: only `submit` checks
        the minimum lengths and the municipality.
      type: object
      required: [target_type]
      properties:
        target_type: { $ref: '#/components/schemas/TargetType' }
        municipality_id: { type: integer, format: int32, nullable: true }
        title: { type: string, description: 10 to 120 characters. }
        problem: { type: string, description: 100 to 5000 characters. }
        solution: { type: string, description: 100 to 5000 characters. }
        submit: { type: boolean, description: Also send the initiative for review. }
        reply:
          type: string
          description: With `submit`, a message to the moderator of at most 1000 characters.

    NewDraft:
      x-go-type: NewDraftBody
      allOf:
        - $ref: '#/components/schemas/DraftContent'
        - type: object
          required: [id]
          properties:
            id: { type: string, format: uuid, description: A random id that the client generates. }

    DraftUpdate:
      x-go-type: DraftUpdateBody
      allOf:
        - $ref: '#/components/schemas/DraftContent'
        - type: object
          required: [revision]
          properties:
            revision: { type: integer, format: int32, minimum: 1, description: The revision that was edited. }

    AuthoredInitiative:
      description: An initiative in any status, as its author and the moderators read it.
      type: object
      required:
        - id
        - revision
        - status
        - target_type
        - municipality_id
        - municipality_name
        - title
        - problem
        - solution
        - topic
        - author_display_name
        - threshold
        - signature_count
        - moderator_remark
        - review_history
        - timeline
        - published_at
        - deadline
        - threshold_reached_at
        - submitted_at
        - outcome_at
        - created_at
        - updated_at
      properties:
        id: { type: string, format: uuid }
        revision: { type: integer, format: int32, description: Grows by one with each save or submission. }
        status: { $ref: '#/components/schemas/InitiativeStatus' }
        target_type: { $ref: '#/components/schemas/TargetType' }
        municipality_id: { type: integer, format: int32, nullable: true }
        municipality_name: { type: string, nullable: true }
        title: { type: string }
        problem: { type: string }
        solution: { type: string }
        topic: { $ref: '#/components/schemas/Topic' }
        author_display_name:
          type: string
          nullable: true
          description: The author's current display name until publication. Null after the author's data is deleted.
        threshold: { type: integer, format: int32, nullable: true, description: Null until publication. }
        signature_count: { type: integer, format: int32 }
        moderator_remark: { type: string, nullable: true, description: The remark of the latest rejection. }
        review_history:
          type: array
          description: The submissions for review and the rejections, oldest first.
          items: { $ref: '#/components/schemas/ReviewEvent' }
        timeline:
          type: array
          description: The public events, oldest first.
          items: { $ref: '#/components/schemas/TimelineEvent' }
        published_at: { type: string, format: date-time, nullable: true }
        deadline: { type: string, format: date-time, nullable: true }
        threshold_reached_at: { type: string, format: date-time, nullable: true }
        submitted_at: { type: string, format: date-time, nullable: true }
        outcome_at: { type: string, format: date-time, nullable: true }
        created_at: { type: string, format: date-time }
        updated_at: { type: string, format: date-time }

    ReviewEvent:
      type: object
      required: [kind, occurred_at, note]
      properties:
        kind: { type: string, enum: [review_requested, rejected] }
        occurred_at: { type: string, format: date-time }
        note:
          type: string
          nullable: true
          description: The author's reply with `review_requested`, the moderator's remark with `rejected`.

    QueueCounts:
      type: object
      required: [in_review, threshold_reached, submitted]
      properties:
        in_review: { type: integer, format: int64 }
        threshold_reached: { type: integer, format: int64 }
        submitted: { type: integer, format: int64 }

    QueuePage:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/QueueItem' }
        next_cursor: { type: string, nullable: true }

    QueueItem:
      type: object
      required:
        - id
        - title
        - target_type
        - municipality_name
        - status
        - signature_count
        - waiting_since
        - is_resubmission
        - is_own
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        target_type: { $ref: '#/components/schemas/TargetType' }
        municipality_name: { type: string, nullable: true }
        status: { $ref: '#/components/schemas/InitiativeStatus' }
        signature_count: { type: integer, format: int32 }
        waiting_since: { type: string, format: date-time }
        is_resubmission: { type: boolean, description: Whether it has been rejected before. }
        is_own: { type: boolean, description: Whether the caller wrote it. }

    ModeratedInitiative:
      x-go-type: ModeratedInitiativeBody
      allOf:
        - $ref: '#/components/schemas/AuthoredInitiative'
        - $ref: '#/components/schemas/ModerationContext'

    ModerationContext:
      type: object
      required: [is_own, similar_initiatives]
      properties:
        is_own: { type: boolean, description: 'Whether the caller wrote it, and so cannot act on it.' }
        similar_initiatives:
          type: array
          description: Published initiatives with a similar title. Empty unless the status is `in_review`.
          items: { $ref: '#/components/schemas/InitiativeSummary' }

    Approval:
      type: object
      required: [revision]
      properties:
        revision: { type: integer, format: int32, description: The revision that was read. }
        deadline_date:
          type: string
          format: date
          description: The last signable day in Riga, from today to 60 months ahead. 12 months ahead by default.
        topic: { $ref: '#/components/schemas/Topic' }

    Rejection:
      type: object
      required: [revision, remark]
      properties:
        revision: { type: integer, format: int32, description: The revision that was read. }
        remark: { type: string, description: '1 to 2000 characters, which the author reads.' }

    StatusChange:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [submitted, accepted, declined, removed] }
        effective_date:
          type: string
          format: date
          description: From the day of the previous step to today. Required, except with `removed`, which takes effect now.
        public_note:
          type: string
          description: At most 1000 characters. Required with `removed`, as the reason.

    DeadlineExtension:
      type: object
      required: [deadline_date]
      properties:
        deadline_date: { type: string, format: date, description: The new last signable day in Riga. }
        public_note: { type: string, description: At most 1000 characters. }

    AuditLogPage:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/AuditLogEntry' }
        next_cursor: { type: string, nullable: true }

    AuditLogEntry:
      type: object
      required: [id, action, actor_name, subject, initiative_id, note, previous_value, new_value, created_at]
      properties:
        id: { type: integer, format: int64 }
        action:
          type: string
          enum:
            - published
            - rejected
            - deadline_extended
            - threshold_reached
            - submitted
            - accepted
            - declined
            - expired
            - removed
            - signatures_exported
            - cover_sheet_exported
            - ledger_exported
            - count_repaired
            - threshold_changed
            - role_granted
            - role_revoked
        actor_name:
          type: string
          nullable: true
          description: Null for a job, for a command of the operator, and after the moderator's data is deleted.
        subject:
          type: string
          description: The initiative's title, or the name of the municipality or person. Empty if there is none, or it was deleted.
        initiative_id: { type: string, format: uuid, nullable: true }
        note: { type: string, description: The remark or public note. Empty if there is none. }
        previous_value:
          type: string
          nullable: true
          description: A date with `deadline_extended`; a number with `count_repaired` and `threshold_changed`.
        new_value: { type: string, nullable: true }
        created_at: { type: string, format: date-time }

    DonationMethod:
      type: string
      enum: [card, bank_transfer]

    BankTransferDetails:
      type: object
      required: [recipient, iban, reference]
      properties:
        recipient: { type: string }
        registration_number: { type: string, x-go-type-skip-optional-pointer: true }
        iban: { type: string, description: In upper case with no spaces. }
        bic: { type: string, x-go-type-skip-optional-pointer: true }
        reference: { type: string, description: The text for the transfer's purpose field. }

    DonationKind:
      type: string
      enum: [one_time, monthly]

    Donation:
      type: object
      required:
        [id, kind, amount_cents, currency, status, message, next_charge_date, end_reason, ended_at, created_at]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/DonationKind' }
        amount_cents: { type: integer, format: int32 }
        currency: { type: string, example: EUR }
        status:
          type: string
          description: The outcome of the first payment. A monthly donation is active while it is `succeeded`.
          enum: [pending, succeeded, failed, cancelled]
        message:
          type: string
          nullable: true
          description: The processor's message if the latest charge failed, which may be a renewal.
        next_charge_date:
          type: string
          format: date
          nullable: true
          description: The day of the next renewal or retry. Null while a payment is pending.
        end_reason:
          type: string
          nullable: true
          enum: [donor_request, renewal_failed, account_deletion]
        ended_at: { type: string, format: date-time, nullable: true }
        created_at: { type: string, format: date-time }

    DonationPayment:
      type: object
      required: [id, status, attempted_at]
      properties:
        id: { type: string, format: uuid }
        status: { type: string, enum: [pending, succeeded, failed] }
        attempted_at: { type: string, format: date-time }

    DonationWithPayments:
      description: A donation with its payments, latest first.
      x-go-type: DonationWithPaymentsBody
      allOf:
        - $ref: '#/components/schemas/Donation'
        - type: object
          required: [payments]
          properties:
            payments:
              type: array
              items: { $ref: '#/components/schemas/DonationPayment' }

    DonationSummary:
      type: object
      required: [monthly, donation_count, total_cents]
      properties:
        monthly:
          description: The running monthly donation, or else the latest that has ended.
          nullable: true
          allOf:
            - $ref: '#/components/schemas/Donation'
        donation_count: { type: integer, format: int64 }
        total_cents: { type: integer, format: int64, description: The sum of the succeeded payments. }

    DonationTotals:
      type: object
      required: [active_monthly_count, active_monthly_cents, months]
      properties:
        active_monthly_count: { type: integer, format: int64 }
        active_monthly_cents: { type: integer, format: int64 }
        months:
          type: array
          description: The months with a succeeded payment, latest first.
          items: { $ref: '#/components/schemas/DonationMonthTotal' }

    DonationMonthTotal:
      type: object
      required: [month, payment_count, one_time_cents, monthly_cents]
      properties:
        month: { type: string, example: 2027-01 }
        payment_count: { type: integer, format: int64 }
        one_time_cents: { type: integer, format: int64 }
        monthly_cents: { type: integer, format: int64 }

    NewsSummary:
      type: object
      required: [id, title, image_id, image_url, initiative_id, initiative_title, initiative_topic, published_at]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        image_id: { type: string, format: uuid, nullable: true }
        image_url: { type: string, nullable: true }
        initiative_id: { type: string, format: uuid, nullable: true }
        initiative_title: { type: string, nullable: true }
        initiative_topic: { type: string, nullable: true, description: A value of `Topic`. }
        published_at: { type: string, format: date-time }

    NewsContent:
      type: object
      required: [body]
      properties:
        body: { type: string, description: Plain text. }

    NewsItem:
      description: A news item with its text.
      x-go-type: NewsItemBody
      allOf:
        - $ref: '#/components/schemas/NewsSummary'
        - $ref: '#/components/schemas/NewsContent'

    NewsInput:
      type: object
      required: [title, body]
      properties:
        id:
          type: string
          format: uuid
          description: On publication, an id made by the client, so that a retry publishes once.
        title: { type: string, description: 1 to 120 characters. }
        body: { type: string, description: '1 to 10,000 characters.' }
        image_id: { type: string, format: uuid, nullable: true }
        initiative_id: { type: string, format: uuid, nullable: true, description: A published initiative. }

    NotificationKind:
      type: string
      enum:
        - new_initiative
        - approved
        - rejected
        - closing_soon
        - threshold_reached
        - submitted
        - accepted
        - declined
        - expired
        - removed
        - news

    Notification:
      type: object
      required: [id, kind, subject_id, title, note, is_author, is_unread, created_at]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        subject_id:
          type: string
          format: uuid
          description: The id of the news item for the kind `news`, and otherwise of the initiative.
        title:
          type: string
          description: The subject's title. For a removed initiative it is empty, except to the author.
        note:
          type: string
          nullable: true
          description: The moderator's remark, public note or reason for removal.
        is_author: { type: boolean }
        is_unread: { type: boolean }
        created_at: { type: string, format: date-time }

    NotificationPreferences:
      type: object
      required: [new_initiatives, my_signatures, my_initiatives, news]
      properties:
        new_initiatives: { type: boolean }
        my_signatures: { type: boolean }
        my_initiatives: { type: boolean }
        news: { type: boolean }

    NotificationPreferencesUpdate:
      type: object
      description: An absent preference keeps its value.
      additionalProperties: false
      properties:
        new_initiatives: { type: boolean }
        my_signatures: { type: boolean }
        my_initiatives: { type: boolean }
        news: { type: boolean }

    ProfileUpdate:
      description: An absent field keeps its value.
      type: object
      properties:
        display_name:
          type: string
          description: 2 to 60 characters. It is public on the initiatives that are published from now on.
        language: { $ref: '#/components/schemas/Language' }
        email:
          type: string
          nullable: true
          x-go-type: ClearableString
          x-go-type-skip-optional-pointer: true
          description: |
            A new address is unconfirmed, and gets a confirmation link. Null or an empty string removes it.
            Refuses with 409 `email_unavailable` or 429 `email_confirmation_limit`.
        notification_preferences: { $ref: '#/components/schemas/NotificationPreferencesUpdate' }

    User:
      type: object
      required:
        - id
        - full_name
        - birth_date
        - display_name
        - email
        - email_confirmed_at
        - notification_preferences
        - role
        - language
        - id_method
        - identified_at
        - signing_window_ends_at
        - deletion_requested_at
        - deletion_due_at
      properties:
        id: { type: string, format: uuid }
        full_name: { type: string }
        birth_date: { type: string, format: date, nullable: true }
        display_name: { type: string }
        email: { type: string, nullable: true }
        email_confirmed_at: { type: string, format: date-time, nullable: true }
        notification_preferences: { $ref: '#/components/schemas/NotificationPreferences' }
        role: { type: string, enum: [citizen, moderator] }
        language: { $ref: '#/components/schemas/Language' }
        id_method: { $ref: '#/components/schemas/IdentificationMethod' }
        identified_at:
          type: string
          format: date-time
          description: The time of the identification that issued the request's token.
        signing_window_ends_at:
          type: string
          format: date-time
          description: From this time, signing needs a new identification.
        deletion_requested_at: { type: string, format: date-time, nullable: true }
        deletion_due_at:
          type: string
          format: date-time
          nullable: true
          description: The request can be undone until this time. The data is deleted in the following night.
