paths:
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

components:
  schemas:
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
