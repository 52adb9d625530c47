paths:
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

components:
  schemas:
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
