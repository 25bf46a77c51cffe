from rest_framework.exceptions import Throttled


class QuotaExceeded(Throttled):
    default_code = "quota_exceeded"
