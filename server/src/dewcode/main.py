"""Assembles and serves the HTTP API."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from dewcode.accounts.router import router as accounts_router
from dewcode.adapters import Adapters
from dewcode.analyses.router import router as analyses_router
from dewcode.analyses.uploads import MAX_UPLOAD_BYTES
from dewcode.api.body_limit import BodyLimitMiddleware
from dewcode.api.cache_control import NoStoreMiddleware
from dewcode.api.dependencies import AppContext
from dewcode.api.error_handlers import register_error_handlers
from dewcode.api.health import router as health_router
from dewcode.api.rate_limiter import RateLimiter
from dewcode.api.schemas import ErrorReply
from dewcode.blacklist.router import router as blacklist_router
from dewcode.catalogue.index_cache import CatalogueIndexCache
from dewcode.catalogue.router import router as catalogue_router
from dewcode.linking.router import router as linking_router
from dewcode.matching.matcher import IngredientMatcher
from dewcode.matching.search import IngredientSearch
from dewcode.quota.router import router as quota_router
from dewcode.scheduler import create_scheduler
from dewcode.settings import ApiSettings
from dewcode.startup import open_seeded_database
from dewcode.subscriptions.router import router as subscriptions_router

ROUTERS = [
    accounts_router,
    analyses_router,
    blacklist_router,
    catalogue_router,
    linking_router,
    quota_router,
    subscriptions_router,
    health_router,
]
# The fastest level already shrinks a History page to about a fifth.
GZIP_LEVEL = 1
# Longer than a proxy's usual 60 s, so that it never reuses a connection that is being closed.
KEEP_ALIVE_SECONDS = 75


def create_app(settings: ApiSettings, adapters: Adapters) -> FastAPI:
    rate_limiter = RateLimiter(settings.rate_limit_storage_url)
    rate_limiter.check_storage()
    app = define_api()
    app.state.context = AppContext(
        settings=settings,
        adapters=adapters,
        session_factory=open_seeded_database(settings.database_url),
        rate_limiter=rate_limiter,
        search_cache=CatalogueIndexCache(IngredientSearch),
        matcher_cache=CatalogueIndexCache(IngredientMatcher),
    )
    return app


def define_api() -> FastAPI:
    """Return the routes and middleware alone, which is all that the OpenAPI export needs."""
    app = FastAPI(
        title="Dewcode API",
        version=version("dewcode"),
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorReply}, "5XX": {"model": ErrorReply}},
    )
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path={"/analyses": MAX_UPLOAD_BYTES})
    app.add_middleware(NoStoreMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    # Building an index takes seconds, which the first request should not wait for.
    context.search_cache.get_index(context.session_factory)
    context.matcher_cache.get_index(context.session_factory)
    scheduler = create_scheduler(context)
    scheduler.start()
    yield
    scheduler.shutdown()


def serve_app(app: FastAPI, host: str, port: int) -> None:
    # The access log would record query strings, which hold product names and label text.
    uvicorn.run(
        app,
        host=host,
        port=port,
        workers=1,
        access_log=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
    )
