from django.http import HttpRequest, HttpResponse
from django.utils.cache import patch_vary_headers
from isal import igzip

MIN_COMPRESSED_BYTES = 1024


def build_json_response(request: HttpRequest, content: bytes) -> HttpResponse:
    """Gzips content if the client accepts it. GZipMiddleware would double the time of a pull."""
    response = HttpResponse(content, content_type="application/json")
    patch_vary_headers(response, ["Accept-Encoding"])
    if len(content) >= MIN_COMPRESSED_BYTES and "gzip" in request.headers.get(
        "Accept-Encoding", ""
    ):
        response.content = igzip.compress(content, compresslevel=1)
        response["Content-Encoding"] = "gzip"
    return response
