"""Settings of Django REST framework, its tokens and the OpenAPI file."""

from datetime import timedelta

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.AccessTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.SizeLimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["core.renderers.OrjsonRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "core.renderers.JSONContentNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "core.schema.ApiSchema",
    "EXCEPTION_HANDLER": "core.errors.handle_api_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    # The token's DeviceSession row expires it. The signature stays verifiable for longer, so that
    # a phone that was off for a year still learns that its account was deleted.
    "REFRESH_TOKEN_LIFETIME": timedelta(days=3650),
    # Tolerates clock differences between API machines.
    "LEEWAY": timedelta(seconds=10),
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Fernwell API",
    "VERSION": "1.0.0",
    "SCHEMA_PATH_PREFIX": "/",
    "ENUM_SUFFIX": "",
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        # Accounts and billing
        "Role": "accounts.models.Role",
        "EntitlementStatus": "billing.models.EntitlementStatus",
        "BillingEventType": "billing.models.BillingEventType",
        "BillingPeriod": ["month"],
        # Catalogue
        "Activity": "catalogue.choices.Activity",
        "Audience": "catalogue.choices.Audience",
        "Equipment": "catalogue.choices.Equipment",
        "ProgramKind": "catalogue.choices.ProgramKind",
        "ProgramSchedule": "catalogue.choices.ProgramSchedule",
        "SessionLevel": "catalogue.choices.SessionLevel",
        # Synced records, comments and photos
        "StageName": "training.choices.StageName",
        "UserLevel": "training.choices.UserLevel",
        "DeliveryType": "training.choices.DeliveryType",
        "Units": "training.choices.Units",
        "EnrollmentStatus": "training.choices.EnrollmentStatus",
        "PlanStatus": "training.choices.PlanStatus",
        "ReminderMinutes": "training.choices.ReminderMinutes",
        "Pose": "progress.models.Pose",
        "CommentStatus": "comments.models.CommentStatus",
    },
}
