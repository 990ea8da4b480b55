import segno


def build_qr_data_uri(content: str) -> str:
    """Return a scalable, black-on-white QR code for an <img>, so that it scans in dark mode."""
    qr_code = segno.make_qr(content, error="m")
    return qr_code.svg_data_uri(light="#fff", omitsize=True)
