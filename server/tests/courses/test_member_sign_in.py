import re

from tests.factories.contacts import create_contact
from tests.factories.courses import create_course, create_enrollment
from tests.factories.workspaces import create_workspace

EMAIL = "ann@example.com"


def read_code(outbox):
    return re.search(r"\d{6}", outbox.list_items(EMAIL)[0].body)[0]


def request_code(client, outbox):
    client.post("/portal/auth/start", json={"email": EMAIL}).raise_for_status()
    return read_code(outbox)


def verify_code(client, code):
    return client.post("/portal/auth/verify", json={"email": EMAIL, "code": code})


def sign_in_on_web(client, outbox, workspace):
    path = f"/learn/{workspace.id}/sign-in"
    client.post(path, data={"email": " Ann@Example.com "})
    return client.post(f"{path}/code", data={"email": EMAIL, "code": read_code(outbox)})


def test_code_returns_a_session_per_workspace(anonymous_client, session, outbox, enrollment):
    other_workspace = create_workspace(session, name="Birch Studio")
    other_contact = create_contact(session, other_workspace, email=EMAIL)
    create_enrollment(session, create_course(session, other_workspace), other_contact)

    items = verify_code(anonymous_client, request_code(anonymous_client, outbox)).json()["items"]

    assert [item["workspaceName"] for item in items] == ["Birch Studio", "Northlight Coaching"]


def test_contact_without_enrollment_gets_no_session(anonymous_client, outbox, contact):
    response = verify_code(anonymous_client, request_code(anonymous_client, outbox))

    assert response.json()["items"] == []


def test_five_wrong_attempts_lock_the_code(anonymous_client, outbox, enrollment):
    code = request_code(anonymous_client, outbox)
    for _ in range(5):
        verify_code(anonymous_client, "wrong")

    assert verify_code(anonymous_client, code).json()["code"] == "code_locked"


def test_member_code_does_not_sign_in_a_user(anonymous_client, outbox, enrollment):
    body = {"email": EMAIL, "code": request_code(anonymous_client, outbox)}

    assert anonymous_client.post("/auth/verify", json=body).status_code == 401


def test_sign_out_ends_the_session(member_client):
    member_client.post("/portal/auth/sign-out")

    assert member_client.get("/portal/courses").status_code == 401


def test_session_expires_after_ninety_days(member_client, clock):
    clock.advance_time(days=90)

    assert member_client.get("/portal/courses").status_code == 401


def test_web_code_opens_the_course_list(anonymous_client, outbox, workspace, enrollment):
    assert "Confident Pricing" in sign_in_on_web(anonymous_client, outbox, workspace).text


def test_web_code_email_has_the_brand_color(anonymous_client, session, outbox):
    workspace = create_workspace(session, brand_color="#9A3F1E")

    anonymous_client.post(f"/learn/{workspace.id}/sign-in", data={"email": EMAIL})

    assert "#9A3F1E" in outbox.list_items(EMAIL)[0].html_body


def test_wrong_web_code_stays_in_its_input(anonymous_client, workspace):
    data = {"email": EMAIL, "code": "12345"}

    response = anonymous_client.post(f"/learn/{workspace.id}/sign-in/code", data=data)

    assert 'value="12345"' in response.text


def test_web_resend_asks_for_the_new_code(anonymous_client, workspace):
    data = {"email": EMAIL, "is_resend": "true"}

    response = anonymous_client.post(f"/learn/{workspace.id}/sign-in", data=data)

    assert "Enter the new code" in response.text


def test_web_code_does_not_open_another_workspace(anonymous_client, session, outbox, enrollment):
    assert sign_in_on_web(anonymous_client, outbox, create_workspace(session)).status_code == 403


def test_web_visitor_is_sent_to_sign_in(anonymous_client, workspace, lesson):
    response = anonymous_client.get(f"/learn/{workspace.id}/lessons/{lesson.id}")

    assert response.url.path.endswith("/sign-in")
