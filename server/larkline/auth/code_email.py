from larkline.auth.codes import CODE_LIFETIME_MINUTES
from larkline.core.errors import ServiceUnavailableError
from larkline.core.templates import render_email
from larkline.providers.email import EmailSender, OutgoingEmail
from larkline.providers.errors import DeliveryError
from larkline.runtime.context import Runtime
from larkline.runtime.rate_limits import enforce_rate_limit

CODE_RATE_PER_EMAIL = "10 per hour"
CODE_RATE_PER_CLIENT = "120 per 10 minutes"


def enforce_code_rate_limits(runtime: Runtime, recipient: str, client_address: str) -> None:
    enforce_rate_limit(runtime, CODE_RATE_PER_CLIENT, "sign_in_client", client_address)
    enforce_rate_limit(runtime, CODE_RATE_PER_EMAIL, "sign_in_email", recipient)


def send_code_email(
    sender: EmailSender,
    recipient: str,
    code: str,
    product_name: str = "Larkline",
    template_name: str = "auth/code_email.html",
    **context: object,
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
            template_name,
            code=code,
            product_name=product_name,
            lifetime_minutes=CODE_LIFETIME_MINUTES,
            **context,
        ),
    )
    try:
        sender.send_email(email)
    except DeliveryError as error:
        raise ServiceUnavailableError("code_not_sent", str(error)) from error
