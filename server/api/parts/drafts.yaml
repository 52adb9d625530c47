paths:
  /initiatives:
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

components:
  schemas:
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
