from pydantic import Field

from dewcode.api.schemas import ApiModel, InputText

MAX_TYPED_LENGTH = 1000
MAX_APPLE_TOKEN_LENGTH = 10_000


class EmailCodeCreate(ApiModel):
    email: InputText = Field(max_length=MAX_TYPED_LENGTH)


class EmailCodeCreated(ApiModel):
    resend_after_seconds: int = Field(description="How long to wait before offering a new code.")


class EmailLinkCreate(EmailCodeCreate):
    code: InputText = Field(max_length=MAX_TYPED_LENGTH)


class AppleNonceRead(ApiModel):
    nonce: str = Field(description="The value to pass to Apple, unchanged.")


class AppleLinkCreate(ApiModel):
    identity_token: InputText = Field(max_length=MAX_APPLE_TOKEN_LENGTH)
    authorization_code: InputText = Field(min_length=1, max_length=MAX_APPLE_TOKEN_LENGTH)
