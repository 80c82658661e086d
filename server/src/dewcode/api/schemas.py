"""The base class and the field types that all request and reply schemas share."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

from dewcode.errors import ErrorCode

# PostgreSQL cannot store NUL. Pydantic also rejects lone surrogates in a constrained string.
InputText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorReply(ApiModel):
    code: ErrorCode
    detail: str
