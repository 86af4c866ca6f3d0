-- Refuses an UPDATE, except that the columns named as arguments may become NULL, as when an account is deleted.
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (
    SELECT FROM jsonb_each(to_jsonb(NEW)) AS changed
    WHERE changed.value IS DISTINCT FROM to_jsonb(OLD) -> changed.key
      AND NOT (changed.key = ANY (TG_ARGV) AND changed.value = 'null')
  ) THEN
    RAISE EXCEPTION 'a row of % cannot be changed', TG_TABLE_NAME;
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER versions_never_change BEFORE UPDATE ON versions
  FOR EACH ROW EXECUTE FUNCTION refuse_change('author_id');
--> statement-breakpoint
CREATE TRIGGER approval_history_never_changes BEFORE UPDATE ON approval_history
  FOR EACH ROW EXECUTE FUNCTION refuse_change('actor_user_id', 'actor_name');
