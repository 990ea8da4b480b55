"""Mail delivery through Flask-Mail, with certificate verification and a timeout."""

import smtplib
import ssl
from email import charset
from email.headerregistry import Address

from flask import Flask
from flask_mail import Connection, Mail, Message

from dinewick.core.context import get_settings
from dinewick.core.text import clean_line, encode_email

SMTP_TIMEOUT_SECONDS = 15

# Flask-Mail sends UTF-8 bodies unencoded, and servers refuse their long HTML lines.
charset.add_charset("utf-8", charset.SHORTEST, charset.QP, "utf-8")

_mail = Mail()


class VerifiedConnection(Connection):
    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings().mail
        context = ssl.create_default_context()
        host: smtplib.SMTP
        if settings.security == "tls":
            host = smtplib.SMTP_SSL(
                settings.host, settings.port, timeout=SMTP_TIMEOUT_SECONDS, context=context
            )
        else:
            host = smtplib.SMTP(settings.host, settings.port, timeout=SMTP_TIMEOUT_SECONDS)
        if settings.security == "starttls":
            host.starttls(context=context)
        if settings.username and settings.password:
            host.login(settings.username, settings.password)
        return host


def init_smtp(app: Flask) -> None:
    app.config["MAIL_SUPPRESS_SEND"] = False
    app.extensions["mail"] = _mail.init_app(app)


def deliver_mail(recipient: str, sender_name: str, subject: str, text: str, html: str) -> None:
    """Raises OSError, which includes every smtplib error, if the server does not accept it."""
    # Quoted but not encoded: Flask-Mail splits a bare name at a comma, and encodes it itself.
    sender = str(Address(clean_line(sender_name), addr_spec=get_settings().mail.sender_address))
    # Flask-Mail's own encoding is IDNA 2003, which turns "ß" into "ss", another domain.
    message = Message(clean_line(subject), [encode_email(recipient)], text, html, sender=sender)
    with VerifiedConnection(_mail) as connection:
        connection.send(message)
