paths:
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

components:
  schemas:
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
