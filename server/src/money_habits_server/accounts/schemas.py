from typing import Annotated, Literal
from uuid import UUID

from msgspec import Meta

from money_habits_server.billing.schemas import Plan
from money_habits_server.wire import Body, Instant, StrictBody

Email = Annotated[str, Meta(min_length=3, max_length=254)]
NewPassword = Annotated[str, Meta(min_length=8, max_length=256)]
Password = Annotated[str, Meta(max_length=256)]
Handle = Annotated[str, Meta(pattern="^[A-Za-z0-9_]{3,20}$")]
Language = Literal["en", "es"]


class SignUp(StrictBody):
    email: Email
    password: NewPassword
    handle: Handle


class SignIn(StrictBody):
    email: Email
    password: Password


class RefreshToken(StrictBody):
    refresh_token: Annotated[str, Meta(max_length=1024)]


class PasswordChange(StrictBody):
    current_password: Password
    new_password: NewPassword


class ResetRequest(StrictBody):
    email: Email
    language: Language


class ResetConfirmation(StrictBody):
    email: Email
    code: Annotated[str, Meta(max_length=32)]
    new_password: NewPassword


class HandleChange(StrictBody):
    handle: Handle


class Tokens(Body):
    access_token: str
    refresh_token: str
    expires_in_seconds: int


class Profile(Body):
    user_id: UUID
    email: str
    handle: str
    total_xp: int
    leagues_enabled: bool
    plan: Plan
    server_time: Instant


class Session(Body):
    tokens: Tokens
    profile: Profile
