"""Development API: uvicorn dev.main:app"""

from dev.application import create_dev_app
from dev.providers import create_dev_runtime
from dev.settings import DevSettings

app = create_dev_app(create_dev_runtime(DevSettings()))
