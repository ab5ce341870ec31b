from larkline.models.forms import Form
from tests.clock import NOW


def build_field(**overrides):
    return {"key": "goal", "label": "What is your goal?", "type": "text"} | overrides


def create_form(session, workspace, **overrides):
    defaults = {"name": "Intake", "fields": [build_field(required=True)], "created_at": NOW}
    form = Form(workspace_id=workspace.id, **defaults | overrides)
    session.add(form)
    session.commit()
    return form
