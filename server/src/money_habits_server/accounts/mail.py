import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal

from money_habits_server.accounts.schemas import Language
from money_habits_server.settings import Settings

CodePurpose = Literal["reset", "confirm", "claim"]

_STEP_SECONDS = 30

# Each mail's subject, and what its code is for.
_MAILS: dict[Language, dict[CodePurpose, tuple[str, str]]] = {
    "en": {
        "reset": ("Your password reset code", "choose a new password"),
        "confirm": ("Confirm your email address", "confirm that this address is yours"),
        "claim": ("Claim your email address", "create your account with this address"),
    },
    "es": {
        "reset": ("Tu código para restablecer la contraseña", "elegir una contraseña nueva"),
        "confirm": ("Confirma tu correo", "confirmar que esta dirección es tuya"),
        "claim": ("Recupera tu correo", "crear tu cuenta con esta dirección"),
    },
}
_TEXTS: dict[Language, str] = {
    "en": "Type this code in the app to {use}:\n\n{code}\n\n"
    "It works for {minutes} minutes. If you did not ask for it, ignore this message.\n",
    "es": "Escribe este código en la app para {use}:\n\n{code}\n\n"
    "Caduca en {minutes} minutos. Si no lo has pedido, ignora este mensaje.\n",
}


class MailRefusedError(Exception):
    """The mail server will never take this mail, so trying again is of no use."""


def _connect(settings: Settings) -> smtplib.SMTP:
    host = settings.smtp_host or ""
    if settings.smtp_security == "tls":
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, settings.smtp_port, timeout=_STEP_SECONDS, context=context)
    return smtplib.SMTP(host, settings.smtp_port, timeout=_STEP_SECONDS)


def _hand_over(smtp: smtplib.SMTP, message: EmailMessage) -> None:
    try:
        smtp.send_message(message)
    except smtplib.SMTPNotSupportedError as error:
        raise MailRefusedError from error
    except smtplib.SMTPRecipientsRefused as error:
        if all(status >= 500 for status, _ in error.recipients.values()):
            raise MailRefusedError from error
        raise
    except smtplib.SMTPDataError as error:
        if error.smtp_code >= 500:
            raise MailRefusedError from error
        raise


def send_code_mail(
    settings: Settings,
    email: str,
    purpose: CodePurpose,
    language: Language,
    code: str,
    minutes: int,
) -> None:
    """Raises `MailRefusedError`, or an `OSError` for a failure that may pass."""
    subject, use = _MAILS[language][purpose]
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = email
    message["Subject"] = subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    text = _TEXTS[language].format(use=use, code=code, minutes=minutes)
    message.set_content(text, cte="quoted-printable")
    with _connect(settings) as smtp:
        if settings.smtp_security == "starttls":
            smtp.starttls(context=ssl.create_default_context())
        if settings.smtp_user is not None:
            smtp.login(settings.smtp_user, settings.smtp_password.get_secret_value())
        _hand_over(smtp, message)
