from larkline.automations.message_steps import schedule_attempted_runs
from larkline.automations.tasks import process_next_batches
from larkline.messaging.tasks import send_due_messages
from tests.factories.segments import build_rule

IS_CUSTOMER = {"rules": [build_rule("stage", "is", "customer")]}


def build_trigger(trigger_type, **filter_values):
    return {"type": trigger_type, "filter": filter_values}


def build_step(step_type, **config):
    return {"type": step_type, "config": config}


WAIT_ONE_DAY = build_step("wait", durationMin=24 * 60)
SEND_EMAIL = build_step(
    "send_email", subject="Welcome, {first_name}", body="<p>From {business}</p>"
)
SEND_TEXT = build_step("send_text", body="Hi {first_name}")
ADD_TAG = build_step("add_tag", tag="welcomed")


def post_automation(client, *steps, **overrides):
    body = {
        "name": "Welcome",
        "trigger": build_trigger("form_submitted"),
        "steps": steps,
        "enabled": True,
    }
    return client.post("/automations", json=body | overrides)


def create_automation(client, *steps, **overrides):
    return post_automation(client, *steps, **overrides).raise_for_status().json()


def patch_automation(client, automation, **changes):
    return client.patch(f"/automations/{automation['id']}", json=changes)


def get_automation(client, automation):
    return client.get(f"/automations/{automation['id']}").raise_for_status().json()


def post_runs(client, automation, *contacts):
    selection = {"ids": [str(contact.id) for contact in contacts]}
    return client.post(
        "/automation-runs", json={"automationId": automation["id"], "selection": selection}
    )


def advance_runs(client):
    """Process events and due runs, without the job's time limit and without sending."""
    runtime = client.app.state.runtime
    with runtime.session_factory.begin() as session:
        schedule_attempted_runs(session, runtime.providers.clock.get_time())
    while process_next_batches(runtime):
        pass


def run_worker(client):
    """Advance runs, send the messages that they queued, and advance them again."""
    advance_runs(client)
    send_due_messages(client.app.state.runtime)
    advance_runs(client)


def run_steps(client, contact, *steps, **overrides):
    """Add contact to a new automation of steps, run the worker, and return the automation."""
    automation = create_automation(client, *steps, **overrides)
    post_runs(client, automation, contact).raise_for_status()
    run_worker(client)
    return automation


def list_runs(client, automation, **parameters):
    response = client.get(
        "/automation-runs", params={"automationId": automation["id"], **parameters}
    )
    return response.raise_for_status().json()["items"]


def get_only_run(client, automation):
    (run,) = list_runs(client, automation)
    return client.get(f"/automation-runs/{run['id']}").raise_for_status().json()


def list_outcomes(client, automation):
    entries = get_only_run(client, automation)["entries"]
    return [(entry["outcome"], entry["reason"]) for entry in entries]


def get_contact(client, contact):
    return client.get(f"/contacts/{contact.id}").raise_for_status().json()
