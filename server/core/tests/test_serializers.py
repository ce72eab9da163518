from rest_framework import serializers

from core.errors import format_field_errors
from core.serializers import CamelCaseSerializer


class ExampleSerializer(CamelCaseSerializer):
    display_name = serializers.CharField()
    week_index = serializers.DictField(required=False)
    name_length = serializers.SerializerMethodField()

    def get_name_length(self, instance):
        return len(instance["display_name"])

    def validate_display_name(self, display_name):
        return display_name.title()


def test_output_has_camel_case_names_and_unchanged_dictionary_keys():
    data = ExampleSerializer({"display_name": "Ana", "week_index": {"ab_cd": 1}}).data

    assert data == {"displayName": "Ana", "weekIndex": {"ab_cd": 1}, "nameLength": 3}


def test_input_is_validated_under_its_snake_case_name():
    serializer = ExampleSerializer(data={"displayName": "ana"})

    assert serializer.is_valid()
    assert serializer.validated_data == {"display_name": "Ana"}


def test_field_errors_are_flat_lists_under_camel_case_names():
    errors = {"due_date": "Too late.", "tags": {0: ["Too long."], 2: ["Blank."]}}

    assert format_field_errors(errors) == {
        "dueDate": ["Too late."],
        "tags": ["Too long.", "Blank."],
    }
