ALTER TYPE audit_action ADD VALUE 'rejected';

-- An author who deletes an initiative or their data must not thereby erase a moderator's decision. The entry keeps
-- the event's id, and so its position in the log. It omits the initiative and the remark, which can name the author.
CREATE FUNCTION audit_deleted_rejection() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    -- The deletion of the moderator's account locks that user and then this event, so waiting for it would deadlock.
    INSERT INTO audit_entries (id, action, actor_id, created_at)
    VALUES (OLD.id, 'rejected', (SELECT id FROM users WHERE id = OLD.actor_id FOR KEY SHARE SKIP LOCKED), OLD.created_at);
    RETURN NULL;
END
$$;

CREATE TRIGGER initiative_events_audit_deleted_rejection AFTER DELETE ON initiative_events FOR EACH ROW
    WHEN (OLD.kind = 'rejected')
    EXECUTE FUNCTION audit_deleted_rejection();
