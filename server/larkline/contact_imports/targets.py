"""What a column can be imported as, and the names that other products give it."""

import re
from enum import StrEnum
from functools import lru_cache

from larkline.core.search_text import normalize_search_text


class ImportTarget(StrEnum):
    EMAIL = "email"
    PHONE = "phone"
    FIRST_NAME = "first_name"
    LAST_NAME = "last_name"
    FULL_NAME = "full_name"
    TAGS = "tags"
    STAGE = "stage"
    SOURCE = "source"
    NOTE = "note"
    CREATED_AT = "created_at"
    FOLLOW_UP_ON = "follow_up_on"
    EMAIL_CONSENT = "email_consent"
    EMAIL_OPT_OUT = "email_opt_out"
    SMS_CONSENT = "sms_consent"
    SMS_OPT_OUT = "sms_opt_out"
    ALL_OPT_OUT = "all_opt_out"
    IG_HANDLE = "ig_handle"
    IG_ID = "ig_id"
    FB_ID = "fb_id"


IDENTIFIER_TARGETS = {
    ImportTarget.EMAIL,
    ImportTarget.PHONE,
    ImportTarget.IG_HANDLE,
    ImportTarget.IG_ID,
    ImportTarget.FB_ID,
}
DATE_TARGETS = {ImportTarget.CREATED_AT, ImportTarget.FOLLOW_UP_ON}

# When several columns have one target, the column with the earlier alias is read first.
ALIASES_BY_TARGET = {
    ImportTarget.EMAIL: (
        "email, email address, primary email, email 1, email 1 value, contact email, "
        "customer email, client email, subscriber email, member email, invitee email, mail, "
        "personal email, work email, email 2, email 2 value, email 2 address"
    ),
    ImportTarget.PHONE: (
        "mobile, mobile phone, mobile number, mobile phone number, cell, cell phone, phone, "
        "phone number, phone no, primary phone, phone 1, phone 1 value, sms phone number, "
        "text reminder number, contact number, telephone, tel, whatsapp, home phone, work phone, "
        "business phone, phone 2, phone 2 value, default address phone"
    ),
    ImportTarget.FIRST_NAME: "first name, given name, first, fname, forename, invitee first name",
    ImportTarget.LAST_NAME: "last name, family name, last, lname, surname, invitee last name",
    ImportTarget.FULL_NAME: (
        "full name, name, contact name, client name, customer name, display name, invitee name, "
        "client"
    ),
    ImportTarget.TAGS: "tags, tag, labels, groups, group membership, categories, lists",
    ImportTarget.STAGE: "stage, lead stage, pipeline stage, lifecycle stage, lead status",
    ImportTarget.SOURCE: "source, lead source, contact source, original source, utm source",
    ImportTarget.NOTE: "notes, note, comments",
    ImportTarget.CREATED_AT: (
        "date added, created, created at, created on, create date, created date, date created, "
        "added, optin time, confirm time, signup date, subscribed at, joined, connected on, "
        "member created at, event created date time"
    ),
    ImportTarget.FOLLOW_UP_ON: "follow up date, follow up, next follow up",
    ImportTarget.EMAIL_CONSENT: (
        "status, email status, subscriber status, subscription status, email marketing status, "
        "subscribed, accepts email marketing, accepts marketing, email consent, "
        "marketing consent, email opt in, opt in, opted in"
    ),
    ImportTarget.EMAIL_OPT_OUT: (
        "email opt out, opt out, opted out, unsubscribed, unsubscribed at, unsub time, "
        "clean time, bounced, unsubscribed from all email, opted out of email, do not email, "
        "email dnd"
    ),
    ImportTarget.SMS_CONSENT: (
        "accepts sms marketing, sms consent, sms opt in, sms status, sms marketing status"
    ),
    ImportTarget.SMS_OPT_OUT: "sms opt out, text opt out, do not text, sms dnd",
    ImportTarget.ALL_OPT_OUT: "dnd, do not disturb, do not contact",
    ImportTarget.IG_HANDLE: "instagram, instagram handle, instagram username, ig handle, ig",
    ImportTarget.IG_ID: "instagram id, ig id",
    ImportTarget.FB_ID: "facebook id, fb id",
}


@lru_cache(maxsize=1_000)
def normalize_label(text: str) -> str:
    """Return only the letters and digits of text, in lower case and without accents."""
    return re.sub(r"[\W_]+", "", normalize_search_text(text))


TARGET_BY_ALIAS = {
    normalize_label(alias): target
    for target, aliases in ALIASES_BY_TARGET.items()
    for alias in aliases.split(",")
}
RANK_BY_ALIAS = {alias: rank for rank, alias in enumerate(TARGET_BY_ALIAS)}


def find_target(header: str) -> ImportTarget | None:
    return TARGET_BY_ALIAS.get(normalize_label(header))


def get_header_rank(header: str) -> int:
    return RANK_BY_ALIAS.get(normalize_label(header), len(RANK_BY_ALIAS))
