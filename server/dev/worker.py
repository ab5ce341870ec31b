"""Development worker: celery --app dev.worker worker --beat"""

from dev.providers import create_dev_runtime
from dev.settings import DevSettings
from larkline.job_schedule import create_celery_app

app = create_celery_app(create_dev_runtime(DevSettings()))
