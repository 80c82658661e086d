from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from dewcode.api.dependencies import Context
from dewcode.api.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthRead(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def check_health(context: Context) -> HealthRead:
    """Reply 200 while the database answers, and 503 otherwise."""
    with context.session_factory.begin() as session:
        session.execute(select(1))
    return HealthRead(status="ok")
