from fastapi import APIRouter

from dev.store import DevStore

router = APIRouter(prefix="/dev")


class FakeCalendarFetcher:
    def __init__(self, store: DevStore) -> None:
        self._store = store
