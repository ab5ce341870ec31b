from larkline.models.payments import PaymentPurpose
from larkline.payments.records import record_external_payment
from tests.clock import NOW


def create_cash_payment(session, workspace, contact, amount_minor=15000):
    payment = record_external_payment(
        session,
        workspace,
        NOW,
        contact_id=contact.id,
        purpose=PaymentPurpose.BOOKING,
        description="Strategy session",
        amount_minor=amount_minor,
    )
    session.commit()
    return payment
