paths:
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

components:
  schemas:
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
