version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/database/queries
    gen:
      go:
        package: database
        out: internal/database
        sql_package: pgx/v5
        emit_pointers_for_null_types: true
        emit_empty_slices: true
        output_db_file_name: db.gen.go
        output_models_file_name: models.gen.go
        output_copyfrom_file_name: copyfrom.gen.go
        output_batch_file_name: batch.gen.go
        initialisms: [id, url, sha256]
        overrides:
          - db_type: uuid
            go_type: github.com/google/uuid.UUID
          - db_type: uuid
            nullable: true
            go_type: { import: github.com/google/uuid, type: UUID, pointer: true }
          - db_type: timestamptz
            go_type: time.Time
          - db_type: timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - db_type: date
            go_type: time.Time
          - db_type: date
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - column: initiative_summaries.municipality_name
            go_type: { type: string, pointer: true }
          - column: authored_initiatives.municipality_name
            go_type: { type: string, pointer: true }
          - column: authored_initiatives.current_display_name
            go_type: { type: string, pointer: true }
          - column: news_summaries.initiative_id
            go_type: { import: github.com/google/uuid, type: UUID, pointer: true }
          - column: news_summaries.initiative_title
            go_type: { type: string, pointer: true }
          - column: news_summaries.initiative_topic
            go_type: { type: Topic, pointer: true }
