"""P-256 keys in the unpadded base64url encoding that Web Push uses."""

from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from jwt.utils import base64url_decode, base64url_encode

PRIVATE_KEY_BYTES = 32


def generate_vapid_private_key() -> str:
    """Return a new key for `WebPushSender`. Changing the key invalidates every subscription."""
    return encode_private_key(ec.generate_private_key(ec.SECP256R1()))


def encode_private_key(key: ec.EllipticCurvePrivateKey) -> str:
    scalar = key.private_numbers().private_value
    return base64url_encode(scalar.to_bytes(PRIVATE_KEY_BYTES)).decode()


def encode_public_key(key: ec.EllipticCurvePublicKey) -> str:
    point = key.public_bytes(Encoding.X962, PublicFormat.UncompressedPoint)
    return base64url_encode(point).decode()


def decode_public_key(encoded_key: str) -> ec.EllipticCurvePublicKey:
    """Raises `ValueError` unless `encoded_key` is a point on the curve."""
    point = base64url_decode(encoded_key)
    return ec.EllipticCurvePublicKey.from_encoded_point(ec.SECP256R1(), point)
