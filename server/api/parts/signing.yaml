paths:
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

components:
  schemas:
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
