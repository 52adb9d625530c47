paths:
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

components:
  schemas:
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
