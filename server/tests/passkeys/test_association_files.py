FINGERPRINT = ":".join(["AB"] * 32)


async def test_apple_association_names_the_configured_app(anonymous_client, settings, monkeypatch):
    monkeypatch.setattr(settings, "ios_app_id", "ABCDE12345.app.vezne")

    response = await anonymous_client.get("/.well-known/apple-app-site-association")

    assert response.json() == {"webcredentials": {"apps": ["ABCDE12345.app.vezne"]}}


async def test_asset_links_name_the_configured_certificate(anonymous_client, settings, monkeypatch):
    monkeypatch.setattr(settings, "android_certificate_fingerprints", [FINGERPRINT])

    response = await anonymous_client.get("/.well-known/assetlinks.json")

    [statement] = response.json()
    assert "delegate_permission/common.get_login_creds" in statement["relation"]
    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.vezne",
        "sha256_cert_fingerprints": [FINGERPRINT],
    }


async def test_asset_links_are_empty_without_a_certificate(anonymous_client):
    response = await anonymous_client.get("/.well-known/assetlinks.json")

    assert response.json() == []
