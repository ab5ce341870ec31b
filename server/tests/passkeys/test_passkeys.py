import pytest
from fastapi.testclient import TestClient
from webauthn.helpers import bytes_to_base64url

from larkline.models.workspaces import Role
from larkline.passkeys.relying_party import AppIdentitySettings, load_app_identity
from tests.factories.workspaces import build_auth_headers, create_member, get_owner
from tests.software_authenticator import USER_PRESENT, SoftwareAuthenticator

CREDENTIALS_PATH = "/auth/passkey/credentials"
FINGERPRINT = ":".join(["AB"] * 32)


def register_passkey(client, authenticator):
    challenge = client.post("/auth/passkey/register/start").json()
    body = {
        "challengeId": challenge["challengeId"],
        "name": "My phone",
        "credential": authenticator.create_credential(challenge["options"]),
    }
    return client.post("/auth/passkey/register/verify", json=body)


def build_sign_in(client, authenticator):
    challenge = client.post("/auth/passkey/start").json()
    credential = authenticator.create_assertion(challenge["options"])
    return {"challengeId": challenge["challengeId"], "credential": credential}


def post_sign_in(client, authenticator):
    return client.post("/auth/passkey/verify", json=build_sign_in(client, authenticator))


def get_only_passkey(client):
    [passkey] = client.get(CREDENTIALS_PATH).json()["items"]
    return passkey


@pytest.fixture
def authenticator(client):
    authenticator = SoftwareAuthenticator()
    register_passkey(client, authenticator).raise_for_status()
    return authenticator


@pytest.fixture
def teammate_client(app, session, workspace):
    teammate = create_member(session, workspace, Role.TEAM)
    return TestClient(app, headers=build_auth_headers(session, teammate, workspace))


@pytest.fixture
def app_identity(app, monkeypatch):
    identity = AppIdentitySettings(
        apple_team_id="TEAM123456", android_certificate_fingerprints=[FINGERPRINT]
    )
    monkeypatch.setitem(app.dependency_overrides, load_app_identity, lambda: identity)


def test_passkey_signs_in_its_user(anonymous_client, authenticator, session, workspace):
    response = post_sign_in(anonymous_client, authenticator)

    assert response.json()["userId"] == str(get_owner(session, workspace).id)


def test_sign_in_records_last_use(client, anonymous_client, authenticator):
    post_sign_in(anonymous_client, authenticator)

    assert get_only_passkey(client)["lastUsedAt"] == "2027-01-11T14:00:00Z"


def test_sign_in_options_name_no_credential(anonymous_client, authenticator):
    options = anonymous_client.post("/auth/passkey/start").json()["options"]

    assert set(options) == {"rpId", "challenge", "timeout", "userVerification"}


def test_challenge_is_valid_once(anonymous_client, authenticator):
    body = build_sign_in(anonymous_client, authenticator)
    anonymous_client.post("/auth/passkey/verify", json=body).raise_for_status()

    response = anonymous_client.post("/auth/passkey/verify", json=body)

    assert response.json()["code"] == "passkey_challenge_expired"


def test_challenge_expires_after_five_minutes(anonymous_client, authenticator, clock):
    body = build_sign_in(anonymous_client, authenticator)
    clock.advance_time(minutes=5)

    response = anonymous_client.post("/auth/passkey/verify", json=body)

    assert response.json()["code"] == "passkey_challenge_expired"


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        ("origin", "https://other.example"),
        ("flags", USER_PRESENT),
        ("private_key", SoftwareAuthenticator().private_key),
        ("credential_id", b"unregistered"),
    ],
)
def test_mismatched_assertion_is_refused(anonymous_client, authenticator, attribute, value):
    setattr(authenticator, attribute, value)

    assert post_sign_in(anonymous_client, authenticator).json()["code"] == "passkey_refused"


@pytest.mark.parametrize("field", ["clientDataJSON", "authenticatorData", "signature"])
@pytest.mark.parametrize("value", ["A", "AAAA", "_w", "W10"])
def test_malformed_assertion_is_refused(anonymous_client, authenticator, field, value):
    body = build_sign_in(anonymous_client, authenticator)
    body["credential"]["response"][field] = value

    assert anonymous_client.post("/auth/passkey/verify", json=body).is_client_error


def test_registration_requires_user_verification(client):
    authenticator = SoftwareAuthenticator()
    authenticator.flags = USER_PRESENT

    assert register_passkey(client, authenticator).json()["code"] == "passkey_invalid"


def test_registration_excludes_existing_credentials(client, authenticator):
    options = client.post("/auth/passkey/register/start").json()["options"]

    assert options["excludeCredentials"] == [
        {"type": "public-key", "id": bytes_to_base64url(authenticator.credential_id)}
    ]


def test_credential_belongs_to_one_user(teammate_client, authenticator):
    assert register_passkey(teammate_client, authenticator).json()["code"] == "passkey_exists"


def test_removed_passkey_cannot_sign_in(client, anonymous_client, authenticator):
    client.delete(f"{CREDENTIALS_PATH}/{get_only_passkey(client)['id']}")

    assert post_sign_in(anonymous_client, authenticator).status_code == 401


def test_list_omits_passkeys_of_other_users(teammate_client, authenticator):
    assert teammate_client.get(CREDENTIALS_PATH).json()["items"] == []


def test_user_cannot_remove_passkey_of_other_user(client, teammate_client, authenticator):
    response = teammate_client.delete(f"{CREDENTIALS_PATH}/{get_only_passkey(client)['id']}")

    assert response.status_code == 404


def test_configured_android_build_can_register(client, app_identity):
    key_hash = bytes_to_base64url(b"\xab" * 32)

    response = register_passkey(client, SoftwareAuthenticator(f"android:apk-key-hash:{key_hash}"))

    assert response.status_code == 201


def test_apple_association_names_the_app(anonymous_client, app_identity):
    response = anonymous_client.get("/.well-known/apple-app-site-association")

    assert response.json()["webcredentials"] == {"apps": ["TEAM123456.app.larkline.mobile"]}


def test_asset_links_name_the_certificate(anonymous_client, app_identity):
    [statement] = anonymous_client.get("/.well-known/assetlinks.json").json()

    assert statement["target"]["sha256_cert_fingerprints"] == [FINGERPRINT]


@pytest.mark.parametrize("file_name", ["apple-app-site-association", "assetlinks.json"])
def test_well_known_file_needs_its_setting(anonymous_client, file_name):
    assert anonymous_client.get(f"/.well-known/{file_name}").status_code == 404
