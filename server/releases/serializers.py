from rest_framework import serializers


class VersionSerializer(serializers.Serializer[dict[str, str]]):
    latest = serializers.CharField(help_text="Newest released app version, such as 1.2.0.")
