openapi: 3.0.3
info:
  title: Rosini API
  version: 1.0.0
  description: |
    The contract between the Rosini app and its server.

    A list is `{items, next_cursor}`. A refusal is `{code, message, fields?}`, with `message` in the
    `Accept-Language` (Latvian by default).

    The server enforces each operation's `security` and these extensions:

    | Extension | Meaning | Default |
    |---|---|---|
    | `x-cacheable` | The response is public and has an ETag | `no-store` |
    | `x-rate-limit` | Requests a minute, per user or else per address | The general limit only |
    | `x-max-body-bytes` | Size limit of the request body | 131072 |
    | `x-timeout-seconds` | Time limit of the request | 12 |

    Operations tagged `browser` serve web pages, redirects or WebSockets, and have no generated handler.

paths: {}

components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      description: The token of an identified user.
    moderatorAuth:
      type: http
      scheme: bearer
      description: The token of a user with the moderator role.

  parameters:
    ID:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The `next_cursor` of the previous page.
      schema: { type: string, maxLength: 100 }
    Limit:
      name: limit
      in: query
      description: The page size, 20 by default.
      schema: { type: integer, minimum: 1, maximum: 100 }

  responses:
    Refused:
      description: The request was refused.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Refusal' }

  schemas:
    Refusal:
      type: object
      required: [code, message]
      properties:
        code: { type: string, example: too_young }
        message: { type: string, description: Text to show to the user. }
        fields:
          type: object
          description: A message for each invalid field.
          additionalProperties: { type: string }
        signed_at:
          type: string
          format: date-time
          description: With `duplicate`, the time of the existing signature.

    Language:
      type: string
      enum: [lv, en]
