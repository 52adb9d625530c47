paths:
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

components:
  schemas:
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
          description: The initiative's title, or the name of the municipality or person. Empty if there is none.
        initiative_id: { type: string, format: uuid, nullable: true }
        note: { type: string, description: The remark or public note. Empty if there is none. }
        previous_value:
          type: string
          nullable: true
          description: A date with `deadline_extended`; a number with `count_repaired` and `threshold_changed`.
        new_value: { type: string, nullable: true }
        created_at: { type: string, format: date-time }
