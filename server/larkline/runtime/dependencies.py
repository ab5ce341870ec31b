"""FastAPI dependencies that give a route the runtime, the time and its transaction."""

from collections.abc import AsyncIterator, Callable, Iterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from larkline.runtime.context import Runtime


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]


async def get_current_time(runtime: CurrentRuntime) -> datetime:
    return runtime.providers.clock.get_time()


Now = Annotated[datetime, Depends(get_current_time)]


async def acquire_database_permit(connection: HTTPConnection) -> AsyncIterator[None]:
    """Wait on the event loop until a pooled connection is free.

    Otherwise every worker thread can block on the pool while the requests that hold its
    connections wait for a thread.
    """
    async with connection.app.state.database_semaphore:
        yield


def open_transaction(
    runtime: CurrentRuntime,
    permit: Annotated[None, Depends(acquire_database_permit, scope="function")],
) -> Iterator[Session]:
    with runtime.session_factory.begin() as session:
        yield session


# scope="function" commits before the response is sent. The default scope commits after it.
DatabaseSession = Annotated[Session, Depends(open_transaction, scope="function")]


async def run_in_transaction(
    connection: HTTPConnection, function: Callable[[Session], object]
) -> None:
    """Commit function(session), for a route too slow to hold a DatabaseSession throughout."""
    runtime = await get_runtime(connection)

    def run_function() -> None:
        with runtime.session_factory.begin() as session:
            function(session)

    async with connection.app.state.database_semaphore:
        await run_in_threadpool(run_function)
