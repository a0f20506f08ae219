"""Assembles the application from its settings and external services."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from sqlalchemy.orm import sessionmaker

from wattleway.api import create_api
from wattleway.auth.protocols import MailSender, PlatformTokenVerifier
from wattleway.auth.purge import start_purge_scheduler
from wattleway.core.body_limit import BodyLimitMiddleware
from wattleway.core.cache_control import NoStoreMiddleware
from wattleway.core.database import create_database_engine
from wattleway.core.error_handlers import add_error_handlers
from wattleway.core.logs import AccessLogMiddleware
from wattleway.core.settings import Settings
from wattleway.routing.protocols import RoutingService
from wattleway.routing.search_queue import SearchQueue

GC_ALLOCATION_THRESHOLD = 50_000


def create_app(
    settings: Settings,
    mail_sender: MailSender,
    platform_token_verifier: PlatformTokenVerifier,
    routing_service: RoutingService,
) -> FastAPI:
    engine = create_database_engine(settings.database_url, pool_size=settings.database_pool_size)

    @asynccontextmanager
    async def manage_resources(_app: FastAPI) -> AsyncIterator[None]:
        scheduler = start_purge_scheduler(engine)
        # A track has a list for each point. By default, parsing one runs several garbage
        # collections, and a full one scans every imported module while all requests stall.
        gc.set_threshold(GC_ALLOCATION_THRESHOLD)
        gc.freeze()
        yield
        gc.unfreeze()
        scheduler.shutdown()
        engine.dispose()

    app = create_api(lifespan=manage_resources)
    app.state.settings = settings
    app.state.session_factory = sessionmaker(engine, expire_on_commit=False)
    app.state.session_semaphore = asyncio.Semaphore(settings.database_pool_size)
    app.state.mail_sender = mail_sender
    app.state.platform_token_verifier = platform_token_verifier
    app.state.route_search_queue = SearchQueue(routing_service)

    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(AccessLogMiddleware)
    add_error_handlers(app)
    return app
