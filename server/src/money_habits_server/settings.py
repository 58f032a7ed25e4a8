from typing import Annotated, Literal, Self

from pydantic import BeforeValidator, Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

ENVIRONMENT_PREFIX = "MONEY_HABITS_"


def _split_commas(value: str | list[str]) -> list[str]:
    items = value.split(",") if isinstance(value, str) else value
    return [item.strip().rstrip("/") for item in items if item.strip()]


CommaList = Annotated[list[str], NoDecode, BeforeValidator(_split_commas)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix=ENVIRONMENT_PREFIX, env_ignore_empty=True, hide_input_in_errors=True
    )

    secret: SecretStr = Field(min_length=32)
    database_url: SecretStr
    redis_url: SecretStr
    database_connections: int = Field(default=10, ge=1)

    app_origins: CommaList = []
    trusted_proxies: CommaList = []
    requests_per_minute: int = Field(default=1200, ge=1)
    address_attempts_per_hour: int = Field(default=300, ge=1)
    vault_quota_bytes: int = Field(default=256 * 1024 * 1024, ge=1)

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_user: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: str | None = None

    price_currency: str = Field(default="USD", pattern="^[A-Z]{3}$")
    price_monthly: int = Field(default=499, ge=1)
    price_yearly: int = Field(default=3999, ge=1)
    stripe_secret_key: SecretStr | None = None
    stripe_webhook_secret: SecretStr | None = None
    stripe_return_url: str | None = None
    stripe_api_url: str | None = None

    rates_url: SecretStr | None = None

    @property
    def page_after_checkout(self) -> str:
        return self.stripe_return_url or f"{self.app_origins[0]}/checkout-done.html"

    @model_validator(mode="after")
    def _refuse_half_set_up_services(self) -> Self:
        for names in (
            ("smtp_host", "mail_from"),
            ("stripe_secret_key", "stripe_webhook_secret"),
        ):
            given = [getattr(self, name) is not None for name in names]
            if any(given) and not all(given):
                variables = ", ".join(ENVIRONMENT_PREFIX + name.upper() for name in names)
                raise ValueError(f"set all or none of {variables}")
        if self.stripe_secret_key and not (self.stripe_return_url or self.app_origins):
            raise ValueError(
                f"Stripe needs {ENVIRONMENT_PREFIX}APP_ORIGINS or "
                f"{ENVIRONMENT_PREFIX}STRIPE_RETURN_URL, for the page shown after a checkout"
            )
        return self
