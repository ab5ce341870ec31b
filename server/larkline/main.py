"""Production API: uvicorn larkline.main:app"""

from larkline.application import create_app
from larkline.production import create_production_runtime

app = create_app(create_production_runtime())
