CREATE INDEX users_by_deletion_request ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;
