from larkline.auth.codes import CODE_LIFETIME_MINUTES
from larkline.core.errors import ServiceUnavailableError
from larkline.core.templates import render_email
from larkline.providers.email import EmailSender, OutgoingEmail
from larkline.providers.errors import DeliveryError


def send_code_email(
    sender: EmailSender, recipient: str, code: str, product_name: str = "Larkline"
) -> None:
    """Send code directly. The outbox would store it in plain text."""
    email = OutgoingEmail(
        recipient=recipient,
        sender_name=product_name,
        subject=f"{code} is your {product_name} sign-in code",
        text_body=(
            f"Your sign-in code is {code}.\n\n"
            f"It works once, for {CODE_LIFETIME_MINUTES} minutes. "
            "If you didn’t ask for it, you can ignore this email."
        ),
        html_body=render_email(
            "auth/code_email.html",
            code=code,
            product_name=product_name,
            lifetime_minutes=CODE_LIFETIME_MINUTES,
        ),
    )
    try:
        sender.send_email(email)
    except DeliveryError as error:
        raise ServiceUnavailableError("code_not_sent", str(error)) from error
