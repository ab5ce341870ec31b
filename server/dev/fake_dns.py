from fastapi import APIRouter

from dev.store import DevStore
from larkline.domains.dns_records import DnsRecord
from larkline.providers.dns import DnsRecordType
from larkline.runtime.dependencies import CurrentRuntime

router = APIRouter(prefix="/dev")


class FakeDnsResolver:
    """Answers only with the records that were added to it."""

    def __init__(self, store: DevStore) -> None:
        self._redis = store.redis
        self._key = store.build_key("dns_records")

    def resolve_records(self, name: str, record_type: DnsRecordType) -> list[str]:
        value = self._redis.hget(self._key, f"{record_type} {name}")
        return [str(value)] if value else []

    def set_record(self, record: DnsRecord) -> None:
        """An empty record.value deletes the record."""
        self._redis.hset(self._key, f"{record.type} {record.name}", record.value)


@router.put("/dns-records", status_code=204)
def set_dns_records(records: list[DnsRecord], runtime: CurrentRuntime) -> None:
    resolver = FakeDnsResolver(DevStore(runtime.settings))
    for record in records:
        resolver.set_record(record)
