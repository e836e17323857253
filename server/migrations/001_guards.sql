-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE FUNCTION refuse_operation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is not allowed on %: its rows are permanent records', TG_OP, TG_TABLE_NAME
    USING ERRCODE = 'restrict_violation';
END $$;

-- Rows of `target` can be updated but never removed.
CREATE PROCEDURE forbid_deletion(target regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('CREATE TRIGGER forbid_deletion BEFORE DELETE OR TRUNCATE ON %s
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_operation()', target);
END $$;

-- Rows of `target` can be neither updated nor removed.
CREATE PROCEDURE make_append_only(target regclass) LANGUAGE plpgsql AS $$
BEGIN
  CALL forbid_deletion(target);
  EXECUTE format('CREATE TRIGGER forbid_update BEFORE UPDATE ON %s
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_operation()', target);
END $$;
