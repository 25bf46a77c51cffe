import dj_database_url
from decouple import Csv, config

SECRET_KEY = config("SECRET_KEY")
ALLOWED_HOSTS = config("ALLOWED_HOSTS", cast=Csv())
LATEST_APP_VERSION = config("LATEST_APP_VERSION")

INSTALLED_APPS = ["rest_framework", "drf_spectacular", "releases"]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
]
ROOT_URLCONF = "hitotsu.urls"
WSGI_APPLICATION = "hitotsu.wsgi.application"
APPEND_SLASH = False
TIME_ZONE = "UTC"
USE_I18N = False

DATABASES = {
    "default": dj_database_url.parse(
        config("DATABASE_URL"), conn_max_age=600, conn_health_checks=True
    )
}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [],
    "DEFAULT_PERMISSION_CLASSES": [],
    "DEFAULT_PARSER_CLASSES": ["rest_framework.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "UNAUTHENTICATED_USER": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Hitotsu API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
}
