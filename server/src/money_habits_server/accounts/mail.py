import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from money_habits_server.accounts.schemas import Language
from money_habits_server.settings import Settings

_RESET_MAILS: dict[Language, tuple[str, str]] = {
    "en": (
        "Your password reset code",
        "Type this code in the app to choose a new password:\n\n{code}\n\n"
        "It works for {minutes} minutes. If you did not ask for it, ignore this message.\n",
    ),
    "es": (
        "Tu código para restablecer la contraseña",
        "Escribe este código en la app para elegir una contraseña nueva:\n\n{code}\n\n"
        "Caduca en {minutes} minutos. Si no lo has pedido, ignora este mensaje.\n",
    ),
}


def _connect(settings: Settings) -> smtplib.SMTP:
    host = settings.smtp_host or ""
    if settings.smtp_security == "tls":
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, settings.smtp_port, timeout=20, context=context)
    return smtplib.SMTP(host, settings.smtp_port, timeout=20)


def send_reset_mail(
    settings: Settings, email: str, language: Language, code: str, minutes: int
) -> None:
    subject, text = _RESET_MAILS[language]
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = email
    message["Subject"] = subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(text.format(code=code, minutes=minutes), cte="quoted-printable")
    with _connect(settings) as smtp:
        if settings.smtp_security == "starttls":
            smtp.starttls(context=ssl.create_default_context())
        if settings.smtp_user is not None:
            smtp.login(settings.smtp_user, settings.smtp_password.get_secret_value())
        smtp.send_message(message)
