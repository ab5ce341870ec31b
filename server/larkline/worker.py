"""Production worker and scheduler: celery --app larkline.worker worker, and … beat"""

from larkline.job_schedule import create_celery_app
from larkline.production import create_production_runtime

app = create_celery_app(create_production_runtime())
