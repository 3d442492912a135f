APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


def test_apple_file_assigns_join_links_to_the_app(anonymous, settings):
    settings.APPLE_TEAM_ID = "TEAM123456"

    assert anonymous.get(APPLE_PATH).json()["applinks"]["details"] == [
        {"appIDs": ["TEAM123456.com.squeakyboards.app"], "components": [{"/": "/join/*"}]}
    ]


def test_apple_file_names_no_app_without_a_team_id(anonymous, settings):
    settings.APPLE_TEAM_ID = ""

    assert anonymous.get(APPLE_PATH).json() == {"applinks": {"details": []}}


def test_android_file_names_the_package_and_its_certificates(anonymous, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = ["AA:BB", "CC:DD"]

    assert anonymous.get(ANDROID_PATH).json()[0]["target"] == {
        "namespace": "android_app",
        "package_name": "com.squeakyboards.app",
        "sha256_cert_fingerprints": ["AA:BB", "CC:DD"],
    }


def test_android_file_names_no_app_without_certificates(anonymous, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = []

    assert anonymous.get(ANDROID_PATH).json() == []
