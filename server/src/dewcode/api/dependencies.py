"""What endpoints receive from the application. Each endpoint opens its own transaction."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Header, Request

from dewcode.adapters import Adapters
from dewcode.api.rate_limiter import RateLimiter
from dewcode.catalogue.index_cache import CatalogueIndexCache
from dewcode.database import SessionFactory
from dewcode.matching.matcher import IngredientMatcher
from dewcode.matching.search import IngredientSearch
from dewcode.settings import ApiSettings

MAX_IDEMPOTENCY_KEY_LENGTH = 200


@dataclass(frozen=True)
class AppContext:
    settings: ApiSettings
    adapters: Adapters
    session_factory: SessionFactory
    rate_limiter: RateLimiter
    search_cache: CatalogueIndexCache[IngredientSearch]
    matcher_cache: CatalogueIndexCache[IngredientMatcher]


async def get_app_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_app_context)]
IdempotencyKey = Annotated[
    str | None,
    Header(alias="Idempotency-Key", pattern=r"^[ -~]+$", max_length=MAX_IDEMPOTENCY_KEY_LENGTH),
]
