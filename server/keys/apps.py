from django.apps import AppConfig


class KeysConfig(AppConfig):
    name = "keys"

    def ready(self) -> None:
        # The import registers the security scheme with the OpenAPI generator.
        import keys.schema  # noqa: F401
