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

components:
  schemas:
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
