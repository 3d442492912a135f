from rest_framework.exceptions import APIException


class InvalidRequest(APIException):
    status_code = 400
    default_code = "invalid_request"


class ServiceUnavailable(APIException):
    status_code = 503
    default_code = "service_unavailable"
    default_detail = "PostgreSQL or Redis is unavailable."
