import pytest

EMAIL = "maya@example.com"


@pytest.fixture
def code(anonymous_client, outbox):
    start_sign_in(anonymous_client)
    return outbox.list_items(EMAIL)[0].subject[:6]


@pytest.fixture
def tokens(anonymous_client, code):
    return verify_code(anonymous_client, code).json()


def start_sign_in(client, email=EMAIL):
    return client.post("/auth/start", json={"email": email})


def verify_code(client, code):
    return client.post("/auth/verify", json={"email": EMAIL, "code": code})


def refresh_session(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def get_user(client, tokens):
    return client.get("/me", headers={"Authorization": f"Bearer {tokens['sessionToken']}"})


def test_correct_code_signs_in(anonymous_client, tokens):
    assert get_user(anonymous_client, tokens).json()["email"] == EMAIL


def test_code_is_single_use(anonymous_client, code, tokens):
    assert verify_code(anonymous_client, code).json()["code"] == "code_expired"


def test_code_expires_after_10_minutes(anonymous_client, code, clock):
    clock.advance_time(minutes=10)

    assert verify_code(anonymous_client, code).json()["code"] == "code_expired"


def test_fifth_attempt_can_succeed(anonymous_client, code):
    for _ in range(4):
        verify_code(anonymous_client, "wrong")

    assert verify_code(anonymous_client, code).status_code == 200


def test_code_is_locked_after_5_failed_attempts(anonymous_client, code):
    for _ in range(5):
        verify_code(anonymous_client, "wrong")

    assert verify_code(anonymous_client, code).json()["code"] == "code_locked"


def test_start_response_is_the_same_for_known_and_unknown_addresses(anonymous_client, tokens):
    known = start_sign_in(anonymous_client)
    unknown = start_sign_in(anonymous_client, "unknown@example.com")

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_eleventh_code_in_an_hour_is_rate_limited(anonymous_client):
    for _ in range(10):
        start_sign_in(anonymous_client)

    assert start_sign_in(anonymous_client).status_code == 429


def test_invalid_email_is_reported_on_its_field(anonymous_client):
    assert start_sign_in(anonymous_client, "maya@").json()["fields"] == {"email": "invalid_email"}


def test_session_token_expires_after_30_minutes(anonymous_client, tokens, clock):
    clock.advance_time(minutes=30)

    assert get_user(anonymous_client, tokens).status_code == 401


def test_refresh_returns_a_valid_session_token(anonymous_client, tokens, clock):
    clock.advance_time(days=1)

    refreshed = refresh_session(anonymous_client, tokens).json()

    assert get_user(anonymous_client, refreshed).status_code == 200


def test_refresh_token_is_single_use(anonymous_client, tokens):
    refresh_session(anonymous_client, tokens)

    assert refresh_session(anonymous_client, tokens).status_code == 401


def test_sign_out_revokes_the_refresh_token(anonymous_client, tokens):
    anonymous_client.post("/auth/sign-out", json={"refreshToken": tokens["refreshToken"]})

    assert refresh_session(anonymous_client, tokens).status_code == 401
