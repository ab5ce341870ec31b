import pytest
from pydantic import ValidationError

from larkline.core.settings import Settings
from larkline.integrations.graph_api import GraphApiSettings
from larkline.integrations.hyperswitch import HyperswitchSettings
from larkline.integrations.kamailio import SipSettings
from larkline.integrations.kannel import KannelSettings
from larkline.integrations.smtp import SmtpSettings


@pytest.mark.parametrize(
    ("settings_class", "variable_name"),
    [
        (GraphApiSettings, "GRAPH_VERIFY_TOKEN"),
        (HyperswitchSettings, "HYPERSWITCH_API_KEY"),
        (KannelSettings, "KANNEL_PASSWORD"),
        (Settings, "SECRET_KEY"),
        (SipSettings, "SIP_SECRET"),
        (SmtpSettings, "SMTP_PASSWORD"),
    ],
)
def test_configuration_error_does_not_show_a_secret(monkeypatch, settings_class, variable_name):
    monkeypatch.setenv(variable_name, "s3cret")

    with pytest.raises(ValidationError) as error:
        settings_class()

    assert "s3cret" not in str(error.value)
