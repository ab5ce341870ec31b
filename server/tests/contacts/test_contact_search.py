import pytest

from tests.factories.contacts import create_contact
from tests.factories.segments import list_first_names


@pytest.fixture(autouse=True)
def contacts(session, workspace):
    create_contact(
        session,
        workspace,
        first_name="Zoë",
        last_name="O'Neill",
        email="z_n@example.com",
        phone="+12025550143",
    )
    create_contact(
        session,
        workspace,
        first_name="Søren",
        last_name="Alonzo",
        email="sa@example.org",
        phone="+442079460958",
    )


@pytest.mark.parametrize(
    ("search", "expected"),
    [("zoe", "Zoë"), ("ZOË", "Zoë"), ("soren", "Søren"), ("o’neill", "Zoë")],
)
def test_search_ignores_case_and_accents(client, search, expected):
    assert list_first_names(client, search=search) == [expected]


def test_search_ignores_word_order(client):
    assert list_first_names(client, search="alonzo soren") == ["Søren"]


def test_search_requires_every_word(client):
    assert list_first_names(client, search="zoe alonzo") == []


@pytest.mark.parametrize(
    ("search", "expected"),
    [
        ("(202) 555-0143", "Zoë"),
        ("zoe 555-0143", "Zoë"),
        ("020 7946 0958", "Søren"),
        ("+44 20", "Søren"),
    ],
)
def test_search_ignores_phone_punctuation(client, search, expected):
    assert list_first_names(client, search=search) == [expected]


@pytest.mark.parametrize(
    ("search", "expected"),
    [("@example.org", ["Søren"]), ("Z_N@example.com", ["Zoë"]), ("z_n@example.org", [])],
)
def test_search_matches_email(client, search, expected):
    assert list_first_names(client, search=search) == expected


def test_search_finds_contact_with_longest_names(client, session, workspace):
    # Normalization turns each Hangul syllable into up to nine bytes.
    syllables = "".join(chr(0xAC01 + index * 27) for index in range(400))
    create_contact(session, workspace, first_name=syllables[:200], last_name=syllables[200:])

    assert list_first_names(client, search=syllables[:3]) == [syllables[:200]]


def test_short_term_matches_only_word_prefix(client):
    assert list_first_names(client, search="zo") == ["Zoë"]


@pytest.mark.parametrize("search", ["%%%", "z_e", "\\", "///"])
def test_search_treats_like_wildcards_as_text(client, search):
    assert list_first_names(client, search=search) == []


@pytest.mark.parametrize("search", ["a" * 201, "zoe\0"], ids=["too_long", "nul"])
def test_unusable_search_is_refused(client, search):
    assert client.get("/contacts", params={"search": search}).status_code == 422
