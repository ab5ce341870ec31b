from sqlalchemy import URL, Engine, create_engine, make_url


def parse_database_url(database_url: str) -> URL:
    """Return database_url with the psycopg driver selected."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, pool_size: int = 1) -> Engine:
    return create_engine(
        parse_database_url(database_url),
        pool_size=pool_size,
        pool_pre_ping=True,
        # Statement parameters hold message bodies and addresses, which must not reach the logs.
        hide_parameters=True,
        # The generic plan of a prepared statement ignores the trigram index of contact search.
        connect_args={"prepare_threshold": None, "options": "-c timezone=UTC"},
    )
