from collections.abc import Sequence

from sqlalchemy import JSON, TableValuedAlias, Text, cast, func, literal, literal_column


def build_json_table(
    table_name: str, column_names: Sequence[str], encoded_rows: bytes
) -> TableValuedAlias:
    """Return a JSON array of objects as a table with the column types of table_name."""
    row_type = literal_column(f"NULL::{table_name}", Text)
    json_rows = cast(literal(encoded_rows.decode(), Text), JSON)
    return func.json_populate_recordset(row_type, json_rows).table_valued(*column_names)
