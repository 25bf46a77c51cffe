import dj_database_url
from decouple import Csv, config

SECRET_KEY = config("SECRET_KEY")
ALLOWED_HOSTS = config("ALLOWED_HOSTS", cast=Csv())
LATEST_APP_VERSION = config("LATEST_APP_VERSION")

SECURE_SSL_REDIRECT = config("REQUIRE_HTTPS", default=True, cast=bool)
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

INSTALLED_APPS = ["rest_framework", "drf_spectacular", "classifier", "quota", "releases", "sorting"]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
ROOT_URLCONF = "hitotsu.urls"
WSGI_APPLICATION = "hitotsu.wsgi.application"
APPEND_SLASH = False
TIME_ZONE = "UTC"
USE_I18N = False

# 3,000 code points take at most 36,000 bytes, as escaped surrogate pairs.
DATA_UPLOAD_MAX_MEMORY_SIZE = 64 * 1024

DATABASES = {
    "default": dj_database_url.parse(
        config("DATABASE_URL"),
        engine="hitotsu.postgresql",
        conn_max_age=600,
        conn_health_checks=True,
    )
}
# These timeouts turn an outage into a 503 within 3 s. Parameters in DATABASE_URL override them.
DATABASES["default"]["OPTIONS"] = {
    "connect_timeout": 2,
    "tcp_user_timeout": 2000,
    "options": "-c statement_timeout=2000",
    **DATABASES["default"].get("OPTIONS", {}),
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "hitotsu.log_formatters.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    # Removes Django's default handlers, which would report exception messages.
    "loggers": {"django": {"handlers": []}},
}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [],
    "DEFAULT_PERMISSION_CLASSES": [],
    "DEFAULT_PARSER_CLASSES": ["hitotsu.parsers.StrictJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "hitotsu.errors.handle_api_exception",
    "NON_FIELD_ERRORS_KEY": "body",
    "UNAUTHENTICATED_USER": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Hitotsu API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
}
