from typing import Annotated, Literal
from uuid import UUID

from msgspec import UNSET, Meta, UnsetType

from money_habits_server.billing.schemas import Plan
from money_habits_server.wire import Body, Instant, StrictBody

Email = Annotated[str, Meta(min_length=3, max_length=254)]
NewPassword = Annotated[str, Meta(min_length=8, max_length=256)]
Password = Annotated[str, Meta(max_length=256)]
Handle = Annotated[str, Meta(pattern="^[A-Za-z0-9_]{3,20}$")]
Code = Annotated[str, Meta(max_length=32)]
DeviceName = Annotated[str, Meta(pattern=r"^[^\x00-\x1f]*$", max_length=80)]
CookiePath = Annotated[
    str,
    Meta(
        pattern="^(/[A-Za-z0-9_.~%-]+)*/auth$",
        max_length=256,
        description="A browser's path to these routes. The refresh token is then put in a cookie.",
    ),
]
Language = Literal["en", "es"]
EmailStatus = Literal["unconfirmed", "confirmed", "lost"]


class DeviceRequest(StrictBody, kw_only=True):
    device: DeviceName | None = None
    cookie_path: CookiePath | None = None


class SignUp(DeviceRequest):
    email: Email
    password: NewPassword
    handle: Handle
    code: Code | None = None


class SignIn(DeviceRequest):
    email: Email
    password: Password


class RefreshToken(DeviceRequest):
    refresh_token: Annotated[str, Meta(max_length=1024)] | None = None
    cookie_key: Annotated[str, Meta(max_length=64)] | None = None


class PasswordChange(StrictBody):
    current_password: Password
    new_password: NewPassword


class CodeRequest(StrictBody):
    email: Email
    language: Language


class ResetConfirmation(DeviceRequest):
    email: Email
    code: Code
    new_password: NewPassword


class HandleChange(StrictBody):
    handle: Handle


class ConfirmationRequest(StrictBody):
    language: Language


class EmailChange(StrictBody):
    email: Email
    current_password: Password
    language: Language


class EmailChangeReceipt(Body):
    awaits_code: bool


class TypedCode(StrictBody):
    code: Code


class Device(Body):
    id: UUID
    name: str | None
    last_used_at: Instant
    is_current: bool


class Tokens(Body):
    access_token: str
    expires_in_seconds: int
    refresh_token: str | UnsetType = UNSET
    cookie_key: str | UnsetType = UNSET


class Profile(Body):
    user_id: UUID
    email: str
    email_status: EmailStatus
    sends_mail: bool
    handle: str
    total_xp: int
    leagues_enabled: bool
    plan: Plan
    server_time: Instant


class Session(Body):
    tokens: Tokens
    profile: Profile
