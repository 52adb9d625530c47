paths:
  /news:
    get:
      operationId: listNews
      summary: List news, latest first
      tags: [news]
      x-cacheable: true
      parameters:
        - name: initiative_id
          in: query
          description: Only the news that links to this initiative.
          schema: { type: string, format: uuid }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of news.
          content:
            application/json:
              schema:
                type: object
                required: [items, next_cursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/NewsSummary' }
                  next_cursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Refused' }

  /news/{id}:
    get:
      operationId: getNewsItem
      summary: Read a news item
      tags: [news]
      x-cacheable: true
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The news item.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewsItem' }
        default: { $ref: '#/components/responses/Refused' }

  /news/images/{id}:
    get:
      operationId: getNewsImage
      summary: Download a cover image
      tags: [news]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The image, which never changes.
          headers:
            Cache-Control:
              required: true
              schema: { type: string }
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Refused' }

  /moderation/news:
    post:
      operationId: publishNewsItem
      summary: Publish a news item, and notify those who follow the news
      description: A repeat with the same `id` replaces the text, and notifies no one again.
      tags: [news]
      security: [moderatorAuth: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewsInput' }
      responses:
        '201':
          description: The published item.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewsItem' }
        default: { $ref: '#/components/responses/Refused' }

  /moderation/news/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: updateNewsItem
      summary: Edit a news item, with no notification
      tags: [news]
      security: [moderatorAuth: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewsInput' }
      responses:
        '200':
          description: The edited item.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewsItem' }
        default: { $ref: '#/components/responses/Refused' }
    delete:
      operationId: deleteNewsItem
      summary: Delete a news item (idempotent)
      tags: [news]
      security: [moderatorAuth: []]
      responses:
        '204':
          description: The item does not exist.
        default: { $ref: '#/components/responses/Refused' }

  /moderation/news/images:
    post:
      operationId: uploadNewsImage
      summary: Upload a cover image
      description: |
        Takes a JPEG, PNG or WebP file of at most 10 MB and 50 megapixels, and at least 200 pixels a side.
        An image that no item uses is deleted after a day.
      tags: [news]
      security: [moderatorAuth: []]
      x-max-body-bytes: 10500000
      x-timeout-seconds: 60
      x-rate-limit: 20
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [image]
              properties:
                image: { type: string, format: binary }
      responses:
        '201':
          description: The stored image.
          content:
            application/json:
              schema:
                type: object
                required: [image_id, image_url]
                properties:
                  image_id: { type: string, format: uuid }
                  image_url: { type: string }
        default: { $ref: '#/components/responses/Refused' }

components:
  schemas:
    NewsSummary:
      type: object
      required: [id, title, image_id, image_url, initiative_id, initiative_title, initiative_topic, published_at]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        image_id: { type: string, format: uuid, nullable: true }
        image_url: { type: string, nullable: true }
        initiative_id: { type: string, format: uuid, nullable: true }
        initiative_title: { type: string, nullable: true }
        initiative_topic: { type: string, nullable: true, description: A value of `Topic`. }
        published_at: { type: string, format: date-time }

    NewsContent:
      type: object
      required: [body]
      properties:
        body: { type: string, description: Plain text. }

    NewsItem:
      description: A news item with its text.
      x-go-type: NewsItemBody
      allOf:
        - $ref: '#/components/schemas/NewsSummary'
        - $ref: '#/components/schemas/NewsContent'

    NewsInput:
      type: object
      required: [title, body]
      properties:
        id:
          type: string
          format: uuid
          description: On publication, an id made by the client, so that a retry publishes once.
        title: { type: string, description: 1 to 120 characters. }
        body: { type: string, description: '1 to 10,000 characters.' }
        image_id: { type: string, format: uuid, nullable: true }
        initiative_id: { type: string, format: uuid, nullable: true, description: A published initiative. }
