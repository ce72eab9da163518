from typing import Any

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.fields import InstantField
from core.serializers import CamelCaseSerializer, FlatSerializer
from progress.models import (
    MAX_CIRCUMFERENCE_CM,
    MEASUREMENT_FIELDS,
    MIN_CIRCUMFERENCE_CM,
    Photo,
    PhotoSize,
    Pose,
)
from sync.fields import OptionalFloatField
from sync.record_serializers import RecordSerializer
from training.models import MAX_WEIGHT_KG, MIN_WEIGHT_KG


class MeasurementSerializer(RecordSerializer):
    id = serializers.UUIDField(source="record_id")
    date = serializers.DateField()
    weight_kg = OptionalFloatField(MIN_WEIGHT_KG, MAX_WEIGHT_KG, "kg")
    waist_cm = OptionalFloatField(MIN_CIRCUMFERENCE_CM, MAX_CIRCUMFERENCE_CM, "cm")
    hips_cm = OptionalFloatField(MIN_CIRCUMFERENCE_CM, MAX_CIRCUMFERENCE_CM, "cm")
    chest_cm = OptionalFloatField(MIN_CIRCUMFERENCE_CM, MAX_CIRCUMFERENCE_CM, "cm")
    thigh_cm = OptionalFloatField(MIN_CIRCUMFERENCE_CM, MAX_CIRCUMFERENCE_CM, "cm")
    arm_cm = OptionalFloatField(MIN_CIRCUMFERENCE_CM, MAX_CIRCUMFERENCE_CM, "cm")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if all(attrs[name] is None for name in MEASUREMENT_FIELDS):
            raise serializers.ValidationError("Enter at least one measurement.")
        return attrs


class PhotoSerializer(FlatSerializer):
    id = serializers.UUIDField(source="record_id")
    date = serializers.DateField()
    pose = serializers.ChoiceField(Pose.choices)
    image_url = serializers.SerializerMethodField()
    list_image_url = serializers.SerializerMethodField()
    width = serializers.IntegerField()
    height = serializers.IntegerField()
    created_at = InstantField()

    def get_image_url(self, photo: Photo) -> str:
        return f"/photos/{photo.record_id}/image"

    def get_list_image_url(self, photo: Photo) -> str:
        return f"{self.get_image_url(photo)}?size={PhotoSize.LIST}"


@extend_schema_field(OpenApiTypes.BINARY)
class BinaryFileField(serializers.FileField):
    pass


class PhotoUploadRequestSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="record_id")
    date = serializers.DateField()
    pose = serializers.ChoiceField(Pose.choices)
    image = BinaryFileField()


class PhotoImageQuerySerializer(CamelCaseSerializer):
    size = serializers.ChoiceField(PhotoSize.choices, default=PhotoSize.FULL.value)
