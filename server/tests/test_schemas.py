import pytest

from app.catalog import specs
from app.catalog.models import PartRecord
from tests.factories import create_cpu

SPEC_MODELS = [model for name, model in vars(specs).items() if name.endswith("Specs")]


@pytest.mark.parametrize("model", SPEC_MODELS)
def test_no_nullable_spec_is_required_of_a_stored_row(model):
    schema = model.model_json_schema(mode="validation")

    assert [name for name in schema["required"] if "anyOf" in schema["properties"][name]] == []


def test_a_url_that_grows_when_encoded_reads_back():
    part = create_cpu(amazonUrl="https://example.com/" + "あ" * 1_000)
    record = PartRecord()

    record.copy_from_part(part, part.updated_at)

    assert record.to_part() == part
