from fastapi import APIRouter

from dev.store import DevStore

router = APIRouter(prefix="/dev")


class FakeDnsResolver:
    def __init__(self, store: DevStore) -> None:
        self._store = store
