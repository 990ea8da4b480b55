"""Keys that only the fakes accept. Separate processes agree on them without a shared file."""

import hashlib
from functools import cache

from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from dinewick.gateways.apns import ApnsCredentials
from dinewick.gateways.fcm import ServiceAccount
from dinewick.gateways.web_push.keys import encode_private_key

FCM_PROJECT_ID = "dinewick-fake"
FCM_TOKEN_PATH = "/fcm/token"


def derive_key(label: str) -> ec.EllipticCurvePrivateKey:
    scalar = int.from_bytes(hashlib.sha256(label.encode()).digest())
    return ec.derive_private_key(scalar, ec.SECP256R1())


def encode_pem(key: ec.EllipticCurvePrivateKey | rsa.RSAPrivateKey) -> str:
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


APNS_KEY = derive_key("fake APNs")
APNS_CREDENTIALS = ApnsCredentials(
    team_id="FAKETEAM01",
    key_id="FAKEKEY001",
    private_key=encode_pem(APNS_KEY),
    bundle_id="com.dinewick.app",
)
VAPID_PRIVATE_KEY = encode_private_key(derive_key("fake VAPID"))


@cache
def generate_rsa_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def build_service_account(base_url: str) -> ServiceAccount:
    """An RSA key cannot be derived from a label, so the key id carries the public key in PEM."""
    key = generate_rsa_key()
    public_key = key.public_key().public_bytes(
        serialization.Encoding.PEM, serialization.PublicFormat.SubjectPublicKeyInfo
    )
    return ServiceAccount(
        project_id=FCM_PROJECT_ID,
        client_email="push@dinewick.example",
        private_key_id=public_key.decode(),
        private_key=encode_pem(key),
        token_uri=f"{base_url}{FCM_TOKEN_PATH}",
    )
