from django.http import StreamingHttpResponse
from django.utils import timezone
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from kombu.exceptions import OperationalError as BrokerError
from rest_framework import status
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.deletion import delete_account
from accounts.export import build_export_archive
from accounts.password_reset import reset_password
from accounts.serializers import (
    AccountDeletionRequestSerializer,
    AuthResponseSerializer,
    PasswordResetConfirmRequestSerializer,
    PasswordResetRequestSerializer,
    RefreshTokenRequestSerializer,
    SignInRequestSerializer,
    SignUpRequestSerializer,
    TokenPairSerializer,
    UserSerializer,
)
from accounts.services import (
    create_account,
    find_user_by_credentials,
    sign_in_user,
    sign_in_with_password,
)
from accounts.tasks import send_password_reset_code
from accounts.tokens import end_device_session, refresh_tokens
from core.errors import ApiError
from core.rate_limits import consume_rate_limit, get_client_address
from core.schema import DeleteWithBodySchema
from core.serializers import validate_request_body
from core.views import PublicAPIView


class SignUpView(PublicAPIView):
    @extend_schema(
        operation_id="signUp",
        request=SignUpRequestSerializer,
        responses={201: AuthResponseSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = validate_request_body(SignUpRequestSerializer, request)
        consume_rate_limit("sign_up_by_address", get_client_address(request))
        result = sign_in_user(user=create_account(**fields))
        return Response(AuthResponseSerializer(result).data, status=status.HTTP_201_CREATED)


class SignInView(PublicAPIView):
    @extend_schema(
        operation_id="signIn", request=SignInRequestSerializer, responses=AuthResponseSerializer
    )
    def post(self, request: Request) -> Response:
        credentials = validate_request_body(SignInRequestSerializer, request)
        consume_rate_limit("sign_in_by_address", get_client_address(request))
        return Response(AuthResponseSerializer(sign_in_with_password(**credentials)).data)


class RefreshView(PublicAPIView):
    @extend_schema(
        operation_id="refreshTokens",
        request=RefreshTokenRequestSerializer,
        responses=TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        """Safe to repeat: a refresh token stays valid until its successor is used."""
        fields = validate_request_body(RefreshTokenRequestSerializer, request)
        return Response(TokenPairSerializer(refresh_tokens(**fields)).data)


class SignOutView(PublicAPIView):
    @extend_schema(
        operation_id="signOut", request=RefreshTokenRequestSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        end_device_session(**validate_request_body(RefreshTokenRequestSerializer, request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetView(PublicAPIView):
    @extend_schema(
        operation_id="requestPasswordReset",
        request=PasswordResetRequestSerializer,
        responses={202: None},
    )
    def post(self, request: Request) -> Response:
        """Mails a six-digit code. The reply is the same whether or not the account exists."""
        email = validate_request_body(PasswordResetRequestSerializer, request)["email"]
        consume_rate_limit("password_reset_by_address", get_client_address(request))
        consume_rate_limit("password_reset_by_email", email)
        try:
            send_password_reset_code.delay(email)
        except BrokerError as error:
            raise ApiError(
                code="mail_unavailable",
                message="We can’t send email just now. Please try again in a few minutes.",
                status_code=status.HTTP_503_SERVICE_UNAVAILABLE,
            ) from error
        return Response(status=status.HTTP_202_ACCEPTED)


class PasswordResetConfirmView(PublicAPIView):
    @extend_schema(
        operation_id="confirmPasswordReset",
        request=PasswordResetConfirmRequestSerializer,
        responses=AuthResponseSerializer,
    )
    def post(self, request: Request) -> Response:
        """Sets the new password, signs every other phone out and signs this one in."""
        fields = validate_request_body(PasswordResetConfirmRequestSerializer, request)
        consume_rate_limit("reset_code_check_by_address", get_client_address(request))
        result = sign_in_user(user=reset_password(**fields))
        return Response(AuthResponseSerializer(result).data)


class MeView(APIView):
    schema = DeleteWithBodySchema()

    @extend_schema(operation_id="getMe", responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(get_request_user(request)).data)

    @extend_schema(
        operation_id="deleteMe", request=AccountDeletionRequestSerializer, responses={204: None}
    )
    def delete(self, request: Request) -> Response:
        user = get_request_user(request)
        fields = validate_request_body(AccountDeletionRequestSerializer, request)
        if find_user_by_credentials(email=user.email, password=fields["password"]) is None:
            raise ValidationError({"password": "That password isn’t right."})
        delete_account(user=user, delete_comments=fields.get("delete_comments", False))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ExportView(APIView):
    @extend_schema(
        operation_id="exportMyData", responses={(200, "application/zip"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request) -> StreamingHttpResponse:
        """Streams everything that the user has stored, photos included, as a ZIP archive."""
        user = get_request_user(request)
        consume_rate_limit("export_by_user", str(user.id))
        file_name = f"fernwell-export-{timezone.now():%Y-%m-%d}.zip"
        return StreamingHttpResponse(
            build_export_archive(user=user),
            content_type="application/zip",
            headers={
                "Content-Disposition": content_disposition_header(True, file_name),
                "Cache-Control": "no-store",
            },
        )
