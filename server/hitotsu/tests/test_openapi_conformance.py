import hypothesis
import pytest
import schemathesis
from schemathesis.specs.openapi.checks import positive_data_acceptance

from hitotsu.wsgi import application
from testing.gunicorn_server import SERVER_DIRECTORY

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.yaml")


@schema.parametrize()
@hypothesis.seed(1)
@hypothesis.settings(
    max_examples=100,
    deadline=None,
    database=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
@pytest.mark.django_db(transaction=True)
def test_responses_conform_to_openapi_file(case):
    # OpenAPI cannot express that items are non-blank and at most 3,000 characters in total.
    case.call_and_validate(app=application, excluded_checks=[positive_data_acceptance])
