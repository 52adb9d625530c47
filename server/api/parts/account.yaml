paths:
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
  schemas:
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
