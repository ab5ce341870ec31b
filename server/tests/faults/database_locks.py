"""Locks that stop a transaction of the API or a worker at a chosen statement."""

from contextlib import contextmanager

from sqlalchemy import func, select, text

# A table lock would stop every workspace. This makes an insert wait for its own workspace's lock.
CREATE_MESSAGE_TRIGGER = text("""
    CREATE FUNCTION wait_for_outbox_lock() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        PERFORM pg_advisory_xact_lock_shared(hashtext(NEW.workspace_id::text));
        RETURN NEW;
    END $$;
    CREATE TRIGGER wait_for_outbox_lock BEFORE INSERT ON messages
    FOR EACH ROW EXECUTE FUNCTION wait_for_outbox_lock()
""")
SELECT_BLOCKED_INSTANCES = text(
    "SELECT application_name FROM pg_stat_activity WHERE :pid = ANY(pg_blocking_pids(pid))"
)


def build_outbox_lock(workspace):
    """Return a statement that blocks each transaction when it queues a message of workspace."""
    return select(func.pg_advisory_xact_lock(func.hashtext(str(workspace.id))))


def build_table_lock(model):
    """Return a statement that blocks each transaction when it locks or writes a row of model."""
    return text(f"LOCK TABLE {model.__tablename__} IN EXCLUSIVE MODE")


@contextmanager
def hold_locks(deployment, statement):
    """Run statement without committing, and roll it back after the block.

    Yields a function that returns the names of the instances that wait for its locks.
    """
    with deployment.runtime.engine.connect() as connection:
        pid = connection.scalar(select(func.pg_backend_pid()))
        connection.execute(statement)
        yield lambda: set(deployment.fetch_values(SELECT_BLOCKED_INSTANCES.bindparams(pid=pid)))
        # Unlike a rollback, this also works after a restart of PostgreSQL.
        connection.invalidate()


def count_blocked_transactions(deployment):
    return len(deployment.fetch_values(text("SELECT pid FROM pg_locks WHERE NOT granted")))
